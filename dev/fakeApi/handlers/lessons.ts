import type { FakeHandlers } from '../types';

export function createLessonsHandlers(): FakeHandlers {
  return {};
}
