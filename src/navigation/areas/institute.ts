import { ADMIN_ROLES } from '../../lib/roles';
import { AdminHomeScreen } from '../../screens/institute/AdminHomeScreen';
import { GroupDetailScreen } from '../../screens/institute/GroupDetailScreen';
import { GroupsScreen } from '../../screens/institute/GroupsScreen';
import { InstituteSettingsScreen } from '../../screens/institute/InstituteSettingsScreen';
import { MemberDetailScreen } from '../../screens/institute/MemberDetailScreen';
import { MemberEditScreen } from '../../screens/institute/MemberEditScreen';
import { MemberInviteScreen } from '../../screens/institute/MemberInviteScreen';
import { MembersScreen } from '../../screens/institute/MembersScreen';
import { RosterImportScreen } from '../../screens/institute/RosterImportScreen';
import { defineStackScreen, type AreaScreens } from '../screenDefinitions';

export const instituteArea: AreaScreens = {
  tabScreens: { AdminHome: AdminHomeScreen },
  stackScreens: [
    defineStackScreen({ name: 'GroupDetail', component: GroupDetailScreen, roles: ADMIN_ROLES }),
    defineStackScreen({ name: 'Groups', component: GroupsScreen, roles: ADMIN_ROLES }),
    defineStackScreen({ name: 'InstituteSettings', component: InstituteSettingsScreen, roles: ADMIN_ROLES }),
    defineStackScreen({ name: 'MemberDetail', component: MemberDetailScreen, roles: ADMIN_ROLES }),
    defineStackScreen({ name: 'MemberEdit', component: MemberEditScreen, roles: ADMIN_ROLES }),
    defineStackScreen({ name: 'MemberInvite', component: MemberInviteScreen, roles: ADMIN_ROLES }),
    defineStackScreen({ name: 'Members', component: MembersScreen, roles: ADMIN_ROLES }),
    defineStackScreen({ name: 'RosterImport', component: RosterImportScreen, roles: ADMIN_ROLES }),
  ],
};
