import type { Attempt, AttemptQuestion, AttemptStatus, CandidateExam } from '../../../src/lib/attemptsApi';

const HOUR_MS = 3_600_000;

export function buildAttemptQuestion(overrides: Partial<AttemptQuestion> = {}): AttemptQuestion {
  return {
    id: 'question-1',
    type: 'single',
    stem: 'Where are proteins assembled?',
    options: ['Lysosome', 'Ribosome', 'Vacuole'],
    marks: 1,
    blankCount: 0,
    allowChipReuse: false,
    ...overrides,
  };
}

export function buildAttemptQuestions(questionCount: number): AttemptQuestion[] {
  return Array.from({ length: questionCount }, (_, index) =>
    buildAttemptQuestion({ id: `question-${index + 1}`, stem: `Stem ${index + 1}` }),
  );
}

export function buildAttemptStatus(overrides: Partial<AttemptStatus> = {}): AttemptStatus {
  return {
    state: 'inProgress',
    serverTime: new Date().toISOString(),
    remainingSec: 1800,
    timerVersion: 1,
    deviceEpoch: 1,
    resumesAt: null,
    finalizedAt: null,
    graceEndsAt: new Date(Date.now() + 2400_000).toISOString(),
    lateChangeCount: 0,
    ...overrides,
  };
}

export function buildAttempt(overrides: Partial<Attempt> = {}): Attempt {
  return {
    ...buildAttemptStatus(),
    id: 'attempt-1',
    examId: 'exam-1',
    examTitle: 'Biology midterm',
    mode: 'exam',
    startedAt: new Date().toISOString(),
    allowPause: false,
    allowBookmark: false,
    proctored: false,
    totalMarks: 3,
    questions: buildAttemptQuestions(3),
    assets: { formulas: [], images: [] },
    answers: {},
    lastSequenceNumber: 0,
    currentQuestionIndex: 0,
    timePerQ: {},
    bookmarks: [],
    ...overrides,
  };
}

export function buildCandidateExam(overrides: Partial<CandidateExam> = {}): CandidateExam {
  return {
    id: 'exam-1',
    kind: 'online',
    title: 'Biology midterm',
    opensAt: new Date(Date.now() - HOUR_MS).toISOString(),
    closesAt: new Date(Date.now() + HOUR_MS).toISOString(),
    availability: 'open',
    durationMin: 30,
    extraTimeMin: 0,
    questionCount: 3,
    totalMarks: 3,
    allowPause: false,
    allowBookmark: false,
    proctored: false,
    answerRelease: 'afterSubmit',
    passPercent: null,
    negativeMarkPercent: 0,
    maxAttempts: 1,
    usedAttemptCount: 0,
    canStart: true,
    canLearn: false,
    openAttemptId: null,
    bestResult: null,
    sheet: null,
    ...overrides,
  };
}
