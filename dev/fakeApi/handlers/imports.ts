import { buildImportItem, buildQuestionImport } from '../rows/imports';
import type { FakeHandlers } from '../types';

export function createImportsHandlers(): FakeHandlers {
  const items = [buildImportItem()];

  return {
    createQuestionImport: () => buildQuestionImport(),
    listQuestionImportItems: ({ query }) => ({
      items: items.filter(({ status }) => status === query.filter),
      nextCursor: null,
    }),
    commitQuestionImport: () => ({ createdCount: items.length, duplicateCount: 0 }),
    getQuestionImportTemplate: () => 'Question,Correct letter',
    getQuestionExportSummary: () => ({ questionCount: 3, maxQuestionCount: 20_000 }),
    exportQuestions: ({ query }) => (query.format === 'csv' ? 'Question,Correct letter' : '<quiz/>'),
  };
}
