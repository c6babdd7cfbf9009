import type { AreaScreens } from '../screenDefinitions';

export const importsArea: AreaScreens = {
  stackScreens: [],
};
