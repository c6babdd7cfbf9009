import { ApiError } from '../../errors.js';
import type { Role } from '../members/roles.js';

type Window = { id: string; publishedAt: Date | null; opensAt: Date; closesAt: Date };

type ExistingSheet = { id: string; state: string } | undefined;

export function getAvailability(exam: Window, now: Date): 'upcoming' | 'open' | 'closed' {
  if (now < exam.opensAt) return 'upcoming';
  return now < exam.closesAt ? 'open' : 'closed';
}

/** Returns why `role` may not hand in a sheet at `now`, or null. Staff may do so after `closesAt`. */
export function findUploadRefusal(
  exam: Window,
  sheet: ExistingSheet,
  role: Role,
  now: Date,
): ApiError | null {
  const availability = getAvailability(exam, now);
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
