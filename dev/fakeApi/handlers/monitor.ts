import type { FakeHandlers } from '../types';

export function createMonitorHandlers(): FakeHandlers {
  return {};
}
