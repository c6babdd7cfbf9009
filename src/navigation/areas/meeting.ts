import { ALL_ROLES } from '../../lib/roles';
import { MeetingRoomScreen } from '../../screens/meeting/MeetingRoomScreen';
import { defineStackScreen, type AreaScreens } from '../screenDefinitions';

export const meetingArea: AreaScreens = {
  stackScreens: [defineStackScreen({ name: 'MeetingRoom', component: MeetingRoomScreen, roles: ALL_ROLES })],
};
