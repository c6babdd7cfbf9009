import type { ApiClient } from './apiClient';
import type { Page, QueryParameters, RequestBody, Schemas } from './apiTypes';

export type Group = Schemas['Group'];

export function listGroups(
  apiClient: ApiClient,
  query: QueryParameters<'listGroups'>,
  signal?: AbortSignal,
): Promise<Page<Group>> {
  return apiClient.get('/groups', { query, signal });
}

export function getGroup(apiClient: ApiClient, id: string): Promise<Group> {
  return apiClient.get('/groups/{id}', { path: { id } });
}

export function saveGroup(apiClient: ApiClient, { id, name }: Pick<Group, 'id' | 'name'>): Promise<Group> {
  return apiClient.put('/groups/{id}', { path: { id }, body: { name } });
}

export function changeGroupMembers(
  apiClient: ApiClient,
  id: string,
  body: RequestBody<'changeGroupMembers'>,
): Promise<Group> {
  return apiClient.patch('/groups/{id}/members', { path: { id }, body });
}

export function deleteGroup(apiClient: ApiClient, id: string): Promise<void> {
  return apiClient.delete('/groups/{id}', { path: { id } });
}
