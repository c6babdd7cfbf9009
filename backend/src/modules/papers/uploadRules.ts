import { ApiError } from '../../errors.js';
import { getExamAvailability } from '../attempts/release.js';
import type { ExamRow } from '../exams/tables.js';
import type { Role } from '../members/roles.js';
import type { SheetRow } from '../sheets/tables.js';

/** Returns why `role` may not hand in a sheet at `now`, or null. Staff may do so after `closesAt`. */
export function findUploadRefusal(
  exam: ExamRow,
  sheet: SheetRow | undefined,
  role: Role,
  now: Date,
): ApiError | null {
  const availability = getExamAvailability(exam, now);
  if (exam.publishedAt === null || availability === 'upcoming') {
    return new ApiError(409, 'paper_not_open', `exam ${exam.id} is a draft or opens in the future`);
  }
  if (availability === 'closed' && role === 'candidate') {
    return new ApiError(409, 'paper_closed', `exam ${exam.id} closed at ${exam.closesAt.toISOString()}`);
  }
  if (sheet && sheet.state !== 'uploaded') {
    return new ApiError(409, 'sheet_locked', `sheet ${sheet.id} has state ${sheet.state}, expected uploaded`);
  }
  return null;
}
