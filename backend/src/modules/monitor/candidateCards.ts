import { and, desc, eq, sql } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import type { Transaction } from '../../db/database.js';
import { isAnyOf } from '../../db/queryHelpers.js';
import { attempts } from '../attempts/tables.js';
import { advanceTimer, getRemainingSec } from '../attempts/timer.js';
import { proctorEvents, type CAPTURE_KINDS } from '../proctoring/tables.js';
import type { CandidateStatus } from './candidateStatuses.js';
import type { MonitoredCandidate } from './schemas.js';

type AttemptDetails = Pick<MonitoredCandidate, 'attempt' | 'lastLocation' | 'lastSnapshot'>;

const NOT_STARTED: AttemptDetails = { attempt: null, lastLocation: null, lastSnapshot: null };

function selectLastCapture<Kind extends (typeof CAPTURE_KINDS)[number]>(
  transaction: Transaction,
  kind: Kind,
) {
  const { at, lat, lng, imageKey } = proctorEvents;
  return transaction
    .select({ at, lat, lng, imageKey })
    .from(proctorEvents)
    .where(and(eq(proctorEvents.attemptId, attempts.id), eq(proctorEvents.kind, kind)))
    .orderBy(desc(at))
    .limit(1)
    .as(kind);
}

async function loadAttemptDetails(
  { transaction, now, signFileUrl }: MemberContext,
  attemptIds: string[],
): Promise<Map<string | null, AttemptDetails>> {
  const rows = await transaction
    .select()
    .from(attempts)
    .leftJoinLateral(selectLastCapture(transaction, 'location'), sql`true`)
    .leftJoinLateral(selectLastCapture(transaction, 'snapshot'), sql`true`)
    .where(isAnyOf(attempts.id, attemptIds));

  return new Map(
    rows.map(({ attempts: row, location, snapshot }) => {
      const attempt = advanceTimer(row, now);
      const details = {
        attempt: {
          ...attempt,
          questionNumber: attempt.currentQuestionIndex + 1,
          remainingSec: getRemainingSec(attempt, now) ?? 0,
        },
        lastLocation:
          location && location.lat !== null && location.lng !== null
            ? { lat: location.lat, lng: location.lng, at: location.at }
            : null,
        lastSnapshot: snapshot?.imageKey
          ? { imageUrl: signFileUrl(snapshot.imageKey), at: snapshot.at }
          : null,
      };
      return [attempt.id, details];
    }),
  );
}

/** Adds the timer and the latest captures to one page of statuses, in one query. */
export async function buildCandidateCards(
  context: MemberContext,
  statuses: CandidateStatus[],
): Promise<MonitoredCandidate[]> {
  const attemptIds = statuses.flatMap((status) => status.attempt_id ?? []);
  const detailsByAttemptId = await loadAttemptDetails(context, attemptIds);

  return statuses.map((status) => ({
    id: status.id,
    displayName: status.display_name,
    rollNumber: status.roll_number,
    extraTimeMin: status.extra_time_min,
    isProctoringWaived: status.is_proctoring_waived,
    flags: status.flags,
    appExitCount: status.app_exit_count,
    lateChangeCount: status.late_change_count,
    ...(detailsByAttemptId.get(status.attempt_id) ?? NOT_STARTED),
  }));
}
