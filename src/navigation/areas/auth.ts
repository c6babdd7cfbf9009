import type { AreaScreens } from '../screenDefinitions';

export const authArea: AreaScreens = {
  stackScreens: [],
};
