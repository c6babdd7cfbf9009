import type { Institute, Member, Page } from '../../../src/lib/apiTypes';
import type { Group } from '../../../src/lib/groupsApi';
import type { RosterImport, RosterRow } from '../../../src/lib/rosterApi';

export function buildPage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}

export function buildInstitute(overrides: Partial<Institute> = {}): Institute {
  return {
    id: 'institute',
    name: 'Northfield Academy',
    logoUrl: null,
    proctoringRetentionDays: 90,
    createdAt: '2026-09-01T08:00:00.000Z',
    ...overrides,
  };
}

export function buildMember(overrides: Partial<Member> = {}): Member {
  return {
    id: 'member',
    instituteId: 'institute',
    email: 'tomas@northfield.example',
    role: 'candidate',
    displayName: 'Tomas Lind',
    rollNumber: null,
    status: 'active',
    ...overrides,
  };
}

export function buildGroup(overrides: Partial<Group> = {}): Group {
  return { id: 'group', name: 'Year 11', memberCount: 0, ...overrides };
}

export function buildRosterImport(overrides: Partial<RosterImport> = {}): RosterImport {
  return {
    id: 'roster-import',
    newCount: 1,
    existingCount: 0,
    errorCount: 0,
    newGroupCount: 0,
    newGroupNames: [],
    ignoredColumns: [],
    ...overrides,
  };
}

export function buildRosterRow(overrides: Partial<RosterRow> = {}): RosterRow {
  return {
    id: 1,
    line: 2,
    status: 'new',
    email: 'mei@northfield.example',
    displayName: 'Mei Tanaka',
    rollNumber: null,
    role: 'candidate',
    groupNames: [],
    errorCode: null,
    ...overrides,
  };
}
