import type { Role } from '../../lib/apiTypes';

export type InstituteParamList = {
  Members: { role?: Role } | undefined;
  MemberInvite: undefined;
  MemberDetail: { memberId: string };
  Groups: undefined;
  GroupDetail: { groupId: string };
  RosterImport: undefined;
  InstituteSettings: undefined;
};
