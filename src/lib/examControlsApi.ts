import type { ApiClient } from './apiClient';
import type { RequestBody, ResponseBody, Schemas } from './apiTypes';
import type { CandidateKey } from './monitorApi';

export type Accommodation = RequestBody<'saveAccommodation'>;
export type Announcement = Schemas['Announcement'];
export type LateChange = Schemas['LateChange'];
export type AttemptCount = ResponseBody<'addExamTime'>;

export function saveAccommodation(
  apiClient: ApiClient,
  { examId, memberId }: CandidateKey,
  body: Accommodation,
): Promise<void> {
  return apiClient.put('/exams/{id}/accommodations/{memberId}', { path: { id: examId, memberId }, body });
}

export function addExamTime(
  apiClient: ApiClient,
  examId: string,
  body: RequestBody<'addExamTime'>,
): Promise<AttemptCount> {
  return apiClient.post('/exams/{id}/time-grants', { path: { id: examId }, body });
}

export async function grantAttempt(
  apiClient: ApiClient,
  examId: string,
  body: RequestBody<'grantAttempt'>,
): Promise<void> {
  await apiClient.post('/exams/{id}/attempt-grants', { path: { id: examId }, body });
}

export function endAttempt(apiClient: ApiClient, attemptId: string): Promise<void> {
  return apiClient.post('/attempts/{id}/end', { path: { id: attemptId } });
}

export async function listLateChanges(apiClient: ApiClient, attemptId: string): Promise<LateChange[]> {
  const { items } = await apiClient.get('/attempts/{id}/late-changes', { path: { id: attemptId } });
  return items;
}

export function acceptLateChanges(
  apiClient: ApiClient,
  examId: string,
  body: RequestBody<'acceptLateChanges'>,
): Promise<AttemptCount> {
  return apiClient.post('/exams/{id}/late-changes/accept', { path: { id: examId }, body });
}

export function createAnnouncement(
  apiClient: ApiClient,
  examId: string,
  body: RequestBody<'createAnnouncement'>,
): Promise<void> {
  return apiClient.post('/exams/{id}/announcements', { path: { id: examId }, body });
}

export async function listExamAnnouncements(apiClient: ApiClient, examId: string): Promise<Announcement[]> {
  const { items } = await apiClient.get('/exams/{id}/announcements', { path: { id: examId } });
  return items;
}

export async function listAttemptAnnouncements(
  apiClient: ApiClient,
  attemptId: string,
): Promise<Announcement[]> {
  const { items } = await apiClient.get('/attempts/{id}/announcements', {
    path: { id: attemptId },
    isRetryEnabled: false,
  });
  return items;
}
