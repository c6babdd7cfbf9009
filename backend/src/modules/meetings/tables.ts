import { sql } from 'drizzle-orm';
import { foreignKey, index, pgTable, primaryKey, text, unique, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instantColumn } from '../../db/columns.js';
import { referenceMember } from '../members/tables.js';

export const meetings = pgTable(
  'meetings',
  {
    id: uuid().primaryKey(),
    instituteId: uuid().notNull(),
    roomName: text().notNull(),
    title: text(),
    meetingUrl: text(),
    startedBy: uuid().notNull(),
    startedAt: instantColumn().notNull(),
    /** Null while the meeting is live. */
    endedAt: instantColumn(),
  },
  (table) => [
    unique('meetings_institute_id_id_unique').on(table.instituteId, table.id),
    uniqueIndex('meetings_live_unique')
      .on(table.instituteId)
      .where(sql`ended_at IS NULL`),
    referenceMember('meetings_started_by_fk', table.instituteId, table.startedBy),
  ],
);

export const meetingParticipants = pgTable(
  'meeting_participants',
  {
    instituteId: uuid().notNull(),
    meetingId: uuid().notNull(),
    memberId: uuid().notNull(),
    joinedAt: instantColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.meetingId, table.memberId] }),
    index('meeting_participants_order_index').on(table.meetingId, table.joinedAt, table.memberId),
    foreignKey({
      name: 'meeting_participants_meeting_fk',
      columns: [table.instituteId, table.meetingId],
      foreignColumns: [meetings.instituteId, meetings.id],
    }),
    referenceMember('meeting_participants_member_fk', table.instituteId, table.memberId),
  ],
);
