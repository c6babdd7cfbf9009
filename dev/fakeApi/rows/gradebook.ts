import type { GradebookEntry, GradebookSummary } from '../../../src/lib/gradebookApi';
import type { CorrectionRecord, ExamAnalysis, QuestionAnalysis } from '../../../src/lib/regradesApi';
import { EMPTY_CONTENT_ASSETS } from '../../../src/lib/richText/contentAssets';
import { buildAttemptResult } from './results';

export function buildGradebookEntry(overrides: Partial<GradebookEntry> = {}): GradebookEntry {
  const { candidate, attemptId, submittedAt, score, totalMarks, percent } = buildAttemptResult();
  return {
    candidate,
    state: 'submitted',
    resultId: attemptId,
    attemptCount: 1,
    completedAt: submittedAt,
    score,
    totalMarks,
    percent,
    rank: 1,
    isPassed: null,
    ...overrides,
  };
}

export function buildGradebookSummary(overrides: Partial<GradebookSummary> = {}): GradebookSummary {
  return {
    examId: 'exam-1',
    examTitle: 'Biology midterm',
    kind: 'online',
    isClosed: true,
    passPercent: null,
    assignedCount: 2,
    scoredCount: 1,
    pendingCount: 0,
    missingCount: 1,
    passedCount: null,
    totalMarks: 3,
    meanScore: 2,
    medianScore: 2,
    meanPercent: 66.67,
    medianPercent: 66.67,
    histogram: [{ fromPercent: 60, toPercent: 70, candidateCount: 1 }],
    topicAverages: [],
    ...overrides,
  };
}

export function buildQuestionAnalysis(overrides: Partial<QuestionAnalysis> = {}): QuestionAnalysis {
  return {
    questionId: 'question-1',
    questionVersion: 1,
    questionNumber: 1,
    type: 'single',
    stem: 'Where is ATP made?',
    topicName: 'Cell biology',
    marks: 1,
    options: [
      { text: 'Ribosome', chosenCount: 2 },
      { text: 'Mitochondrion', chosenCount: 8 },
    ],
    correct: 0,
    isRegraded: false,
    hasFullMarks: false,
    facilityIndex: 0.2,
    discriminationIndex: -0.4,
    verdict: 'suspectKey',
    unansweredCount: 0,
    medianTimeSec: 40,
    wrongAnswers: [],
    ...overrides,
  };
}

export function buildExamAnalysis(questions: QuestionAnalysis[] = [buildQuestionAnalysis()]): ExamAnalysis {
  return {
    examId: 'exam-1',
    examTitle: 'Biology midterm',
    attemptCount: 10,
    totalMarks: 3,
    meanScore: 2,
    medianScore: 2,
    standardDeviation: 0.5,
    cronbachAlpha: null,
    questions,
    assets: EMPTY_CONTENT_ASSETS,
  };
}

export function buildCorrectionRecord(overrides: Partial<CorrectionRecord> = {}): CorrectionRecord {
  return {
    id: 'correction-1',
    questionId: 'question-1',
    kind: 'key',
    answerTexts: ['Mitochondrion'],
    attemptId: null,
    candidateName: null,
    marks: null,
    reason: null,
    changedCount: 10,
    createdByName: 'Daniel Osei',
    createdAt: '2030-03-05T09:00:00.000Z',
    ...overrides,
  };
}
