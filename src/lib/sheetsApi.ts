import type { LocalFile } from '../device/types';
import type { ApiClient } from './apiClient';
import type { Page, QueryParameters, RequestBody, Schemas } from './apiTypes';

export type SheetReceipt = Schemas['SheetReceipt'];
export type SheetSummary = Schemas['SheetSummary'];
export type SheetCorrection = Schemas['SheetCorrection'];
export type SheetResult = Schemas['SheetResult'];
export type SheetMarks = NonNullable<SheetResult['result']>;
export type SheetQuery = NonNullable<QueryParameters<'listAnswerSheets'>>;
export type Correction = SheetCorrection['correction'];
export type PageMarkup = Correction['pageMarkups'][number];
export type Annotation = PageMarkup['annotations'][number];
export type CorrectionDraft = Correction & { uploadId: string };
export type SheetHandIn = { id: string; examId: string; memberId: string };

export const MAX_SHEET_PAGE_COUNT = 20;

/** Not retried here, because the upload queue does that. */
export function uploadAnswerSheet(
  apiClient: ApiClient,
  fields: SheetHandIn,
  pages: LocalFile[],
  transfer: { onProgress: (fraction: number) => void; signal: AbortSignal },
): Promise<SheetReceipt> {
  return apiClient.upload('post', '/answer-sheets', {
    ...transfer,
    fields,
    files: { pages },
    isRetryEnabled: false,
  });
}

export function createUnscannedSheet(apiClient: ApiClient, body: SheetHandIn): Promise<SheetCorrection> {
  return apiClient.post('/answer-sheets/unscanned', { body });
}

export function listSheets(apiClient: ApiClient, query: SheetQuery): Promise<Page<SheetSummary>> {
  return apiClient.get('/answer-sheets', { query });
}

export function claimSheet(apiClient: ApiClient, id: string): Promise<SheetCorrection> {
  return apiClient.post('/answer-sheets/{id}/claim', { path: { id } });
}

/** Resolves to the claimed sheet's ID, or to null when the exam has none left. */
export async function claimNextSheet(apiClient: ApiClient, examId: string): Promise<string | null> {
  const { sheetId } = await apiClient.post('/papers/{id}/next-sheet', { path: { id: examId } });
  return sheetId;
}

export function releaseSheet(apiClient: ApiClient, id: string): Promise<void> {
  return apiClient.delete('/answer-sheets/{id}/claim', { path: { id } });
}

/** Not retried here, because the upload queue does that. */
export function saveCorrectionDraft(apiClient: ApiClient, id: string, body: CorrectionDraft): Promise<void> {
  return apiClient.put('/answer-sheets/{id}/draft', { path: { id }, body, isRetryEnabled: false });
}

export function saveSheetMarks(
  apiClient: ApiClient,
  id: string,
  body: RequestBody<'saveSheetMarks'>,
): Promise<SheetSummary> {
  return apiClient.post('/answer-sheets/{id}/marks', { path: { id }, body });
}

export function getSheetResult(apiClient: ApiClient, id: string): Promise<SheetResult> {
  return apiClient.get('/answer-sheets/{id}/result', { path: { id } });
}
