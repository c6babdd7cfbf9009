import type { ApiClient } from './apiClient';
import type { RequestBody, ResponseBody, Schemas } from './apiTypes';

export type ExamAnalysis = Schemas['ExamAnalysis'];
export type QuestionAnalysis = Schemas['QuestionAnalysis'];
export type RegradePreview = Schemas['RegradePreview'];
export type CorrectionRecord = Schemas['CorrectionRecord'];
export type RegradeChange = RequestBody<'applyRegrade'>['change'];

export function getExamAnalysis(
  apiClient: ApiClient,
  id: string,
  signal?: AbortSignal,
): Promise<ExamAnalysis> {
  return apiClient.get('/exams/{id}/analysis', { path: { id }, signal });
}

export function previewRegrade(
  apiClient: ApiClient,
  id: string,
  body: RequestBody<'previewRegrade'>,
): Promise<RegradePreview> {
  return apiClient.post('/exams/{id}/regrade-previews', { path: { id }, body });
}

export function applyRegrade(
  apiClient: ApiClient,
  id: string,
  body: RequestBody<'applyRegrade'>,
): Promise<CorrectionRecord> {
  return apiClient.post('/exams/{id}/regrades', { path: { id }, body });
}

export function overrideMark(
  apiClient: ApiClient,
  id: string,
  body: RequestBody<'overrideMark'>,
): Promise<CorrectionRecord> {
  return apiClient.post('/attempts/{id}/mark-overrides', { path: { id }, body });
}

export function listCorrections(
  apiClient: ApiClient,
  id: string,
  cursor: string | undefined,
  signal?: AbortSignal,
): Promise<ResponseBody<'listCorrections'>> {
  return apiClient.get('/exams/{id}/corrections', { path: { id }, query: { cursor }, signal });
}
