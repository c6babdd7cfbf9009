import { ALL_ROLES } from '../../lib/roles';
import { ChangePasswordScreen } from '../../screens/auth/ChangePasswordScreen';
import { ProfileScreen } from '../../screens/auth/ProfileScreen';
import { defineStackScreen, type AreaScreens } from '../screenDefinitions';

export const authArea: AreaScreens = {
  tabScreens: { Profile: ProfileScreen },
  stackScreens: [
    defineStackScreen({ name: 'ChangePassword', component: ChangePasswordScreen, roles: ALL_ROLES }),
  ],
};
