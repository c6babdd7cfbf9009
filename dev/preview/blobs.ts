import type { MultipartContent } from '../../src/device/types';

export async function fetchBlob(url: string): Promise<Blob> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
  return response.blob();
}

export async function createBlobFormData({ fields, files }: MultipartContent): Promise<FormData> {
  const formData = new FormData();
  for (const [fieldName, value] of Object.entries(fields)) formData.append(fieldName, value);
  for (const [fieldName, fieldFiles] of Object.entries(files)) {
    for (const { uri, name, type } of fieldFiles) {
      formData.append(fieldName, new Blob([await fetchBlob(uri)], { type }), name);
    }
  }
  return formData;
}
