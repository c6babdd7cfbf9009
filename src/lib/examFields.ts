import { addDays } from 'date-fns/addDays';
import { startOfHour } from 'date-fns/startOfHour';

import type { Exam } from './examsApi';

export const MAX_TITLE_LENGTH = 200;
const DEFAULT_WINDOW_DAYS = 7;

export function createDefaultWindow(nowMs: number): Pick<Exam, 'opensAt' | 'closesAt'> {
  const opensAt = startOfHour(nowMs);
  return { opensAt: opensAt.toISOString(), closesAt: addDays(opensAt, DEFAULT_WINDOW_DAYS).toISOString() };
}
