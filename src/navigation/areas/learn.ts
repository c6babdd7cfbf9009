import type { AreaScreens } from '../screenDefinitions';

export const learnArea: AreaScreens = {
  stackScreens: [],
};
