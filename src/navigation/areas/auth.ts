import { ALL_ROLES } from '../../lib/roles';
import { AccountScreen } from '../../screens/auth/AccountScreen';
import { ChangePasswordScreen } from '../../screens/auth/ChangePasswordScreen';
import { defineStackScreen, type AreaScreens } from '../screenDefinitions';

export const authArea: AreaScreens = {
  tabScreens: { Profile: AccountScreen },
  stackScreens: [
    defineStackScreen({ name: 'ChangePassword', component: ChangePasswordScreen, roles: ALL_ROLES }),
  ],
};
