import type { CandidatePaper, Paper, PaperProgress, SchemeRow } from '../../../src/lib/papersApi';
import type { SheetCorrection, SheetMarks, SheetResult, SheetSummary } from '../../../src/lib/sheetsApi';

const UPLOADED_AT = '2030-03-04T10:00:00.000Z';

const SCHEME: SchemeRow[] = [
  { label: '1', maxMarks: 4, topicId: 'topic-algebra', topicName: 'Algebra' },
  { label: '2', maxMarks: 6, topicId: null, topicName: null },
];

function buildPages(directory: string): Paper['pages'] {
  return [1, 2].map((number) => ({
    url: `/files/${directory}/${number}.jpg?signature=s`,
    width: 1000,
    height: 1400,
  }));
}

export function buildPaper(overrides: Partial<Paper> = {}): Paper {
  return {
    examId: 'paper-exam',
    title: 'Algebra paper 2',
    opensAt: '2030-03-04T09:00:00.000Z',
    closesAt: '2030-03-04T12:00:00.000Z',
    totalMarks: 10,
    topics: [{ id: 'topic-algebra', name: 'Algebra' }],
    pageCount: 2,
    pages: buildPages('papers'),
    originalUrl: '/files/papers/paper.pdf?signature=s',
    scheme: SCHEME,
    isSchemeLocked: false,
    areResultsHeld: false,
    ...overrides,
  };
}

export function buildCandidatePaper(overrides: Partial<CandidatePaper> = {}): CandidatePaper {
  return {
    ...buildPaper(),
    availability: 'open',
    canUpload: true,
    sheet: null,
    hasResult: false,
    serverTime: UPLOADED_AT,
    ...overrides,
  };
}

export function buildPaperProgress(overrides: Partial<PaperProgress> = {}): PaperProgress {
  return {
    ...buildPaper(),
    assignedCount: 3,
    missingCount: 1,
    uploadedCount: 1,
    inCorrectionCount: 0,
    correctedCount: 1,
    heldCount: 0,
    ...overrides,
  };
}

export function buildSheet(overrides: Partial<SheetSummary> = {}): SheetSummary {
  return {
    id: 'sheet-1',
    uploadId: 'a1b2c3d4-upload',
    examId: 'paper-exam',
    examTitle: 'Algebra paper 2',
    totalMarks: 10,
    candidate: { id: 'member-tomas', displayName: 'Tomas Lind', rollNumber: '1102' },
    state: 'uploaded',
    pageCount: 2,
    uploadedAt: UPLOADED_AT,
    staffUploaderName: null,
    claim: null,
    result: null,
    ...overrides,
  };
}

/** A sheet that the signed-in member has claimed. */
export function buildSheetCorrection(overrides: Partial<SheetCorrection> = {}): SheetCorrection {
  return {
    ...buildSheet(),
    state: 'inCorrection',
    claim: { memberId: 'signed-in-member', displayName: 'Asha Rao', claimedAt: UPLOADED_AT },
    pages: buildPages('sheets'),
    scheme: SCHEME,
    isSchemeLocked: true,
    version: 0,
    correction: { marks: [], comment: '', pageMarkups: [] },
    ...overrides,
  };
}

export function buildSheetMarks(overrides: Partial<SheetMarks> = {}): SheetMarks {
  return {
    totalScore: 7,
    percent: 70,
    isPassed: null,
    marks: SCHEME.map((row) => ({ ...row, score: 3.5, isUnchosen: false })),
    topicScores: [{ topicId: 'topic-algebra', name: 'Algebra', score: 3.5, totalMarks: 4 }],
    comment: 'Clear working.',
    pageMarkups: [{ quarterTurns: 0, annotations: [{ kind: 'note', x: 0.3, y: 0.5, text: 'Also x < -3' }] }],
    correctedAt: UPLOADED_AT,
    correctedByName: 'Marta Kowalski',
    isHeld: false,
    amendments: [],
    ...overrides,
  };
}

export function buildSheetResult(overrides: Partial<SheetResult> = {}): SheetResult {
  return {
    ...buildSheet(),
    state: 'corrected',
    pages: buildPages('sheets'),
    result: buildSheetMarks(),
    ...overrides,
  };
}
