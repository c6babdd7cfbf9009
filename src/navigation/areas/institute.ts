import type { AreaScreens } from '../screenDefinitions';

export const instituteArea: AreaScreens = {
  stackScreens: [],
};
