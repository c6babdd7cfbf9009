import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { LocalFile } from './types';

/** 480 × 480 pixels of 4 bytes stay under the server's 1 MB limit even when they do not compress. */
const MAX_LOGO_SIDE = 480;

/** Opens the photo picker and resolves to the chosen picture as a scaled PNG, or to null if cancelled. */
export async function pickLogo(): Promise<LocalFile | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  if (!assets?.[0]) return null;

  // The picker's dimensions can be 0 on Android, so they are read from the decoded image.
  let image = await ImageManipulator.manipulate(assets[0].uri).renderAsync();
  if (Math.max(image.width, image.height) > MAX_LOGO_SIDE) {
    const size = image.width >= image.height ? { width: MAX_LOGO_SIDE } : { height: MAX_LOGO_SIDE };
    image = await ImageManipulator.manipulate(assets[0].uri).resize(size).renderAsync();
  }
  const { uri } = await image.saveAsync({ format: SaveFormat.PNG });
  return { uri, name: 'logo.png', type: 'image/png' };
}
