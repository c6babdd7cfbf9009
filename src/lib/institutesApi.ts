import type { LocalFile } from '../device/types';
import type { ApiClient } from './apiClient';
import type { Institute } from './apiTypes';

export function createInstitute(apiClient: ApiClient, body: { id: string; name: string }): Promise<Institute> {
  return apiClient.post('/institutes', { body });
}

export function uploadLogo(apiClient: ApiClient, logo: LocalFile): Promise<Institute> {
  return apiClient.upload('put', '/institute/logo', { files: { logo: [logo] } });
}
