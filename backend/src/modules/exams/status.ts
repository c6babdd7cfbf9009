import { and, gt, isNotNull, isNull, lte, type SQL } from 'drizzle-orm';
import { exams, type ExamRow } from './tables.js';

export const EXAM_STATUSES = ['draft', 'published', 'closed'] as const;

export type ExamStatus = (typeof EXAM_STATUSES)[number];

export function getExamStatus(exam: Pick<ExamRow, 'publishedAt' | 'closesAt'>, now: Date): ExamStatus {
  if (exam.publishedAt === null) return 'draft';
  return exam.closesAt <= now ? 'closed' : 'published';
}

export function hasExamStatus(status: ExamStatus, now: Date): SQL | undefined {
  if (status === 'draft') return isNull(exams.publishedAt);
  return and(
    isNotNull(exams.publishedAt),
    status === 'closed' ? lte(exams.closesAt, now) : gt(exams.closesAt, now),
  );
}

export function isExamOpen(now: Date): SQL | undefined {
  return and(hasExamStatus('published', now), lte(exams.opensAt, now));
}
