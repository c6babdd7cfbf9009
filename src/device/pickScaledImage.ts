import { SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { processScaledImage } from './scaledImages';
import type { LocalFile } from './types';

const JPEG_QUALITY = 0.85;

/**
 * Opens the photo picker and resolves to the chosen picture with no side over `maxDimension`, or to null
 * if cancelled. A PNG stays a PNG. Anything else becomes a JPEG, because iOS writes a wide-colour photo
 * as a PNG of 16 bits per channel, which is several times larger.
 */
export async function pickScaledImage(maxDimension: number): Promise<LocalFile | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  const asset = assets?.[0];
  if (!asset) return null;

  const format = asset.mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const { uri } = await processScaledImage(asset.uri, { maxDimension }, (image) =>
    image.saveAsync({ format, compress: JPEG_QUALITY }),
  );
  return { uri, name: `image.${format}`, type: `image/${format}` };
}
