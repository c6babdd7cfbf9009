import { and, eq, isNull } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import type { Transaction } from '../../db/database.js';
import { isAnyOf, selectRows } from '../../db/queryHelpers.js';
import { createFieldError } from '../../errors.js';
import { groups } from '../groups/tables.js';
import { requireCandidates } from '../members/queries.js';
import { questions } from '../questions/tables.js';
import { syncAssignments } from './assignments.js';
import type { ExamInput } from './schemas.js';
import { examCandidates, examGroups, examQuestions } from './tables.js';

/** Also keeps the questions from being deleted until the transaction ends. */
export async function requireQuestions(transaction: Transaction, questionIds: string[]): Promise<void> {
  const found = await transaction
    .select({ id: questions.id })
    .from(questions)
    .where(and(isAnyOf(questions.id, questionIds), isNull(questions.deletedAt)))
    .for('share');
  if (found.length < questionIds.length) {
    throw createFieldError(
      'questionIds',
      'unknown_question',
      `${questionIds.length - found.length} of questionIds are not in the bank`,
    );
  }
}

export async function replaceQuestions(
  { transaction, actor }: MemberContext,
  examId: string,
  questionIds: string[],
): Promise<void> {
  await requireQuestions(transaction, questionIds);
  const rows = questionIds.map((questionId, position) => ({
    instituteId: actor.instituteId,
    examId,
    questionId,
    position,
  }));
  await transaction.delete(examQuestions).where(eq(examQuestions.examId, examId));
  await transaction.insert(examQuestions).select(selectRows(examQuestions, rows));
}

export async function replaceCandidates(
  context: MemberContext,
  examId: string,
  { candidateIds, groupIds }: Pick<ExamInput, 'candidateIds' | 'groupIds'>,
): Promise<void> {
  const {
    transaction,
    actor: { instituteId },
  } = context;
  await requireCandidates(transaction, candidateIds, 'candidateIds');
  if ((await transaction.$count(groups, isAnyOf(groups.id, groupIds))) < groupIds.length) {
    throw createFieldError('groupIds', 'unknown_group', 'groupIds names a group that does not exist');
  }

  const candidateRows = candidateIds.map((memberId) => ({ instituteId, examId, memberId }));
  await transaction.delete(examCandidates).where(eq(examCandidates.examId, examId));
  await transaction.insert(examCandidates).select(selectRows(examCandidates, candidateRows));

  const groupRows = groupIds.map((groupId) => ({ instituteId, examId, groupId }));
  await transaction.delete(examGroups).where(eq(examGroups.examId, examId));
  await transaction.insert(examGroups).select(selectRows(examGroups, groupRows));

  await syncAssignments(context, [examId]);
}
