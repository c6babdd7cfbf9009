import type { LocalFile } from '../device/types';
import type { ApiClient } from './apiClient';
import type { Page, QueryParameters, RequestBody, Schemas } from './apiTypes';

export type Paper = Schemas['Paper'];
export type CandidatePaper = Schemas['CandidatePaper'];
export type PaperProgress = Schemas['PaperProgress'];
export type HandIn = Schemas['HandIn'];
export type SchemeRow = Schemas['SchemeRow'];
export type PaperInput = RequestBody<'updatePaper'>;
export type HandInQuery = NonNullable<QueryParameters<'listHandIns'>>;

export const MAX_PAPER_PAGE_COUNT = 100;

export function getPaper(apiClient: ApiClient, id: string): Promise<Paper> {
  return apiClient.get('/papers/{id}', { path: { id } });
}

export function getMyPaper(apiClient: ApiClient, id: string): Promise<CandidatePaper> {
  return apiClient.get('/my/papers/{id}', { path: { id } });
}

export function updatePaper(apiClient: ApiClient, id: string, body: PaperInput): Promise<Paper> {
  return apiClient.patch('/papers/{id}', { path: { id }, body });
}

export function uploadPaper(
  apiClient: ApiClient,
  id: string,
  files: LocalFile[],
  onProgress: (fraction: number) => void,
): Promise<Paper> {
  return apiClient.upload('put', '/papers/{id}/files', { path: { id }, files: { files }, onProgress });
}

export function listPaperProgress(apiClient: ApiClient): Promise<Page<PaperProgress>> {
  return apiClient.get('/papers');
}

export function getPaperProgress(apiClient: ApiClient, id: string): Promise<PaperProgress> {
  return apiClient.get('/papers/{id}/progress', { path: { id } });
}

export function listHandIns(apiClient: ApiClient, id: string, query: HandInQuery): Promise<Page<HandIn>> {
  return apiClient.get('/papers/{id}/hand-ins', { path: { id }, query });
}

export function copyPaper(apiClient: ApiClient, id: string, body: RequestBody<'copyPaper'>): Promise<Paper> {
  return apiClient.post('/papers/{id}/copy', { path: { id }, body });
}
