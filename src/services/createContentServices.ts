import type { CoreServices } from './createCoreServices';

export type ContentServices = object;

export function createContentServices(_core: CoreServices): ContentServices {
  return {};
}
