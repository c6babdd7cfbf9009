import { readFileSync } from 'node:fs';
import path from 'node:path';

import { formatImageReference } from '../../src/lib/contentTokens';
import { type Account, createUploadFile } from './accounts';

/** Uploads a PNG from assets/ and returns the Markdown that displays it. */
export async function uploadImage({ api }: Account, fileName: string, altText: string): Promise<string> {
  const content = readFileSync(path.join(__dirname, '../../assets', fileName));
  const image = await api.upload('post', '/content-images', {
    files: { file: [createUploadFile(fileName, 'image/png', content)] },
  });
  return formatImageReference(image.id, altText);
}
