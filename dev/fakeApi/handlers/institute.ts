import type { Institute, Member } from '../../../src/lib/apiTypes';
import type { Group } from '../../../src/lib/groupsApi';
import { buildMe } from '../rows/auth';
import {
  buildGroup,
  buildInstitute,
  buildMember,
  buildPage,
  buildRosterImport,
  buildRosterRow,
} from '../rows/institute';
import type { FakeHandlers, FakeSession } from '../types';

export function createInstituteHandlers(session: FakeSession): FakeHandlers {
  const members = new Map<string, Member>();
  const groups = new Map<string, Group>();

  function storeInstitute(changes: Partial<Institute>): Institute {
    const institute = buildInstitute({ ...session.me.institute, ...changes });
    session.me = { ...session.me, institute };
    return institute;
  }

  function storeMember(id: string, changes: Partial<Member> = {}): Member {
    const member = buildMember({ ...members.get(id), ...changes, id });
    members.set(id, member);
    return member;
  }

  function storeGroup(id: string, changes: Partial<Group> = {}): Group {
    const group = buildGroup({ ...groups.get(id), ...changes, id });
    groups.set(id, group);
    return group;
  }

  const countRole = (role: Member['role']) =>
    [...members.values()].filter((member) => member.role === role).length;

  return {
    createInstitute({ body: { id, name } }) {
      session.me = buildMe('admin');
      return storeInstitute({ id, name });
    },
    updateInstitute: ({ body }) => storeInstitute(body),
    uploadLogo: () => storeInstitute({ logoUrl: '/files/logo.png' }),
    removeLogo: () => storeInstitute({ logoUrl: null }),

    listMembers: () => buildPage([...members.values()]),
    countMembers: () => ({
      admin: countRole('admin'),
      author: countRole('author'),
      examiner: countRole('examiner'),
      candidate: countRole('candidate'),
    }),
    listCandidateIds: () => ({ ids: [...members.keys()] }),
    inviteMember: ({ body }) => storeMember(`member-${members.size}`, { ...body, status: 'invited' }),
    getMember: ({ path }) => storeMember(path.id),
    updateMember: ({ path, body }) => storeMember(path.id, body),
    removeMember: ({ path }) => storeMember(path.id, { status: 'removed' }),
    restoreMember: ({ path }) => storeMember(path.id, { status: 'active' }),

    listGroups: () => buildPage([...groups.values()]),
    getGroup: ({ path }) => storeGroup(path.id),
    saveGroup: ({ path, body }) => storeGroup(path.id, body),
    changeGroupMembers: ({ path }) => storeGroup(path.id),
    deleteGroup: ({ path }) => void groups.delete(path.id),

    createRosterImport: () => buildRosterImport(),
    listRosterImportRows: () => buildPage([buildRosterRow()]),
    commitRosterImport: () => ({ invitedCount: 1, existingCount: 0, errorCount: 0 }),
  };
}
