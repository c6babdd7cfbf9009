import { ImageManipulator, SaveFormat, type SaveOptions } from 'expo-image-manipulator';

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

/** Decodes any image that the phone can read, HEIC included, and saves it upright, scaled and under 5 MB. */
export async function convertPageImage(
  files: Pick<FileCache, 'getSize'>,
  source: Pick<LocalFile, 'uri' | 'type'>,
  quarterTurns = 0,
): Promise<PageImageFile> {
  const context = ImageManipulator.manipulate(source.uri);
  if (quarterTurns > 0) context.rotate(quarterTurns * 90);
  // A picker's dimensions can be missing or ignore the EXIF orientation, so the decoded image's are used.
  let image = await context.renderAsync();

  try {
    if (Math.max(image.width, image.height) > MAX_PAGE_DIMENSION) {
      context.resize(
        image.width > image.height ? { width: MAX_PAGE_DIMENSION } : { height: MAX_PAGE_DIMENSION },
      );
      image.release();
      image = await context.renderAsync();
    }
    for (const encoding of listEncodings(source.type)) {
      const { uri, width, height } = await image.saveAsync(encoding);
      if ((await files.getSize(uri)) <= MAX_PAGE_BYTES) {
        return { uri, width, height, name: `page.${encoding.format}`, type: `image/${encoding.format}` };
      }
    }
    throw new Error(`image ${source.uri} exceeds ${MAX_PAGE_BYTES} bytes at the lowest quality`);
  } finally {
    // A decoded photo takes 48 MB or more, and garbage collection would free it too late for 20 pages.
    image.release();
    context.release();
  }
}
