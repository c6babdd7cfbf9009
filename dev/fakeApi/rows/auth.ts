import type { Me, Role } from '../../../src/lib/apiTypes';
import { buildInstitute, buildMember } from './institute';

export const FAKE_TOKEN = 'fake-token';

/** The `/me` response of a member with `role`. `overrides` replace its top-level fields. */
export function buildMe(role: Role = 'candidate', overrides: Partial<Me> = {}): Me {
  const institute = buildInstitute();
  const member = buildMember({
    id: 'signed-in-member',
    role,
    displayName: 'Asha Rao',
    email: 'asha@northfield.example',
  });
  return {
    user: { id: 'signed-in-user', email: member.email, hasPassword: true, isCurrentPasswordRequired: true },
    member,
    canRename: role !== 'candidate',
    institute,
    memberships: [{ memberId: member.id, instituteName: institute.name, role, isInvite: false }],
    ...overrides,
  };
}
