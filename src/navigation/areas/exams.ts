import type { AreaScreens } from '../screenDefinitions';

export const examsArea: AreaScreens = {
  stackScreens: [],
};
