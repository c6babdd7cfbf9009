import { buildLearnCard } from '../rows/results';
import type { FakeHandlers } from '../types';

export function createLearnHandlers(): FakeHandlers {
  return { revealLearnCard: () => buildLearnCard() };
}
