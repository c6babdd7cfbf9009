import type { ApiClient } from './apiClient';
import type { Me } from './apiTypes';

type Session = { token: string };

export function logIn(apiClient: ApiClient, body: { email: string; password: string }): Promise<Session> {
  return apiClient.post('/auth/login', { body });
}

export function requestSignInCode(apiClient: ApiClient, email: string): Promise<void> {
  return apiClient.post('/auth/code/request', { body: { email } });
}

export function verifySignInCode(apiClient: ApiClient, body: { email: string; code: string }): Promise<Session> {
  return apiClient.post('/auth/code/verify', { body });
}

export function logOut(apiClient: ApiClient): Promise<void> {
  return apiClient.post('/auth/logout', { isRetryEnabled: false });
}

export function getMe(apiClient: ApiClient): Promise<Me> {
  return apiClient.get('/me');
}
