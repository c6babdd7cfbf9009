import type { AreaScreens } from '../screenDefinitions';

export const lessonsArea: AreaScreens = {
  stackScreens: [],
};
