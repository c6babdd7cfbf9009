import { and, eq, inArray, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import type { Transaction } from '../../db/database.js';
import { isPassingScore } from '../attempts/marks.js';
import { isOpen } from '../attempts/queries.js';
import { getExamAvailability } from '../attempts/release.js';
import type { TopicScore } from '../attempts/scoring.js';
import { attempts } from '../attempts/tables.js';
import { findExam } from '../exams/queries.js';
import { examAssignments, type ExamRow } from '../exams/tables.js';
import { groupMembers } from '../groups/tables.js';
import { members } from '../members/tables.js';
import { candidateColumns } from '../results/names.js';
import { isScored, listResults, type Result } from '../results/queries.js';
import { pickBestResults, rankPercents } from '../results/ranking.js';
import type { ResultCandidate } from '../results/schemas.js';
import type { GradebookEntry } from './schemas.js';

export type CandidateWithEmail = ResultCandidate & { email: string };

export type Entry = GradebookEntry & { candidate: CandidateWithEmail; topicScores: TopicScore[] };

/** `entries` are sorted by name. */
export type Gradebook = { exam: ExamRow; isClosed: boolean; entries: Entry[] };

export function isInGroup(transaction: Transaction, memberId: SQLWrapper, groupId: string): SQL {
  return inArray(
    memberId,
    transaction
      .select({ memberId: groupMembers.memberId })
      .from(groupMembers)
      .where(eq(groupMembers.groupId, groupId)),
  );
}

export function listCandidates(
  transaction: Transaction,
  ...conditions: (SQL | undefined)[]
): Promise<CandidateWithEmail[]> {
  return transaction
    .select({ ...candidateColumns, email: members.email })
    .from(members)
    .where(and(...conditions))
    .orderBy(members.displayName, members.id);
}

function getEntryState(
  result: Result | undefined,
  hasOpenAttempt: boolean,
  isClosed: boolean,
): GradebookEntry['state'] {
  if (hasOpenAttempt) return 'inProgress';
  if (!result) return isClosed ? 'absent' : 'notStarted';
  const { state } = result;
  return state === 'submitted' || state === 'expired' || state === 'corrected' ? state : 'awaitingCorrection';
}

function countByMember(results: readonly Result[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { memberId } of results) counts.set(memberId, (counts.get(memberId) ?? 0) + 1);
  return counts;
}

/** Ranks need every score, so this reads the whole exam, which the limit on candidates per exam bounds. */
export async function readGradebook(
  { transaction, now }: MemberContext,
  examId: string,
  groupId: string | undefined,
): Promise<Gradebook> {
  const exam = await findExam(transaction, examId);
  const assignedIds = transaction
    .select({ memberId: examAssignments.memberId })
    .from(examAssignments)
    .where(eq(examAssignments.examId, examId));
  const [candidates, results, openAttempts] = await Promise.all([
    listCandidates(
      transaction,
      inArray(members.id, assignedIds),
      groupId ? isInGroup(transaction, members.id, groupId) : undefined,
    ),
    listResults(transaction, { examIds: [examId] }),
    transaction
      .select({ memberId: attempts.memberId })
      .from(attempts)
      .where(and(eq(attempts.examId, examId), isOpen)),
  ]);

  const isClosed = getExamAvailability(exam, now) === 'closed';
  const bestByMemberId = new Map(pickBestResults(results).map((result) => [result.memberId, result]));
  const countsByMemberId = countByMember(results);
  const sittingMemberIds = new Set(openAttempts.map(({ memberId }) => memberId));
  const ranksByPercent = rankPercents(candidates.flatMap(({ id }) => bestByMemberId.get(id)?.percent ?? []));

  const entries = candidates.map((candidate) => {
    const result = bestByMemberId.get(candidate.id);
    const scored = result && isScored(result) ? result : undefined;
    return {
      candidate,
      state: getEntryState(result, sittingMemberIds.has(candidate.id), isClosed),
      resultId: result?.id ?? null,
      attemptCount: countsByMemberId.get(candidate.id) ?? 0,
      completedAt: result?.completedAt ?? null,
      score: scored?.score ?? null,
      totalMarks: result?.totalMarks ?? null,
      percent: scored?.percent ?? null,
      rank: scored ? (ranksByPercent.get(scored.percent) ?? null) : null,
      isPassed: scored ? isPassingScore(scored.score, scored.totalMarks, exam.passPercent) : null,
      topicScores: result?.topicScores ?? [],
    };
  });
  return { exam, isClosed, entries };
}
