import type { FakeHandlers } from '../types';

export function createImportsHandlers(): FakeHandlers {
  return {};
}
