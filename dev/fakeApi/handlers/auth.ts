import type { FakeHandlers } from '../types';

export function createAuthHandlers(): FakeHandlers {
  return {};
}
