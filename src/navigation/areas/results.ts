import type { AreaScreens } from '../screenDefinitions';

export const resultsArea: AreaScreens = {
  stackScreens: [],
};
