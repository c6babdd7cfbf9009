import type { CoreServices } from './createCoreServices';

export type PaperServices = object;

export function createPaperServices(_core: CoreServices): PaperServices {
  return {};
}
