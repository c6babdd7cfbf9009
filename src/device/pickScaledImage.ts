import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { LocalFile } from './types';

const JPEG_QUALITY = 0.85;

/**
 * Opens the photo picker and resolves to the chosen picture with no side over `maxDimension`, or to
 * null if cancelled. Without `format`, a PNG stays a PNG and anything else, such as HEIC, becomes a JPEG.
 */
export async function pickScaledImage(maxDimension: number, format?: SaveFormat): Promise<LocalFile | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  const asset = assets?.[0];
  if (!asset) return null;

  // The picker's dimensions can be 0 on Android, so they are read from the decoded image.
  let image = await ImageManipulator.manipulate(asset.uri).renderAsync();
  if (Math.max(image.width, image.height) > maxDimension) {
    const size = image.width >= image.height ? { width: maxDimension } : { height: maxDimension };
    image = await ImageManipulator.manipulate(asset.uri).resize(size).renderAsync();
  }
  const savedFormat = format ?? (asset.mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG);
  const { uri } = await image.saveAsync({ format: savedFormat, compress: JPEG_QUALITY });
  return { uri, name: `image.${savedFormat}`, type: `image/${savedFormat}` };
}
