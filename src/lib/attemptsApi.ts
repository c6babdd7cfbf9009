import type { ApiClient } from './apiClient';
import type { RequestBody, ResponseBody, Schemas } from './apiTypes';

export type Attempt = Schemas['Attempt'];
export type AttemptQuestion = Schemas['AttemptQuestion'];
export type AttemptStatus = Schemas['AttemptStatus'];
export type CandidateExam = Schemas['CandidateExam'];
export type ResultSummary = Schemas['ResultSummary'];

export function listMyExams(
  apiClient: ApiClient,
  cursor: string | undefined,
  signal?: AbortSignal,
): Promise<ResponseBody<'listMyExams'>> {
  return apiClient.get('/my/exams', { query: { cursor }, signal });
}

export function getMyExam(
  apiClient: ApiClient,
  id: string,
  signal?: AbortSignal,
): Promise<ResponseBody<'getMyExam'>> {
  return apiClient.get('/my/exams/{id}', { path: { id }, signal });
}

export async function getLatestResult(
  apiClient: ApiClient,
  signal?: AbortSignal,
): Promise<ResultSummary | null> {
  const { items } = await apiClient.get('/my/results', { query: { limit: 1 }, signal });
  return items[0] ?? null;
}

export function startAttempt(apiClient: ApiClient, body: RequestBody<'startAttempt'>): Promise<Attempt> {
  return apiClient.post('/attempts', { body });
}

export function getAttempt(apiClient: ApiClient, id: string): Promise<Attempt> {
  return apiClient.get('/attempts/{id}', { path: { id } });
}

export function getAttemptStatus(apiClient: ApiClient, id: string): Promise<AttemptStatus> {
  return apiClient.get('/attempts/{id}/status', { path: { id }, isRetryEnabled: false });
}

export function saveAttemptChanges(
  apiClient: ApiClient,
  id: string,
  body: RequestBody<'saveAttemptChanges'>,
): Promise<AttemptStatus> {
  return apiClient.post('/attempts/{id}/changes', { path: { id }, body, isRetryEnabled: false });
}

export function submitAttempt(
  apiClient: ApiClient,
  id: string,
  body: RequestBody<'submitAttempt'>,
): Promise<AttemptStatus> {
  return apiClient.post('/attempts/{id}/submit', { path: { id }, body, isRetryEnabled: false });
}

export function pauseAttempt(
  apiClient: ApiClient,
  id: string,
  body: RequestBody<'pauseAttempt'>,
): Promise<AttemptStatus> {
  return apiClient.post('/attempts/{id}/pause', { path: { id }, body });
}

// Not retried: the questions are visible while this request is pending.
export function resumeAttempt(
  apiClient: ApiClient,
  id: string,
  body: RequestBody<'resumeAttempt'>,
): Promise<AttemptStatus> {
  return apiClient.post('/attempts/{id}/resume', { path: { id }, body, isRetryEnabled: false });
}
