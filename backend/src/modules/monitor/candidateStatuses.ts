import { sql, type SQL } from 'drizzle-orm';
import { isIncident } from '../proctoring/tables.js';
import { MONITOR_FLAGS, type CandidateFilter } from './schemas.js';

const NO_SIGNAL_AFTER_MS = 5 * 60_000;

type MonitorFlag = (typeof MONITOR_FLAGS)[number];

/** A row of `selectCandidateStatuses`, joined with its member. */
export type CandidateStatus = {
  id: string;
  display_name: string;
  roll_number: string | null;
  extra_time_min: number;
  is_proctoring_waived: boolean;
  flags: MonitorFlag[];
  sort_rank: number;
  app_exit_count: number;
  late_change_count: number;
  attempt_id: string | null;
};

/** Conditions on the rows of `selectCandidateStatuses`. */
export const FILTER_CONDITIONS: Record<CandidateFilter, SQL> = {
  flagged: sql`cardinality(flags) > 0`,
  inProgress: sql`state IN ('inProgress', 'paused')`,
  notStarted: sql`state IS NULL`,
  submitted: sql`state IN ('submitted', 'expired')`,
  accommodated: sql`(extra_time_min > 0 OR is_proctoring_waived)`,
};

function buildFlagArray(now: Date): SQL {
  const cutoff = new Date(now.getTime() - NO_SIGNAL_AFTER_MS).toISOString();
  const isOverdue = (lastAt: SQL): SQL =>
    sql`attempt.state = 'inProgress' AND coalesce(${lastAt}, attempt.started_at) <= ${cutoff}::timestamptz`;
  const isSnapshotOverdue = sql`(attempt.is_proctored AND ${isOverdue(sql`signals.snapshot_at`)})`;
  const isLocationOverdue = sql`(attempt.is_proctored AND ${isOverdue(sql`signals.location_at`)})`;

  const conditions: Record<MonitorFlag, SQL> = {
    noSignal: sql`(${isSnapshotOverdue} AND ${isLocationOverdue})
      OR (NOT attempt.is_proctored AND ${isOverdue(sql`attempt.last_seen_at`)})`,
    lateChanges: sql`attempt.late_change_count > 0`,
    permissionRevoked: sql`incidents.revocation_count > 0`,
    noSnapshots: sql`${isSnapshotOverdue} AND NOT ${isLocationOverdue}`,
    noLocation: sql`${isLocationOverdue} AND NOT ${isSnapshotOverdue}`,
    appExit: sql`incidents.app_exit_count > 0`,
    deviceSwitch: sql`attempt.device_epoch > 1`,
  };
  const cases = MONITOR_FLAGS.map((flag) => sql`CASE WHEN ${conditions[flag]} THEN ${flag} END`);
  return sql`array_remove(ARRAY[${sql.join(cases, sql`, `)}], NULL)`;
}

/**
 * One row per assigned candidate, from their latest attempt. Every join is an index lookup per candidate,
 * so the plan stays linear on exam day, when the table statistics do not yet know the exam's rows.
 */
export function selectCandidateStatuses(examId: string, now: Date): SQL {
  const selectLastCaptureTime = (kind: string): SQL =>
    sql`(SELECT max(at) FROM proctor_events
      WHERE attempt_id = attempt.id AND kind = ${kind} AND attempt.state = 'inProgress' AND attempt.is_proctored)`;

  return sql`
    SELECT assignment.member_id AS id, assignment.extra_time_min, assignment.is_proctoring_waived,
      attempt.id AS attempt_id, attempt.state, attempt.finalized_at, incidents.app_exit_count,
      coalesce(attempt.late_change_count, 0) AS late_change_count, ${buildFlagArray(now)} AS flags
    FROM exam_assignments assignment
    LEFT JOIN LATERAL (
      SELECT id, state, is_proctored, started_at, last_seen_at, finalized_at, device_epoch,
        (sum(late_change_count) OVER ())::int AS late_change_count
      FROM attempts
      WHERE exam_id = assignment.exam_id AND member_id = assignment.member_id AND mode = 'exam'
      ORDER BY attempt_number DESC LIMIT 1
    ) attempt ON true
    CROSS JOIN LATERAL (
      SELECT count(*) FILTER (WHERE kind = 'appExit')::int AS app_exit_count,
        count(*) FILTER (WHERE kind <> 'appExit') AS revocation_count
      FROM proctor_events WHERE attempt_id = attempt.id AND ${isIncident}
    ) incidents
    CROSS JOIN LATERAL (
      -- LIMIT keeps the planner from repeating these lookups in each flag's condition.
      SELECT ${selectLastCaptureTime('snapshot')} AS snapshot_at, ${selectLastCaptureTime('location')} AS location_at
      LIMIT 1
    ) signals
    WHERE assignment.exam_id = ${examId}`;
}

/** Flagged candidates by urgency, then those in progress, those who have not started, and those who have finished. */
export const SORT_RANK = sql`coalesce(
  array_position(${sql.param([...MONITOR_FLAGS])}::text[], flags[1]),
  ${MONITOR_FLAGS.length}::int
    + CASE WHEN ${FILTER_CONDITIONS.inProgress} THEN 1 WHEN ${FILTER_CONDITIONS.notStarted} THEN 2 ELSE 3 END
)`;
