import type { FakeHandlers } from '../types';

export function createGradebookHandlers(): FakeHandlers {
  return {};
}
