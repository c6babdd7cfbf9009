import type { FakeHandlers } from '../types';

export function createLearnHandlers(): FakeHandlers {
  return {};
}
