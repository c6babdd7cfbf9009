import { and, count, eq, exists, gt, inArray, ne } from 'drizzle-orm';
import { z } from 'zod';
import type { MemberContext } from '../../context.js';
import { idSchema } from '../../http/schemas.js';
import { findExam } from './queries.js';
import { hasExamStatus } from './status.js';
import { examAssignments, examQuestions, exams } from './tables.js';

const MAX_OVERLAP_COUNT = 5;

export const examOverlapSchema = z
  .object({ examId: idSchema, title: z.string(), sharedQuestionCount: z.int() })
  .meta({ id: 'ExamOverlap' });

type ExamOverlap = z.output<typeof examOverlapSchema>;

/** The published exams that share questions and candidates with `examId`, and can still be sat after it releases its key. */
export async function listExamOverlaps(
  { transaction, now }: MemberContext,
  examId: string,
): Promise<ExamOverlap[]> {
  const exam = await findExam(transaction, examId);
  const isHeldUntilClose = exam.answerRelease !== 'afterSubmit' && exam.learnModeAvailability !== 'always';
  const earliestReleaseAt = isHeldUntilClose ? exam.closesAt : exam.opensAt;

  const questionIds = transaction
    .select({ id: examQuestions.questionId })
    .from(examQuestions)
    .where(eq(examQuestions.examId, examId));
  const candidateIds = transaction
    .select({ id: examAssignments.memberId })
    .from(examAssignments)
    .where(eq(examAssignments.examId, examId));
  const sharedAssignments = transaction
    .select({ id: examAssignments.memberId })
    .from(examAssignments)
    .where(and(eq(examAssignments.examId, exams.id), inArray(examAssignments.memberId, candidateIds)));

  return transaction
    .select({ examId: exams.id, title: exams.title, sharedQuestionCount: count() })
    .from(exams)
    .innerJoin(examQuestions, eq(examQuestions.examId, exams.id))
    .where(
      and(
        ne(exams.id, examId),
        hasExamStatus('published', now),
        gt(exams.closesAt, earliestReleaseAt),
        // A practice exam has no secret key.
        ne(exams.learnModeAvailability, 'always'),
        inArray(examQuestions.questionId, questionIds),
        exists(sharedAssignments),
      ),
    )
    .groupBy(exams.id)
    .orderBy(exams.closesAt)
    .limit(MAX_OVERLAP_COUNT);
}
