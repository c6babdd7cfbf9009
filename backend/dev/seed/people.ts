import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { hashPassword } from '../../src/modules/accounts/passwordHashing.js';
import type { Role } from '../../src/modules/members/roles.js';
import { requireBody } from '../apiClient.js';
import type { LocalServer } from '../localServer.js';
import { createMember, insertInstitute, type MemberClient } from '../memberClients.js';
import type { SeedPeople } from './seedContext.js';

export const TEST_LOGINS: Record<Role, string> = {
  admin: 'admin@northfield.example',
  author: 'author@northfield.example',
  examiner: 'examiner@northfield.example',
  candidate: 'candidate@northfield.example',
};
const TEST_PASSWORD = 'markwell-demo';

const CLASSMATE_NAMES = [
  'Tomas Lind',
  'Mei Tanaka',
  'Omar Haddad',
  'Sofía Herrera',
  'Kwame Mensah',
  'Ingrid Solberg',
  'Luca Bianchi',
  'Priya Nair',
  'Noah Fischer',
  'Amara Okafor',
  'Chloé Martin',
  'Yusuf Demir',
  'Hana Novák',
  'Ethan Brooks',
  'Zara Qureshi',
  'Mateus Carvalho',
  'Ji-woo Park',
  'Elena Petrova',
  'Samuel Adeyemi',
];

const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256">
  <rect width="256" height="256" fill="#0F766E"/>
  <path d="M88 180V76l80 104V76" fill="none" stroke="#fff" stroke-width="26" stroke-linecap="round" stroke-linejoin="round"/>
</svg>`;

export function describeTestLogins(): string {
  const lines = Object.entries(TEST_LOGINS).map(([role, email]) => `  ${role.padEnd(10)} ${email}`);
  return [`Test logins (password ${TEST_PASSWORD}):`, ...lines].join('\n');
}

async function createGroup(admin: MemberClient, name: string, groupMembers: MemberClient[]): Promise<string> {
  const id = randomUUID();
  await requireBody(admin.put(`/groups/${id}`, { name }));
  await requireBody(
    admin.patch(`/groups/${id}/members`, { addedMemberIds: groupMembers.map((member) => member.id) }),
  );
  return id;
}

export async function seedPeople(server: LocalServer): Promise<SeedPeople> {
  const instituteId = await insertInstitute(server, 'Northfield Academy');
  const passwordHash = await hashPassword(TEST_PASSWORD);
  const createLogin = (role: Role, displayName: string, rollNumber?: string): Promise<MemberClient> =>
    createMember(server, instituteId, role, {
      email: TEST_LOGINS[role],
      displayName,
      rollNumber,
      passwordHash,
    });

  const admin = await createLogin('admin', 'Helen Carter');
  const author = await createLogin('author', 'Daniel Osei');
  const examiner = await createLogin('examiner', 'Marta Kowalski');
  const candidate = await createLogin('candidate', 'Asha Rao', '1101');
  const classmates = await Promise.all(
    CLASSMATE_NAMES.map((displayName, index) => {
      const rollNumber = String(1102 + index);
      return createMember(server, instituteId, 'candidate', {
        email: `s${rollNumber}@northfield.example`,
        displayName,
        rollNumber,
      });
    }),
  );
  const candidates = [candidate, ...classmates];

  const logo = await sharp(Buffer.from(LOGO_SVG)).png().toBuffer();
  await requireBody(admin.put('/institute/logo').attach('file', logo, 'logo.png'));
  await requireBody(
    admin.post('/members', {
      email: 'r.alvarez@northfield.example',
      role: 'author',
      displayName: 'Rosa Álvarez',
    }),
  );
  await createGroup(admin, 'Science olympiad', candidates.slice(0, 6));

  return {
    admin,
    author,
    examiner,
    candidate,
    candidates,
    groupId: await createGroup(admin, 'Year 11 Science', candidates),
  };
}
