import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import type { FileCache } from './types';

/** About 150 dots per inch on A4. */
const MAX_PRINTED_DIMENSION = 1500;
const PRINTED_JPEG_QUALITY = 0.6;

type Transformation = { maxDimension: number; quarterTurns?: number };

/** Decodes any image that the phone can read, HEIC included, and passes it to `save` upright and scaled down. */
export async function processScaledImage<Result>(
  uri: string,
  { maxDimension, quarterTurns = 0 }: Transformation,
  save: (image: ImageRef) => Promise<Result>,
): Promise<Result> {
  const context = ImageManipulator.manipulate(uri);
  if (quarterTurns > 0) context.rotate(quarterTurns * 90);
  // A picker's dimensions can be missing or ignore the EXIF orientation, so the decoded image's are used.
  let image = await context.renderAsync();

  try {
    if (Math.max(image.width, image.height) > maxDimension) {
      context.resize(image.width > image.height ? { width: maxDimension } : { height: maxDimension });
      image.release();
      image = await context.renderAsync();
    }
    return await save(image);
  } finally {
    // A decoded photo takes 48 MB or more, and garbage collection would free it too late for 20 pages.
    image.release();
    context.release();
  }
}

/**
 * Resolves to a data URI of a page for printed HTML. Android's WebView loads that HTML as one data URL of
 * at most 20 MB, which 20 pages at their uploaded size would exceed.
 */
export async function encodePrintedPage(
  files: Pick<FileCache, 'readBase64' | 'removeTemporaryFile'>,
  uri: string,
): Promise<string> {
  const page = await processScaledImage(uri, { maxDimension: MAX_PRINTED_DIMENSION }, (image) =>
    image.saveAsync({ format: SaveFormat.JPEG, compress: PRINTED_JPEG_QUALITY }),
  );
  try {
    return `data:image/jpeg;base64,${await files.readBase64(page.uri)}`;
  } finally {
    await files.removeTemporaryFile(page.uri);
  }
}
