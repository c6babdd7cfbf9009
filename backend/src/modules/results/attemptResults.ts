import { desc, eq } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import { ApiError } from '../../errors.js';
import { readAssignment } from '../attempts/assignments.js';
import { markAttempt } from '../attempts/marking.js';
import { calculatePercent, isPassingScore } from '../attempts/marks.js';
import type { Release } from '../attempts/release.js';
import {
  getQuestionTimes,
  getTimePerQuestion,
  toAttemptQuestion,
  toSolution,
} from '../attempts/responses.js';
import type { AttemptRow } from '../attempts/tables.js';
import { getElapsedSec } from '../attempts/timer.js';
import { readCurrentAttempt } from '../attempts/transitions.js';
import { signContentAssets } from '../content/assets.js';
import type { ExamRow } from '../exams/tables.js';
import { scoreChanges } from '../regrades/tables.js';
import { readCandidate, readTopicNames } from './names.js';
import type { AttemptHeading, AttemptResult, AttemptReview } from './schemas.js';

const MAX_SCORE_CHANGE_COUNT = 20;
const STAFF_RELEASE: Release = { isReleased: true, waitingFor: null, releasesAt: null };

type GradedAttempt = { attempt: AttemptRow; exam: ExamRow; release: Release; heading: AttemptHeading };

async function readGradedAttempt(context: MemberContext, id: string): Promise<GradedAttempt> {
  const attempt = await readCurrentAttempt(context, id);
  if (attempt.mode !== 'exam')
    throw new ApiError(409, 'attempt_not_graded', `attempt ${id} has mode ${attempt.mode}`);

  const [{ exam, release }, candidate] = await Promise.all([
    readAssignment(context, attempt),
    readCandidate(context.transaction, attempt.memberId),
  ]);
  return {
    attempt,
    exam,
    release: context.actor.role === 'candidate' ? release : STAFF_RELEASE,
    heading: { attemptId: id, examId: exam.id, examTitle: exam.title, candidate },
  };
}

export async function getAttemptResult(context: MemberContext, id: string): Promise<AttemptResult> {
  const { transaction, now } = context;
  const { attempt, exam, release, heading } = await readGradedAttempt(context, id);
  const { score, totalMarks, finalizedAt, deadlineAt } = attempt;
  if (!finalizedAt || score === null) {
    throw new ApiError(
      409,
      'attempt_not_finalized',
      `attempt ${id} has state ${attempt.state} and no finalizedAt`,
    );
  }

  const questions = await markAttempt(context, attempt);
  const getTopicName = await readTopicNames(transaction, attempt.topicScores);
  const timePerQ = getTimePerQuestion(
    attempt,
    questions.map(({ question }) => question),
    now,
  );
  return {
    ...heading,
    attemptNumber: attempt.attemptNumber,
    state: attempt.state,
    startedAt: attempt.startedAt,
    submittedAt: deadlineAt && deadlineAt < finalizedAt ? deadlineAt : finalizedAt,
    elapsedSec: getElapsedSec(attempt, now),
    score,
    totalMarks,
    percent: calculatePercent(score, totalMarks),
    passPercent: exam.passPercent,
    isPassed: isPassingScore(score, totalMarks, exam.passPercent),
    topicScores: attempt.topicScores.map((topicScore) => ({
      ...topicScore,
      name: getTopicName(topicScore.topicId),
    })),
    timePerQ,
    questions: questions.map((marked) => ({
      id: marked.question.id,
      timeSec: timePerQ[marked.question.id] ?? 0,
      outcome: release.isReleased ? marked.score.outcome : null,
    })),
    release,
    lateChangeCount: attempt.lateChangeCount,
    scoreChanges: await transaction
      .select()
      .from(scoreChanges)
      .where(eq(scoreChanges.attemptId, id))
      .orderBy(desc(scoreChanges.changedAt))
      .limit(MAX_SCORE_CHANGE_COUNT),
  };
}

export async function getAttemptReview(context: MemberContext, id: string): Promise<AttemptReview> {
  const { attempt, release, heading } = await readGradedAttempt(context, id);
  if (!release.isReleased) {
    throw new ApiError(
      403,
      'answers_not_released',
      `release of attempt ${id} is waiting for ${release.waitingFor}`,
    );
  }

  const markedQuestions = await markAttempt(context, attempt);
  const questions = markedQuestions.map(({ question }) => question);
  const getTopicName = await readTopicNames(context.transaction, questions);
  const timesSec = getQuestionTimes(attempt, context.now);
  return {
    ...heading,
    // Object.assign, because spreading two objects into a literal is several times slower in V8.
    questions: markedQuestions.map((marked) =>
      Object.assign(toAttemptQuestion(marked), toSolution(marked), {
        topicName: getTopicName(marked.question.topicId),
        answer: marked.displayedAnswer,
        timeSec: timesSec[marked.question.index] ?? 0,
        isBookmarked: attempt.bookmarks.includes(marked.question.id),
        adjustment: marked.score.adjustment,
      }),
    ),
    assets: signContentAssets(
      questions.flatMap(({ promptAssets, solutionAssets }) => [promptAssets, solutionAssets]),
      context.signFileUrl,
    ),
  };
}
