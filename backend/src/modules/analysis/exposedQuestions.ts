import { and, eq, inArray, ne, or } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import { isAnyOf } from '../../db/queryHelpers.js';
import { countCandidatesWithKey } from '../attempts/examUsage.js';
import { examAssignments, examQuestions, exams } from '../exams/tables.js';
import { groupMembers } from '../groups/tables.js';
import type { ExposedQuestion, ExposureRequest } from './schemas.js';

/** Returns each question whose key some of the candidates can see, with the exam that shows it to the most. */
export async function listExposedQuestions(
  context: MemberContext,
  request: ExposureRequest,
): Promise<ExposedQuestion[]> {
  const { transaction } = context;
  const uses = await transaction
    .select({ questionId: examQuestions.questionId, examId: exams.id, examTitle: exams.title })
    .from(examQuestions)
    .innerJoin(exams, eq(exams.id, examQuestions.examId))
    .where(and(isAnyOf(examQuestions.questionId, request.questionIds), ne(exams.id, request.examId)));

  const groupMemberIds = transaction
    .select({ memberId: groupMembers.memberId })
    .from(groupMembers)
    .where(isAnyOf(groupMembers.groupId, request.groupIds));
  const isPickedCandidate = or(
    isAnyOf(examAssignments.memberId, request.candidateIds),
    inArray(examAssignments.memberId, groupMemberIds),
  );
  const countsByExamId = await countCandidatesWithKey(
    context,
    [...new Set(uses.map(({ examId }) => examId))],
    isPickedCandidate,
  );

  const exposedByQuestionId = new Map<string, ExposedQuestion>();
  for (const use of uses) {
    const candidateCount = countsByExamId.get(use.examId) ?? 0;
    const highestCount = exposedByQuestionId.get(use.questionId)?.candidateCount ?? 0;
    if (candidateCount > highestCount) exposedByQuestionId.set(use.questionId, { ...use, candidateCount });
  }
  return request.questionIds.flatMap((questionId) => exposedByQuestionId.get(questionId) ?? []);
}
