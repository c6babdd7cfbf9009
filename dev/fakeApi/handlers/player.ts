import type { FakeHandlers } from '../types';

export function createPlayerHandlers(): FakeHandlers {
  return {};
}
