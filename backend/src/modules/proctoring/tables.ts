import { sql } from 'drizzle-orm';
import { doublePrecision, foreignKey, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instantColumn } from '../../db/columns.js';
import { attempts } from '../attempts/tables.js';

/** Personal data, which the retention job deletes. */
export const CAPTURE_KINDS = ['location', 'snapshot'] as const;
export const INCIDENT_KINDS = ['appExit', 'cameraRevoked', 'locationRevoked'] as const;
export const PROCTOR_EVENT_KINDS = [...CAPTURE_KINDS, ...INCIDENT_KINDS] as const;

// Literals instead of parameters, so that the planner can match the partial index.
export const isIncident = sql`kind NOT IN ('location', 'snapshot')`;

// Not in terms of `kind`, so that the planner cannot choose the retention index for one attempt's captures.
export const isCapture = sql`(lat IS NOT NULL OR image_key IS NOT NULL)`;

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
    // Includes the policy's column, so that the monitor's lookups need not read the table.
    index('proctor_events_attempt_index').on(table.attemptId, table.instituteId, table.kind, table.at),
    index('proctor_events_incident_index').on(table.attemptId).where(isIncident),
    index('proctor_events_retention_index').on(table.instituteId, table.at).where(isCapture),
    foreignKey({
      name: 'proctor_events_attempt_fk',
      columns: [table.instituteId, table.attemptId],
      foreignColumns: [attempts.instituteId, attempts.id],
    }),
  ],
);
