import type { Member, Role } from '../../lib/apiTypes';
import type { Group } from '../../lib/groupsApi';

export type InstituteParamList = {
  Members: { role?: Role } | undefined;
  MemberInvite: { role?: Role } | undefined;
  MemberDetail: { memberId: string };
  MemberEdit: { member: Member };
  Groups: undefined;
  GroupDetail: { groupId: string };
  RosterImport: { group?: Group } | undefined;
  InstituteSettings: undefined;
};
