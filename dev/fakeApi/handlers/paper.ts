import type { FakeHandlers } from '../types';

export function createPaperHandlers(): FakeHandlers {
  return {};
}
