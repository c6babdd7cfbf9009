import type { AreaScreens } from '../screenDefinitions';

export const paperArea: AreaScreens = {
  stackScreens: [],
};
