import type { ResultSummary } from '../../../src/lib/attemptsApi';
import type {
  AttemptResult,
  AttemptReview,
  LearnCard,
  Performance,
  ReviewedQuestion,
} from '../../../src/lib/resultsApi';
import { EMPTY_CONTENT_ASSETS } from '../../../src/lib/richText/contentAssets';
import { buildAttemptQuestion } from './player';

const ATTEMPT_HEADING = {
  attemptId: 'attempt-1',
  examId: 'exam-1',
  examTitle: 'Biology midterm',
  candidate: { id: 'member-1', displayName: 'Asha Rao', rollNumber: '1101' },
};

export function buildAttemptResult(overrides: Partial<AttemptResult> = {}): AttemptResult {
  return {
    ...ATTEMPT_HEADING,
    attemptNumber: 1,
    state: 'submitted',
    startedAt: '2030-03-04T09:00:00.000Z',
    submittedAt: '2030-03-04T09:38:00.000Z',
    elapsedSec: 2280,
    score: 2,
    totalMarks: 3,
    percent: 66.67,
    passPercent: null,
    isPassed: null,
    topicScores: [{ topicId: 'topic-1', name: 'Cell biology', score: 2, totalMarks: 3 }],
    timePerQ: { 'question-1': 45 },
    questions: [{ id: 'question-1', timeSec: 45, outcome: 'correct' }],
    release: { isReleased: true, waitingFor: null, releasesAt: null },
    lateChangeCount: 0,
    scoreChanges: [],
    ...overrides,
  };
}

export function buildLearnCard(overrides: Partial<LearnCard> = {}): LearnCard {
  return {
    correct: 1,
    explanation: 'Aerobic respiration ends in the mitochondria.',
    flashCard: 'Mitochondria release energy.',
    assets: EMPTY_CONTENT_ASSETS,
    awardedMarks: 1,
    outcome: 'correct',
    blankResults: null,
    ...overrides,
  };
}

export function buildReviewedQuestion(overrides: Partial<ReviewedQuestion> = {}): ReviewedQuestion {
  const { flashCard, assets, ...solution } = buildLearnCard();
  return {
    ...buildAttemptQuestion(),
    ...solution,
    topicName: 'Cell biology',
    answer: 1,
    timeSec: 45,
    isBookmarked: false,
    adjustment: null,
    ...overrides,
  };
}

export function buildAttemptReview(questions: ReviewedQuestion[] = [buildReviewedQuestion()]): AttemptReview {
  return { ...ATTEMPT_HEADING, questions, assets: EMPTY_CONTENT_ASSETS };
}

export function buildResultSummary(overrides: Partial<ResultSummary> = {}): ResultSummary {
  const { attemptId, examId, examTitle, submittedAt, score, totalMarks, percent, isPassed } =
    buildAttemptResult();
  return {
    id: attemptId,
    kind: 'online',
    examId,
    examTitle,
    completedAt: submittedAt,
    score,
    totalMarks,
    percent,
    isPassed,
    ...overrides,
  };
}

export function buildPerformance(overrides: Partial<Performance> = {}): Performance {
  return {
    resultCount: 0,
    averagePercent: null,
    trend: [],
    strongestTopics: [],
    weakestTopics: [],
    ...overrides,
  };
}
