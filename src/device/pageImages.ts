import { SaveFormat, type SaveOptions } from 'expo-image-manipulator';

import { processScaledImage } from './scaledImages';
import type { FileCache, LocalFile } from './types';

export type PageImageFile = LocalFile & { width: number; height: number };

/** About 200 dots per inch on A4, at which handwriting stays legible when zoomed. */
const MAX_PAGE_DIMENSION = 2400;
const MAX_PAGE_BYTES = 5 * 1024 * 1024;
const JPEG_ENCODINGS = [0.85, 0.6, 0.35].map((compress) => ({ format: SaveFormat.JPEG, compress }));

/** JPEG would turn a transparent background black, so a PNG stays one when it is small enough. */
function listEncodings(type: string): SaveOptions[] {
  return type === 'image/png' ? [{ format: SaveFormat.PNG }, ...JPEG_ENCODINGS] : JPEG_ENCODINGS;
}

/** Saves the image upright, scaled and under 5 MB. */
export function convertPageImage(
  files: Pick<FileCache, 'getSize'>,
  source: Pick<LocalFile, 'uri' | 'type'>,
  quarterTurns = 0,
): Promise<PageImageFile> {
  return processScaledImage(source.uri, { maxDimension: MAX_PAGE_DIMENSION, quarterTurns }, async (image) => {
    for (const encoding of listEncodings(source.type)) {
      const { uri, width, height } = await image.saveAsync(encoding);
      if ((await files.getSize(uri)) <= MAX_PAGE_BYTES) {
        return { uri, width, height, name: `page.${encoding.format}`, type: `image/${encoding.format}` };
      }
    }
    throw new Error(`image ${source.uri} exceeds ${MAX_PAGE_BYTES} bytes at the lowest quality`);
  });
}
