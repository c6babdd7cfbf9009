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

const roles = ['admin'] as const;

export const instituteArea: AreaScreens = {
  tabScreens: { AdminHome: AdminHomeScreen },
  stackScreens: [
    defineStackScreen({ name: 'GroupDetail', component: GroupDetailScreen, roles }),
    defineStackScreen({ name: 'Groups', component: GroupsScreen, roles }),
    defineStackScreen({ name: 'InstituteSettings', component: InstituteSettingsScreen, roles }),
    defineStackScreen({ name: 'MemberDetail', component: MemberDetailScreen, roles }),
    defineStackScreen({ name: 'MemberEdit', component: MemberEditScreen, roles }),
    defineStackScreen({ name: 'MemberInvite', component: MemberInviteScreen, roles }),
    defineStackScreen({ name: 'Members', component: MembersScreen, roles }),
    defineStackScreen({ name: 'RosterImport', component: RosterImportScreen, roles }),
  ],
};
