import { sql, type SQL } from 'drizzle-orm';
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

// Conditions on the joined rows of `selectCandidateStatuses`.
const FLAG_CONDITIONS: Record<MonitorFlag, SQL> = {
  noSignal: sql`(overdue.snapshot AND overdue.location) OR overdue.request`,
  lateChanges: sql`attempt.late_change_count > 0`,
  permissionRevoked: sql`summary.revocation_count > 0`,
  noSnapshots: sql`overdue.snapshot AND NOT overdue.location`,
  noLocation: sql`overdue.location AND NOT overdue.snapshot`,
  appExit: sql`summary.app_exit_count > 0`,
  deviceSwitch: sql`attempt.device_epoch > 1`,
};

const FLAG_CASES = MONITOR_FLAGS.map((flag) => sql`CASE WHEN ${FLAG_CONDITIONS[flag]} THEN ${flag} END`);

/** A proctored attempt's signal is its captures, and an unproctored attempt's is any request. */
function selectOverdueSignals(now: Date): SQL {
  const cutoff = new Date(now.getTime() - NO_SIGNAL_AFTER_MS).toISOString();
  const isOverdue = (lastSignalAt: SQL): SQL =>
    sql`attempt.state = 'inProgress' AND coalesce(${lastSignalAt}, attempt.started_at) <= ${cutoff}`;

  return sql`
    SELECT attempt.is_proctored AND ${isOverdue(sql`summary.last_snapshot_at`)} AS snapshot,
      attempt.is_proctored AND ${isOverdue(sql`summary.last_location_at`)} AS location,
      NOT attempt.is_proctored AND ${isOverdue(sql`attempt.last_seen_at`)} AS request`;
}

/**
 * One row per assigned candidate, from their latest attempt. LIMIT makes each join an index lookup per
 * candidate, so the plan stays linear on exam day, when the table statistics do not yet know the exam's rows.
 */
export function selectCandidateStatuses(examId: string, now: Date): SQL {
  return sql`
    SELECT assignment.member_id AS id, assignment.extra_time_min, assignment.is_proctoring_waived,
      attempt.id AS attempt_id, attempt.state, attempt.finalized_at,
      coalesce(summary.app_exit_count, 0) AS app_exit_count,
      coalesce(attempt.late_change_count, 0) AS late_change_count,
      array_remove(ARRAY[${sql.join(FLAG_CASES, sql`, `)}], NULL) AS flags
    FROM exam_assignments assignment
    LEFT JOIN LATERAL (
      SELECT id, state, is_proctored, started_at, last_seen_at, finalized_at, device_epoch,
        (sum(late_change_count) OVER ())::int AS late_change_count
      FROM attempts
      WHERE exam_id = assignment.exam_id AND member_id = assignment.member_id AND mode = 'exam'
      ORDER BY attempt_number DESC LIMIT 1
    ) attempt ON true
    LEFT JOIN LATERAL (SELECT * FROM proctor_summaries WHERE attempt_id = attempt.id LIMIT 1) summary ON true
    CROSS JOIN LATERAL (${selectOverdueSignals(now)}) overdue
    WHERE assignment.exam_id = ${examId}`;
}

/** Flagged candidates by urgency, then those in progress, those who have not started, and those who have finished. */
export const SORT_RANK = sql`coalesce(
  array_position(${sql.param([...MONITOR_FLAGS])}::text[], flags[1]),
  ${MONITOR_FLAGS.length}::int
    + CASE WHEN ${FILTER_CONDITIONS.inProgress} THEN 1 WHEN ${FILTER_CONDITIONS.notStarted} THEN 2 ELSE 3 END
)`;
