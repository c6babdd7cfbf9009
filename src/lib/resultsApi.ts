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

/** Without `memberId`, the signed-in candidate's own. */
export function listResults(
  apiClient: ApiClient,
  memberId: string | undefined,
  cursor: string | undefined,
  signal?: AbortSignal,
): Promise<ResponseBody<'listMyResults'>> {
  const options = { query: { cursor }, signal };
  return memberId
    ? apiClient.get('/members/{id}/results', { ...options, path: { id: memberId } })
    : apiClient.get('/my/results', options);
}

/** Without `memberId`, the signed-in candidate's own. */
export function getPerformance(
  apiClient: ApiClient,
  memberId: string | undefined,
  signal?: AbortSignal,
): Promise<Performance> {
  return memberId
    ? apiClient.get('/members/{id}/performance', { path: { id: memberId }, signal })
    : apiClient.get('/my/performance', { signal });
}

export function revealLearnCard(
  apiClient: ApiClient,
  path: { id: string; questionId: string },
  body: RequestBody<'revealLearnCard'>,
): Promise<LearnCard> {
  return apiClient.post('/attempts/{id}/questions/{questionId}/reveal', { path, body });
}
