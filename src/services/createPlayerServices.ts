import type { CoreServices } from './createCoreServices';

export type PlayerServices = object;

export function createPlayerServices(_core: CoreServices): PlayerServices {
  return {};
}
