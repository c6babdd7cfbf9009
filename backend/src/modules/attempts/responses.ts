import type { MemberContext } from '../../context.js';
import { signContentAssets } from '../content/assets.js';
import { countBlanks } from './answers.js';
import type { MarkedQuestion } from './marking.js';
import { readAnswers, type Attempt } from './queries.js';
import { loadQuestionSet, type PinnedQuestion } from './questionSets.js';
import type { AttemptQuestion, AttemptResponse, AttemptStatus, Solution } from './schemas.js';
import { arrangeOptions, arrangeQuestions, toDisplayedKey, type ArrangedQuestion } from './shuffling.js';
import type { AttemptRow } from './tables.js';
import { capQuestionTimes, getElapsedSec, getGracePeriodEnd, getRemainingSec, type Timer } from './timer.js';

export function toAttemptStatus(
  attempt: Timer & Pick<Attempt, 'deviceEpoch' | 'lateChangeCount'>,
  now: Date,
): AttemptStatus {
  return {
    state: attempt.state,
    serverTime: now,
    remainingSec: getRemainingSec(attempt, now),
    timerVersion: attempt.timerVersion,
    deviceEpoch: attempt.deviceEpoch,
    resumesAt: attempt.resumesAt,
    finalizedAt: attempt.finalizedAt,
    graceEndsAt: getGracePeriodEnd(attempt),
    lateChangeCount: attempt.lateChangeCount,
  };
}

export function toAttemptQuestion({
  question,
  optionOrder,
}: ArrangedQuestion<PinnedQuestion>): AttemptQuestion {
  return {
    id: question.id,
    type: question.key.type,
    stem: question.stem,
    options: arrangeOptions(question.options, optionOrder),
    marks: question.marks,
    blankCount: countBlanks(question.key),
    allowChipReuse: question.allowChipReuse,
  };
}

export function toSolution({ question, optionOrder, score }: MarkedQuestion): Solution {
  return {
    correct: toDisplayedKey(score.key, optionOrder),
    explanation: question.explanation,
    awardedMarks: score.awardedMarks,
    outcome: score.outcome,
    blankResults: score.blankResults,
  };
}

/** Returns the seconds per question in the order of the question set. */
export function getQuestionTimes(attempt: AttemptRow, now: Date): (number | null)[] {
  if (attempt.mode === 'learn') return attempt.questionTimesSec;
  return capQuestionTimes(attempt.questionTimesSec, getElapsedSec(attempt, now));
}

export function getTimePerQuestion(
  attempt: AttemptRow,
  questions: readonly PinnedQuestion[],
  now: Date,
): Record<string, number> {
  const timesSec = getQuestionTimes(attempt, now);
  const timePerQ: Record<string, number> = {};
  for (const { id, index } of questions) {
    const seconds = timesSec[index];
    if (typeof seconds === 'number') timePerQ[id] = seconds;
  }
  return timePerQ;
}

export async function buildAttemptResponse(
  { transaction, dependencies, now, signFileUrl }: MemberContext,
  attempt: AttemptRow,
  examTitle: string,
): Promise<AttemptResponse> {
  const { questions } = await loadQuestionSet(dependencies.database, attempt.questionSetId);
  const answersByAttemptId = await readAnswers(transaction, [attempt.id]);
  return {
    ...toAttemptStatus(attempt, now),
    id: attempt.id,
    examId: attempt.examId,
    examTitle,
    mode: attempt.mode,
    startedAt: attempt.startedAt,
    allowPause: attempt.allowPause,
    allowBookmark: attempt.allowBookmark,
    proctored: attempt.isProctored,
    totalMarks: attempt.totalMarks,
    questions: arrangeQuestions(questions, attempt).map(toAttemptQuestion),
    assets: signContentAssets(
      questions.map(({ promptAssets }) => promptAssets),
      signFileUrl,
    ),
    answers: answersByAttemptId.get(attempt.id) ?? {},
    lastSequenceNumber: attempt.lastSequenceNumber,
    currentQuestionIndex: attempt.currentQuestionIndex,
    timePerQ: getTimePerQuestion(attempt, questions, now),
    bookmarks: attempt.bookmarks,
  };
}
