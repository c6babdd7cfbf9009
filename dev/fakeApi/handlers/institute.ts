import type { FakeHandlers } from '../types';

export function createInstituteHandlers(): FakeHandlers {
  return {};
}
