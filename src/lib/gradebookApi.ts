import type { ApiClient } from './apiClient';
import type { QueryParameters, ResponseBody, Schemas } from './apiTypes';

export type GradebookEntry = Schemas['GradebookEntry'];
export type GradebookSummary = Schemas['GradebookSummary'];
export type GradebookQuery = QueryParameters<'listGradebookEntries'>;
export type TermRecordQuery = QueryParameters<'exportTermRecord'>;

export function listGradebookEntries(
  apiClient: ApiClient,
  id: string,
  query: GradebookQuery,
  signal?: AbortSignal,
): Promise<ResponseBody<'listGradebookEntries'>> {
  return apiClient.get('/exams/{id}/gradebook', { path: { id }, query, signal });
}

export function getGradebookSummary(
  apiClient: ApiClient,
  id: string,
  groupId: string | undefined,
  signal?: AbortSignal,
): Promise<GradebookSummary> {
  return apiClient.get('/exams/{id}/gradebook/summary', { path: { id }, query: { groupId }, signal });
}

export function exportGradebook(
  apiClient: ApiClient,
  id: string,
  groupId: string | undefined,
): Promise<string> {
  return apiClient.getText('/exams/{id}/gradebook/export', { path: { id }, query: { groupId } });
}

export function exportTermRecord(apiClient: ApiClient, id: string, query: TermRecordQuery): Promise<string> {
  return apiClient.getText('/groups/{id}/term-record', { path: { id }, query });
}
