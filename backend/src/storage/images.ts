import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';
import { ApiError } from '../errors.js';

export type NormalizedImage = { data: Buffer; extension: 'jpg' | 'png'; width: number; height: number };

export type ImageOptions = {
  /** The longer side is scaled down to this many pixels. */
  maxDimension: number;
  /** Without it, a JPEG stays a JPEG and everything else becomes a PNG. */
  extension?: 'jpg' | 'png';
  /** JPEG and PNG unless stated. */
  acceptedTypes?: readonly string[];
};

const MAX_PIXEL_COUNT = 110_000_000;

// Each upload is read once, so libvips' operation cache would only hold memory.
sharp.cache(false);

/** Detects the type from the content, applies the EXIF orientation and re-encodes without metadata. */
export async function normalizeImage(input: Buffer, options: ImageOptions): Promise<NormalizedImage> {
  const { maxDimension, acceptedTypes = ['image/jpeg', 'image/png'] } = options;
  const mimeType = (await fileTypeFromBuffer(input))?.mime ?? 'unknown';
  if (!acceptedTypes.includes(mimeType)) {
    throw new ApiError(
      400,
      'unsupported_file_type',
      `file content is ${mimeType}, expected ${acceptedTypes.join(' or ')}`,
    );
  }

  const extension = options.extension ?? (mimeType === 'image/jpeg' ? 'jpg' : 'png');
  const resized = sharp(input, {
    limitInputPixels: MAX_PIXEL_COUNT,
    autoOrient: true,
    failOn: 'error',
  }).resize({
    width: maxDimension,
    height: maxDimension,
    fit: 'inside',
    withoutEnlargement: true,
  });
  const encoded =
    extension === 'jpg' ? resized.flatten({ background: '#ffffff' }).jpeg({ quality: 82 }) : resized.png();

  try {
    const { data, info } = await encoded.toBuffer({ resolveWithObject: true });
    return { data, extension, width: info.width, height: info.height };
  } catch (error) {
    const { message } = error as Error;
    if (message.includes('pixel limit')) {
      throw new ApiError(413, 'image_too_large', `image exceeds the limit of ${MAX_PIXEL_COUNT} pixels`);
    }
    throw new ApiError(400, 'unreadable_image', `${mimeType} image cannot be decoded: ${message}`);
  }
}
