import { eq, sql } from 'drizzle-orm';
import type { LongRunningContext, MemberContext } from '../../context.js';
import { lockKey } from '../../db/queryHelpers.js';
import { ApiError, createFieldError, createNotFoundError, createVersionConflictError } from '../../errors.js';
import { sendAssignmentMail } from './assignmentMail.js';
import { listAssignments } from './assignments.js';
import { isFieldChanged, isRepeatedSave, requireAllowedChanges } from './changeRules.js';
import { hasParticipants } from './participation.js';
import { replaceCandidates, replaceQuestions, requireQuestions } from './picks.js';
import { getExam, listExamQuestionIds } from './queries.js';
import { examSchema, MAX_QUESTION_COUNT, type Exam, type ExamInput } from './schemas.js';
import { exams, type ExamRow } from './tables.js';

/** Serializes writes to the exam, also before its row exists, and returns it if it does. */
async function lockExam(context: MemberContext, id: string): Promise<Exam | undefined> {
  await context.transaction.execute(lockKey(`exam:${id}`));
  const rows = await context.transaction
    .select({ id: exams.id })
    .from(exams)
    .where(eq(exams.id, id))
    .for('no key update');
  return rows.length > 0 ? getExam(context, id) : undefined;
}

async function lockExistingExam(context: MemberContext, id: string): Promise<Exam> {
  const exam = await lockExam(context, id);
  if (!exam) throw createNotFoundError('exam', id);
  return exam;
}

async function updateExamRow(
  { transaction, actor, now }: MemberContext,
  id: string,
  changes: Partial<ExamRow>,
): Promise<void> {
  await transaction
    .update(exams)
    .set({ ...changes, version: sql`${exams.version} + 1`, updatedBy: actor.memberId, updatedAt: now })
    .where(eq(exams.id, id));
}

export async function saveExam(context: MemberContext, id: string, input: ExamInput): Promise<Exam> {
  const { transaction, actor, now } = context;
  const { version, questionIds, candidateIds, groupIds, totalMarks, ...settings } = input;
  const columns = { ...settings, paperTotalMarks: input.kind === 'paper' ? totalMarks : null };
  if (input.kind === 'paper' && questionIds.length > 0)
    throw createFieldError('questionIds', 'too_big', 'a paper exam has no questionIds');

  const current = await lockExam(context, id);
  if (!current) {
    if (version !== 0) throw createNotFoundError('exam', id);
    await transaction.insert(exams).values({
      ...columns,
      id,
      instituteId: actor.instituteId,
      version: 1,
      updatedBy: actor.memberId,
      updatedAt: now,
    });
  } else if (current.version === version) {
    requireAllowedChanges(current, input);
    await updateExamRow(context, id, columns);
  } else if (isRepeatedSave(current, input)) {
    return current;
  } else {
    throw createVersionConflictError('exam', examSchema.parse(current), version);
  }

  await replaceQuestions(context, id, questionIds);
  // Correcting a closed exam's title must not assign it to those who joined its groups since.
  const keepsCandidates =
    current?.status === 'closed' &&
    input.closesAt <= now &&
    !isFieldChanged(current, input, 'candidateIds') &&
    !isFieldChanged(current, input, 'groupIds');
  if (!keepsCandidates) await replaceCandidates(context, id, { candidateIds, groupIds });
  return getExam(context, id);
}

export async function addExamQuestions(
  context: MemberContext,
  id: string,
  addedIds: string[],
): Promise<Exam> {
  const exam = await lockExistingExam(context, id);
  const questionIds = [...new Set([...exam.questionIds, ...addedIds])];
  if (questionIds.length === exam.questionIds.length) return exam;
  if (exam.kind === 'paper' || exam.isLocked) {
    throw new ApiError(409, 'exam_locked', `exam ${id} is a paper exam, or a candidate has started it`);
  }
  if (questionIds.length > MAX_QUESTION_COUNT) {
    throw new ApiError(
      400,
      'too_many_questions',
      `exam ${id} would exceed the limit of ${MAX_QUESTION_COUNT} questions`,
    );
  }

  await replaceQuestions(context, id, questionIds);
  await updateExamRow(context, id, {});
  return getExam(context, id);
}

export async function publishExam(context: MemberContext, id: string): Promise<Exam> {
  await requireQuestions(context.transaction, await listExamQuestionIds(context.transaction, id));
  const exam = await lockExistingExam(context, id);
  if (exam.status !== 'draft') return exam;
  if (exam.publishBlockers.length > 0) {
    throw new ApiError(
      409,
      'publish_blocked',
      `exam ${id} cannot be published: ${exam.publishBlockers.join(', ')}`,
    );
  }

  await updateExamRow(context, id, { publishedAt: context.now });
  await sendAssignmentMail(context, await listAssignments(context, id));
  return getExam(context, id);
}

export async function closeExam(context: MemberContext, id: string): Promise<Exam> {
  const exam = await lockExistingExam(context, id);
  if (exam.status === 'closed') return exam;
  if (exam.status === 'draft') throw new ApiError(409, 'exam_not_published', `exam ${id} is a draft`);
  // Closing would release the answer key before anyone has sat the exam.
  if (!exam.isOpen)
    throw new ApiError(409, 'exam_not_open', `exam ${id} opens at ${exam.opensAt.toISOString()}`);

  // opensAt must precede closesAt, also for an exam that is closed at the instant it opens.
  const opensAt = new Date(Math.min(exam.opensAt.getTime(), context.now.getTime() - 1000));
  await updateExamRow(context, id, { opensAt, closesAt: context.now });
  return getExam(context, id);
}

export async function deleteExam(context: LongRunningContext, id: string): Promise<void> {
  await context.runTransaction(async ({ transaction }) => {
    if (await hasParticipants(transaction, id)) {
      throw new ApiError(409, 'exam_in_use', `exam ${id} has attempts or answer sheets`);
    }
    await transaction.delete(exams).where(eq(exams.id, id));
  });
  await context.dependencies.fileStorage.remove(`${context.actor.instituteId}/papers/${id}`);
}
