import type { ApiClient } from './apiClient';
import type { Me, RequestBody } from './apiTypes';

type Session = { token: string };

export function logIn(apiClient: ApiClient, body: RequestBody<'signInWithPassword'>): Promise<Session> {
  return apiClient.post('/auth/login', { body });
}

/** Not retried, because each request replaces the previous code. */
export function requestSignInCode(apiClient: ApiClient, email: string): Promise<void> {
  return apiClient.post('/auth/code/request', { body: { email }, isRetryEnabled: false });
}

/** Not retried, because a code works once. */
export function verifySignInCode(
  apiClient: ApiClient,
  body: RequestBody<'signInWithCode'>,
): Promise<Session> {
  return apiClient.post('/auth/code/verify', { body, isRetryEnabled: false });
}

export function logOut(apiClient: ApiClient): Promise<void> {
  return apiClient.post('/auth/logout', { isRetryEnabled: false });
}

export function getCurrentAccount(apiClient: ApiClient): Promise<Me> {
  return apiClient.get('/me');
}

export function renameSelf(apiClient: ApiClient, displayName: string): Promise<Me> {
  return apiClient.patch('/me', { body: { displayName } });
}

export function changePassword(apiClient: ApiClient, body: RequestBody<'changePassword'>): Promise<void> {
  return apiClient.put('/me/password', { body });
}

export function deleteAccount(apiClient: ApiClient): Promise<void> {
  return apiClient.delete('/me');
}

export function selectMembership(apiClient: ApiClient, memberId: string): Promise<Session> {
  return apiClient.post('/me/memberships/{id}/select', { path: { id: memberId } });
}

export function declineInvite(apiClient: ApiClient, memberId: string): Promise<void> {
  return apiClient.post('/me/memberships/{id}/decline', { path: { id: memberId } });
}
