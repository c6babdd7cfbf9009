import type { FakeHandlers } from '../types';

export function createMeetingHandlers(): FakeHandlers {
  return {};
}
