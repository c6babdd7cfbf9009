import type { FakeHandlers } from '../types';

export function createExamsHandlers(): FakeHandlers {
  return {};
}
