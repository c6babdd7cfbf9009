import type { LocalFile, MultipartContent } from '../device/types';
import type { ApiClient } from './apiClient';
import type { QueryParameters, ResponseBody, Schemas } from './apiTypes';

export type ImportSource = { file: LocalFile } | { text: string };
export type QuestionImport = Schemas['QuestionImport'];
export type ImportItem = Schemas['QuestionImportItem'];
export type ImportResult = Schemas['QuestionImportResult'];
export type SpreadsheetLayout = Schemas['SpreadsheetLayout'];
export type ColumnMapping = Schemas['ColumnMapping'];
export type ColumnRole = Schemas['ColumnRole'];
export type KeyConvention = Schemas['KeyConvention'];
export type ImportItemQuery = QueryParameters<'listQuestionImportItems'>;
export type ImportItemFilter = NonNullable<ImportItemQuery['filter']>;
export type ExportQuery = QueryParameters<'exportQuestions'>;
export type ExportFilter = QueryParameters<'getQuestionExportSummary'>;

export type ImportRequest = { source: ImportSource; columnMapping?: Partial<ColumnMapping> };

// A bank of 20,000 questions takes longer than an ordinary request may.
const BULK_TIMEOUT_MS = 120_000;

export function isOptionRole(role: ColumnRole): boolean {
  return role === 'option' || role === 'optionList';
}

export function toMultipartContent(
  source: ImportSource,
  fields: Record<string, string> = {},
): MultipartContent {
  return 'file' in source
    ? { fields, files: { file: [source.file] } }
    : { fields: { ...fields, text: source.text }, files: {} };
}

export function createQuestionImport(
  apiClient: ApiClient,
  { source, columnMapping }: ImportRequest,
  onProgress: (fraction: number) => void,
): Promise<QuestionImport> {
  const fields = columnMapping && { columnMapping: JSON.stringify(columnMapping) };
  return apiClient.upload('post', '/question-imports', { ...toMultipartContent(source, fields), onProgress });
}

export function listImportItems(
  apiClient: ApiClient,
  id: string,
  query: ImportItemQuery,
  signal: AbortSignal,
): Promise<ResponseBody<'listQuestionImportItems'>> {
  return apiClient.get('/question-imports/{id}/items', { path: { id }, query, signal });
}

export function commitQuestionImport(
  apiClient: ApiClient,
  { id, topicId }: { id: string; topicId: string | undefined },
): Promise<ImportResult> {
  return apiClient.post('/question-imports/{id}/commit', {
    path: { id },
    body: { topicId },
    timeoutMs: BULK_TIMEOUT_MS,
  });
}

export function getImportTemplate(apiClient: ApiClient): Promise<string> {
  return apiClient.getText('/question-import-template');
}

export function getExportSummary(
  apiClient: ApiClient,
  query: ExportFilter,
  signal: AbortSignal,
): Promise<Schemas['QuestionExportSummary']> {
  return apiClient.get('/question-export/summary', { query, signal });
}

export function exportQuestions(apiClient: ApiClient, query: ExportQuery): Promise<string> {
  return apiClient.getText('/question-export', { query, timeoutMs: BULK_TIMEOUT_MS });
}
