import { and, eq, inArray, isNull, ne } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import type { Transaction } from '../../db/database.js';
import { isAnyOf, selectRows } from '../../db/queryHelpers.js';
import { requireAllFound } from '../../errors.js';
import { groups } from '../groups/tables.js';
import { requireCandidates } from '../members/queries.js';
import { members } from '../members/tables.js';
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
  requireAllFound(questionIds, found, { fieldPath: 'questionIds', fieldCode: 'unknown_question' });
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
  const foundGroups = await transaction
    .select({ id: groups.id })
    .from(groups)
    .where(isAnyOf(groups.id, groupIds));
  requireAllFound(groupIds, foundGroups, { fieldPath: 'groupIds', fieldCode: 'unknown_group' });

  const candidateRows = candidateIds.map((memberId) => ({ instituteId, examId, memberId }));
  // Responses omit removed members. Their picks stay, so that undoing the removal restores their exams.
  const currentMemberIds = transaction
    .select({ id: members.id })
    .from(members)
    .where(ne(members.status, 'removed'));
  await transaction
    .delete(examCandidates)
    .where(and(eq(examCandidates.examId, examId), inArray(examCandidates.memberId, currentMemberIds)));
  await transaction
    .insert(examCandidates)
    .select(selectRows(examCandidates, candidateRows))
    .onConflictDoNothing();

  const groupRows = groupIds.map((groupId) => ({ instituteId, examId, groupId }));
  await transaction.delete(examGroups).where(eq(examGroups.examId, examId));
  await transaction.insert(examGroups).select(selectRows(examGroups, groupRows));

  await syncAssignments(context, [examId]);
}
