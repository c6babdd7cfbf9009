import type { FakeHandlers } from '../types';

export function createBankHandlers(): FakeHandlers {
  return {};
}
