import type { AreaScreens } from '../screenDefinitions';

export const playerArea: AreaScreens = {
  stackScreens: [],
};
