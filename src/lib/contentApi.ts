import type { LocalFile } from '../device/types';
import type { ApiClient } from './apiClient';
import type { Schemas } from './apiTypes';
import type { ContentImage } from './richText/contentAssets';

export type ContentPreview = Schemas['ContentPreview'];

export function previewContent(
  apiClient: ApiClient,
  texts: string[],
  signal: AbortSignal,
): Promise<ContentPreview> {
  return apiClient.post('/content-previews', { body: { texts }, signal });
}

export function uploadContentImage(
  apiClient: ApiClient,
  file: LocalFile,
  onProgress: (fraction: number) => void,
): Promise<ContentImage> {
  return apiClient.upload('post', '/content-images', { files: { file: [file] }, onProgress });
}
