import type { AreaScreens } from '../screenDefinitions';

export const bankArea: AreaScreens = {
  stackScreens: [],
};
