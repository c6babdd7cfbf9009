import type { CoreServices } from './createCoreServices';

export type ProctorServices = object;

export function createProctorServices(_core: CoreServices): ProctorServices {
  return {};
}
