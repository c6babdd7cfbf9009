import { sql } from 'drizzle-orm';
import {
  foreignKey,
  index,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
  type ForeignKeyBuilder,
} from 'drizzle-orm/pg-core';
import { institutes } from '../institutes/tables.js';
import { referenceMember } from '../members/tables.js';

export const groups = pgTable(
  'groups',
  {
    id: uuid().primaryKey(),
    instituteId: uuid()
      .notNull()
      .references(() => institutes.id),
    name: text().notNull(),
  },
  (table) => [
    unique('groups_institute_id_id_unique').on(table.instituteId, table.id),
    uniqueIndex('groups_name_unique').on(table.instituteId, sql`lower(${table.name})`),
  ],
);

export function referenceGroup(
  name: string,
  instituteId: AnyPgColumn,
  groupId: AnyPgColumn,
): ForeignKeyBuilder {
  return foreignKey({
    name,
    columns: [instituteId, groupId],
    foreignColumns: [groups.instituteId, groups.id],
  });
}

export const groupMembers = pgTable(
  'group_members',
  { instituteId: uuid().notNull(), groupId: uuid().notNull(), memberId: uuid().notNull() },
  (table) => [
    primaryKey({ columns: [table.groupId, table.memberId] }),
    index().on(table.memberId),
    referenceGroup('group_members_group_fk', table.instituteId, table.groupId).onDelete('cascade'),
    referenceMember('group_members_member_fk', table.instituteId, table.memberId),
  ],
);
