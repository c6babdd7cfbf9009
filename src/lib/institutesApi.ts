import type { LocalFile } from '../device/types';
import type { ApiClient } from './apiClient';
import type { Institute, RequestBody } from './apiTypes';

export function createInstitute(
  apiClient: ApiClient,
  body: RequestBody<'createInstitute'>,
): Promise<Institute> {
  return apiClient.post('/institutes', { body });
}

export function uploadLogo(apiClient: ApiClient, logo: LocalFile): Promise<Institute> {
  return apiClient.upload('put', '/institute/logo', { files: { file: [logo] } });
}

export function removeLogo(apiClient: ApiClient): Promise<Institute> {
  return apiClient.delete('/institute/logo');
}

export function updateInstitute(
  apiClient: ApiClient,
  body: RequestBody<'updateInstitute'>,
): Promise<Institute> {
  return apiClient.patch('/institute', { body });
}
