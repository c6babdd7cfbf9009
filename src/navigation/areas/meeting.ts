import type { AreaScreens } from '../screenDefinitions';

export const meetingArea: AreaScreens = {
  stackScreens: [],
};
