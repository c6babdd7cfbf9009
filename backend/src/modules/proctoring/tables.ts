import { sql } from 'drizzle-orm';
import {
  doublePrecision,
  foreignKey,
  index,
  integer,
  pgTable,
  text,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { instantColumn } from '../../db/columns.js';
import { attempts } from '../attempts/tables.js';

/** Personal data, which the retention job deletes. */
export const CAPTURE_KINDS = ['location', 'snapshot'] as const;
export const INCIDENT_KINDS = ['appExit', 'cameraRevoked', 'locationRevoked'] as const;
export const PROCTOR_EVENT_KINDS = [...CAPTURE_KINDS, ...INCIDENT_KINDS] as const;

// Not in terms of `kind`, so that the planner cannot choose the retention index for one attempt's captures.
export const isCapture = sql`(lat IS NOT NULL OR image_key IS NOT NULL)`;

function referenceAttempt(name: string, table: { instituteId: AnyPgColumn; attemptId: AnyPgColumn }) {
  return foreignKey({
    name,
    columns: [table.instituteId, table.attemptId],
    foreignColumns: [attempts.instituteId, attempts.id],
  });
}

export const proctorEvents = pgTable(
  'proctor_events',
  {
    id: uuid().primaryKey(),
    instituteId: uuid().notNull(),
    attemptId: uuid().notNull(),
    kind: text({ enum: PROCTOR_EVENT_KINDS }).notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    accuracyM: doublePrecision(),
    imageKey: text(),
    durationSec: integer(),
    /** The capture time that the device reports, limited to the span from the attempt's start to arrival. */
    at: instantColumn().notNull(),
    receivedAt: instantColumn().notNull(),
  },
  (table) => [
    index('proctor_events_attempt_index').on(table.attemptId, table.instituteId, table.kind, table.at),
    index('proctor_events_retention_index').on(table.instituteId, table.at).where(isCapture),
    referenceAttempt('proctor_events_attempt_fk', table),
  ],
);

/**
 * What the monitor ranks candidates by, kept by a trigger on `proctorEvents`. It is apart from the
 * attempt's row, so that an upload never holds a lock that saving an answer needs.
 */
export const proctorSummaries = pgTable(
  'proctor_summaries',
  {
    attemptId: uuid().primaryKey(),
    instituteId: uuid().notNull(),
    lastSnapshotAt: instantColumn(),
    lastLocationAt: instantColumn(),
    appExitCount: integer().notNull(),
    revocationCount: integer().notNull(),
  },
  (table) => [referenceAttempt('proctor_summaries_attempt_fk', table)],
);
