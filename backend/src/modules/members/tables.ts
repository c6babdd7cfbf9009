import {
  foreignKey,
  index,
  pgTable,
  text,
  unique,
  uuid,
  type AnyPgColumn,
  type ForeignKeyBuilder,
} from 'drizzle-orm/pg-core';
import { instantColumn } from '../../db/columns.js';
import { users } from '../accounts/tables.js';
import { institutes } from '../institutes/tables.js';
import { ALL_ROLES } from './roles.js';

export const MEMBER_STATUSES = ['invited', 'active', 'removed'] as const;

export const members = pgTable(
  'members',
  {
    id: uuid().primaryKey().defaultRandom(),
    instituteId: uuid()
      .notNull()
      .references(() => institutes.id),
    /** Null until the invite becomes active, and after the account is deleted. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** Lower case. */
    email: text().notNull(),
    role: text({ enum: ALL_ROLES }).notNull(),
    displayName: text().notNull(),
    rollNumber: text(),
    status: text({ enum: MEMBER_STATUSES }).notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    unique('members_institute_id_id_unique').on(table.instituteId, table.id),
    unique('members_email_institute_id_unique').on(table.email, table.instituteId),
    index().on(table.instituteId, table.displayName, table.id),
    index().on(table.userId),
  ],
);

export function referenceMember(
  name: string,
  instituteId: AnyPgColumn,
  memberId: AnyPgColumn,
): ForeignKeyBuilder {
  return foreignKey({
    name,
    columns: [instituteId, memberId],
    foreignColumns: [members.instituteId, members.id],
  });
}
