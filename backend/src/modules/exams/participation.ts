import { sql, type SQL } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import type { Exam } from './schemas.js';

export function hasParticipated(): SQL {
  return sql`false`;
}

export async function getExamUsage(
  _context: MemberContext,
  _examId: string,
): Promise<Pick<Exam, 'isLocked' | 'hasReleasedAnswers'>> {
  return { isLocked: false, hasReleasedAnswers: false };
}
