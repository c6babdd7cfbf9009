import type { AreaScreens } from '../screenDefinitions';

export const monitorArea: AreaScreens = {
  stackScreens: [],
};
