import type { ApiClient } from './apiClient';
import type { Page, RequestBody, Schemas } from './apiTypes';

export type Meeting = Schemas['Meeting'];
export type MeetingParticipant = Schemas['MeetingParticipant'];
export type RoomAccess = Schemas['RoomAccess'];

export async function getLiveMeeting(apiClient: ApiClient, signal: AbortSignal): Promise<Meeting | null> {
  const { meeting } = await apiClient.get('/meetings/live', { signal });
  return meeting;
}

export function startMeeting(apiClient: ApiClient, body: RequestBody<'startMeeting'>): Promise<Meeting> {
  return apiClient.post('/meetings', { body });
}

export function endMeeting(apiClient: ApiClient, id: string): Promise<void> {
  return apiClient.post('/meetings/{id}/end', { path: { id } });
}

export function joinMeeting(apiClient: ApiClient, id: string): Promise<RoomAccess> {
  return apiClient.post('/meetings/{id}/join', { path: { id } });
}

export function listMeetingParticipants(
  apiClient: ApiClient,
  id: string,
  cursor: string | undefined,
): Promise<Page<MeetingParticipant>> {
  return apiClient.get('/meetings/{id}/participants', { path: { id }, query: { cursor } });
}
