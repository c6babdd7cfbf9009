import { and, desc, eq } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import { ApiError } from '../../errors.js';
import { getCorrectedKey, hasFullMarks, type Correction } from '../attempts/corrections.js';
import { groupCorrections, markAttempts, readCorrections } from '../attempts/marking.js';
import { sumMarks } from '../attempts/marks.js';
import { isFinalized } from '../attempts/queries.js';
import { loadQuestionSet, pinQuestionSet, type PinnedQuestion } from '../attempts/questionSets.js';
import { getQuestionTimes } from '../attempts/responses.js';
import { attempts, type AttemptRow } from '../attempts/tables.js';
import { signContentAssets } from '../content/assets.js';
import type { ExamRow } from '../exams/tables.js';
import { findExam } from '../exams/queries.js';
import {
  analyzeMarks,
  calculateMean,
  calculateMedian,
  calculateStandardDeviation,
} from '../gradebook/statistics.js';
import { readTopicNames } from '../results/names.js';
import {
  countResponse,
  countWrongConsensus,
  createResponseCounts,
  listCommonWrongAnswers,
  type ResponseCounts,
} from './responseCounts.js';
import type { ExamAnalysis, QuestionAnalysis } from './schemas.js';
import { getVerdict } from './verdicts.js';

type Responses = { counts: ResponseCounts[]; markRows: number[][]; upperHalfCount: number };

/** Returns the versions that the latest attempt pinned, since a later edit was seen by no candidate. */
async function readAnalyzedQuestions(
  { dependencies: { database } }: MemberContext,
  exam: ExamRow,
  latestAttempt: AttemptRow | undefined,
): Promise<PinnedQuestion[]> {
  const questionSet = latestAttempt
    ? loadQuestionSet(database, latestAttempt.questionSetId)
    : pinQuestionSet(database, exam);
  return (await questionSet).questions;
}

async function collectResponses(
  context: MemberContext,
  questions: PinnedQuestion[],
  rows: AttemptRow[],
  medianScore: number,
): Promise<Responses> {
  const isInUpperHalf = ({ score }: AttemptRow): boolean => (score ?? 0) >= medianScore;
  const counts = questions.map(createResponseCounts);
  const countsByQuestionId = new Map(counts.map((each) => [each.question.id, each]));

  const markRows = await markAttempts(context, rows, ({ attempt, questions: markedQuestions }) => {
    const timesSec = getQuestionTimes(attempt, context.now);
    const markRow = questions.map(() => 0);
    for (const marked of markedQuestions) {
      const questionCounts = countsByQuestionId.get(marked.question.id);
      if (!questionCounts) continue;
      countResponse(questionCounts, marked, isInUpperHalf(attempt));
      const timeSec = timesSec[marked.question.index];
      if (typeof timeSec === 'number') questionCounts.timesSec.push(timeSec);
      markRow[questionCounts.question.index] = marked.score.awardedMarks;
    }
    return markRow;
  });
  return { counts, markRows, upperHalfCount: rows.filter(isInUpperHalf).length };
}

function describeResponses(
  counts: ResponseCounts,
  corrections: Correction[],
): Omit<
  QuestionAnalysis,
  'questionNumber' | 'topicName' | 'facilityIndex' | 'discriminationIndex' | 'verdict'
> {
  const { question } = counts;
  return {
    questionId: question.id,
    questionVersion: question.version,
    type: question.key.type,
    stem: question.stem,
    marks: question.marks,
    options: question.options.map((text, index) => ({ text, chosenCount: counts.chosenCounts[index] ?? 0 })),
    correct: getCorrectedKey(question, corrections).correct,
    isRegraded: corrections.length > 0,
    hasFullMarks: hasFullMarks(corrections),
    unansweredCount: counts.unansweredCount,
    medianTimeSec: calculateMedian(counts.timesSec),
    wrongAnswers: listCommonWrongAnswers(counts),
  };
}

export async function analyzeExam(context: MemberContext, examId: string): Promise<ExamAnalysis> {
  const { transaction } = context;
  const exam = await findExam(transaction, examId);
  if (exam.kind !== 'online')
    throw new ApiError(409, 'exam_not_online', `exam ${examId} has kind ${exam.kind}`);

  const firstAttempts = await transaction
    .select()
    .from(attempts)
    .where(and(eq(attempts.examId, examId), isFinalized, eq(attempts.attemptNumber, 1)))
    .orderBy(desc(attempts.startedAt));
  const scores = firstAttempts.map(({ score }) => score ?? 0);
  const medianScore = calculateMedian(scores);
  const questions = await readAnalyzedQuestions(context, exam, firstAttempts[0]);
  const maxMarks = questions.map(({ marks }) => marks);

  const { counts, markRows, upperHalfCount } = await collectResponses(
    context,
    questions,
    firstAttempts,
    medianScore ?? 0,
  );
  const statistics = analyzeMarks(markRows, maxMarks);
  const correctionsByQuestionId = groupCorrections(
    await readCorrections(transaction, [examId]),
    examId,
    null,
  );
  const getTopicName = await readTopicNames(transaction, questions);

  return {
    examId,
    examTitle: exam.title,
    attemptCount: scores.length,
    totalMarks: sumMarks(maxMarks),
    // From the stored scores, which unlike the sums of marks are never below 0.
    meanScore: calculateMean(scores),
    medianScore,
    standardDeviation: calculateStandardDeviation(scores),
    cronbachAlpha: statistics.cronbachAlpha,
    questions: counts.map((questionCounts, index) => {
      const { id, topicId } = questionCounts.question;
      const { facilityIndex = null, discriminationIndex = null } = statistics.questions[index] ?? {};
      const wrongConsensusShare = countWrongConsensus(questionCounts) / Math.max(1, upperHalfCount);
      return {
        ...describeResponses(questionCounts, correctionsByQuestionId.get(id) ?? []),
        questionNumber: index + 1,
        topicName: getTopicName(topicId),
        facilityIndex,
        discriminationIndex,
        verdict: getVerdict({
          attemptCount: scores.length,
          facilityIndex,
          discriminationIndex,
          wrongConsensusShare,
        }),
      };
    }),
    assets: signContentAssets(
      questions.map(({ promptAssets }) => promptAssets),
      context.signFileUrl,
    ),
  };
}
