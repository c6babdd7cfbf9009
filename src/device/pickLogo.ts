import { pickScaledImage } from './pickScaledImage';
import type { LocalFile } from './types';

/** 480 × 480 pixels of 4 bytes stay under the server's 1 MB limit even when they do not compress. */
const MAX_LOGO_SIDE = 480;

/** Opens the photo picker and resolves to the chosen picture as a scaled PNG or JPEG, or to null if cancelled. */
export function pickLogo(): Promise<LocalFile | null> {
  return pickScaledImage(MAX_LOGO_SIDE);
}
