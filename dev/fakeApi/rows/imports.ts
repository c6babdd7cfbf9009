import type { ImportItem, QuestionImport, SpreadsheetLayout } from '../../../src/lib/importsApi';

export function buildImportItem(overrides: Partial<ImportItem> = {}): ImportItem {
  return {
    id: 0,
    line: 1,
    excerpt: 'What is the capital of Peru?',
    status: 'ready',
    question: {
      type: 'single',
      stem: 'What is the capital of Peru?',
      options: ['Quito', 'Lima'],
      correct: 1,
      allowChipReuse: false,
      explanation: '',
      flashCard: null,
      topicName: 'Geography',
      marks: 1,
      assets: { formulas: [], images: [] },
    },
    reason: null,
    warnings: [],
    ...overrides,
  };
}

export function buildQuestionImport(overrides: Partial<QuestionImport> = {}): QuestionImport {
  return {
    id: 'import-1',
    format: 'aiken',
    questionCount: 1,
    duplicateCount: 0,
    warningCount: 0,
    skippedCount: 0,
    withoutTopicCount: 0,
    isColumnMappingRequired: false,
    layout: null,
    preview: [buildImportItem()],
    skippedQuestions: [],
    ...overrides,
  };
}

/** A spreadsheet whose key "1" could count from 0 or from 1. */
export function buildAmbiguousLayout(): SpreadsheetLayout {
  return {
    mapping: {
      sheetIndex: 0,
      headerRowNumber: 1,
      columnRoles: ['stem', 'option', 'option', 'key', 'ignore'],
      keyConvention: null,
    },
    problem: 'ambiguousKey',
    sheetNames: [''],
    columns: ['Prompt', 'First', 'Second', 'Key', 'Notes'].map((header) => ({ header, samples: [] })),
    keyExample: {
      stem: 'What is the capital of Peru?',
      key: '1',
      readings: [
        { keyConvention: 'oneBased', answers: ['Quito'] },
        { keyConvention: 'zeroBased', answers: ['Lima'] },
      ],
    },
  };
}
