import type { ApiClient } from './apiClient';
import type { RequestBody, ResponseBody } from './apiTypes';

export type AttemptResult = ResponseBody<'getAttemptResult'>;
export type AttemptReview = ResponseBody<'getAttemptReview'>;
export type ReviewedQuestion = AttemptReview['questions'][number];
export type Outcome = ReviewedQuestion['outcome'];
export type Performance = ResponseBody<'getMyPerformance'>;
export type LearnCard = ResponseBody<'revealLearnCard'>;

export function getAttemptResult(
  apiClient: ApiClient,
  id: string,
  signal?: AbortSignal,
): Promise<AttemptResult> {
  return apiClient.get('/attempts/{id}/result', { path: { id }, signal });
}

export function getAttemptReview(
  apiClient: ApiClient,
  id: string,
  signal?: AbortSignal,
): Promise<AttemptReview> {
  return apiClient.get('/attempts/{id}/review', { path: { id }, signal });
}

export function listMyResults(
  apiClient: ApiClient,
  cursor: string | undefined,
  signal?: AbortSignal,
): Promise<ResponseBody<'listMyResults'>> {
  return apiClient.get('/my/results', { query: { cursor }, signal });
}

export function getMyPerformance(apiClient: ApiClient, signal?: AbortSignal): Promise<Performance> {
  return apiClient.get('/my/performance', { signal });
}

export function revealLearnCard(
  apiClient: ApiClient,
  path: { id: string; questionId: string },
  body: RequestBody<'revealLearnCard'>,
): Promise<LearnCard> {
  return apiClient.post('/attempts/{id}/questions/{questionId}/reveal', { path, body });
}
