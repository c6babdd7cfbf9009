import type { Member, Role } from '../../lib/apiTypes';

export type InstituteParamList = {
  Members: { role?: Role } | undefined;
  MemberInvite: { role?: Role } | undefined;
  MemberDetail: { memberId: string };
  MemberEdit: { member: Member };
  Groups: undefined;
  GroupDetail: { groupId: string };
  RosterImport: { groupId?: string } | undefined;
  InstituteSettings: undefined;
};
