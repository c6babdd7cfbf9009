import type { FakeHandlers } from '../types';

export function createResultsHandlers(): FakeHandlers {
  return {};
}
