import type { ApiClient } from './apiClient';
import type { Member, Page, QueryParameters, RequestBody, Schemas } from './apiTypes';

export type MemberFilter = Omit<QueryParameters<'listMembers'>, 'cursor' | 'limit'>;

export function listMembers(
  apiClient: ApiClient,
  query: QueryParameters<'listMembers'>,
  signal?: AbortSignal,
): Promise<Page<Member>> {
  return apiClient.get('/members', { query, signal });
}

export async function listCandidateIds(
  apiClient: ApiClient,
  query: QueryParameters<'listCandidateIds'>,
): Promise<string[]> {
  const { ids } = await apiClient.get('/candidate-ids', { query });
  return ids;
}

export function countMembers(apiClient: ApiClient): Promise<Schemas['MemberCounts']> {
  return apiClient.get('/member-counts');
}

export function getMember(apiClient: ApiClient, id: string): Promise<Member> {
  return apiClient.get('/members/{id}', { path: { id } });
}

export function inviteMember(apiClient: ApiClient, body: RequestBody<'inviteMember'>): Promise<Member> {
  return apiClient.post('/members', { body });
}

export function updateMember(
  apiClient: ApiClient,
  id: string,
  body: RequestBody<'updateMember'>,
): Promise<Member> {
  return apiClient.patch('/members/{id}', { path: { id }, body });
}

export function removeMember(apiClient: ApiClient, id: string): Promise<Member> {
  return apiClient.delete('/members/{id}', { path: { id } });
}

export function restoreMember(apiClient: ApiClient, id: string): Promise<Member> {
  return apiClient.post('/members/{id}/restore', { path: { id } });
}
