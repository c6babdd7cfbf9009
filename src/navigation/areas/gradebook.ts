import type { AreaScreens } from '../screenDefinitions';

export const gradebookArea: AreaScreens = {
  stackScreens: [],
};
