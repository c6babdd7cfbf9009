import { getDocumentAsync } from 'expo-document-picker';

import type { LocalFile } from './types';

/** Returns null when the user cancels. */
export async function pickImportFile(): Promise<{ file: LocalFile; sizeBytes: number } | null> {
  // Neither platform knows a media type for GIFT files, and providers disagree on the one for CSV.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) return null;
  const file = { uri: asset.uri, name: asset.name, type: asset.mimeType ?? 'application/octet-stream' };
  return { file, sizeBytes: asset.size ?? 0 };
}
