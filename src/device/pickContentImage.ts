import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { LocalFile } from './types';

const MAX_DIMENSION = 1600;
const JPEG_QUALITY = 0.85;

/** Returns a PNG or JPEG that is small enough to upload, or null when the user cancels. */
export async function pickContentImage(): Promise<LocalFile | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  const asset = assets?.[0];
  if (!asset) return null;

  const context = ImageManipulator.manipulate(asset.uri);
  if (Math.max(asset.width, asset.height) > MAX_DIMENSION) {
    context.resize(asset.width > asset.height ? { width: MAX_DIMENSION } : { height: MAX_DIMENSION });
  }
  // A PNG is usually a diagram, whose lines and transparency JPEG would damage. HEIC becomes JPEG.
  const format = asset.mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format, compress: JPEG_QUALITY });
  return { uri, name: `image.${format}`, type: `image/${format}` };
}
