import type { ExamRow } from './tables.js';

export const PUBLISH_BLOCKERS = [
  'no_questions',
  'no_mode_rules',
  'no_paper',
  'no_total_marks',
  'no_candidates',
  'window_in_past',
] as const;

export type PublishBlocker = (typeof PUBLISH_BLOCKERS)[number];

type ExamContents = ExamRow & { questionCount: number; candidateCount: number };

/** Empty when the exam can be published. */
export function listPublishBlockers(exam: ExamContents, now: Date): PublishBlocker[] {
  const isOnline = exam.kind === 'online';
  const isBlockedBy: Record<PublishBlocker, boolean> = {
    no_questions: isOnline && exam.questionCount === 0,
    no_mode_rules: isOnline && (exam.answerRelease === null || exam.learnModeAvailability === null),
    no_paper: !isOnline && exam.paperPageCount === 0,
    no_total_marks: !isOnline && exam.paperTotalMarks === null,
    no_candidates: exam.candidateCount === 0,
    // A paper that was sat in a hall may be entered afterwards.
    window_in_past: isOnline && exam.closesAt <= now,
  };
  return PUBLISH_BLOCKERS.filter((blocker) => isBlockedBy[blocker]);
}
