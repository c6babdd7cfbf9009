import { and, eq, sql } from 'drizzle-orm';
import type { FastPathContext } from '../../context.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import { OFFLINE_GAP_SEC } from './changes.js';
import { validateChanges } from './changeValidation.js';
import { buildMergeSteps, toMergeParameters } from './merge.js';
import { findCachedSettings } from './pinnedSettings.js';
import { toAttemptStatus } from './responses.js';
import type { AttemptStatus, ChangesRequest } from './schemas.js';
import { attempts } from './tables.js';

const getRoutineSaveQuery = definePreparedQuery((request) => {
  const {
    state,
    deadlineAt,
    resumesAt,
    finalizedAt,
    allottedMs,
    timerVersion,
    deviceEpoch,
    lateChangeCount,
  } = attempts;
  const now = sql.placeholder('now');
  const isRoutine = and(
    // PostgreSQL evaluates this once, before it reads a row. Until it has, row-level security shows none.
    sql`EXISTS (SELECT FROM open_session(${sql.placeholder('tokenHash')}, ${now}) WHERE role = 'candidate')`,
    eq(state, 'inProgress'),
    // Written as differences, so that the planner keeps to the primary key and not the index of deadlines.
    sql`${deadlineAt} - ${now} > interval '0'`,
    sql`${now} - ${attempts.lastSeenAt} <= ${sql.raw(`interval '${OFFLINE_GAP_SEC} seconds'`)}`,
  );
  const columns = {
    state,
    deadlineAt,
    resumesAt,
    finalizedAt,
    allottedMs,
    timerVersion,
    deviceEpoch,
    lateChangeCount,
  };
  const { openAttempt, storedAnswers } = buildMergeSteps(request, isRoutine, columns);
  return request.with(openAttempt, storedAnswers).select().from(openAttempt).prepare('merge_routine_changes');
});

/**
 * Authenticates, stores and commits in one statement, when the timer is running and there is no gap to log.
 * Otherwise stores nothing and returns undefined, and `saveChanges` handles the request.
 */
export async function trySaveRoutinely(
  { dependencies, tokenHash, now }: FastPathContext,
  id: string,
  request: ChangesRequest,
): Promise<AttemptStatus | undefined> {
  const settings = findCachedSettings(id);
  if (!settings) return undefined;
  validateChanges(settings, request);

  const parameters = { ...toMergeParameters(id, settings.questionSet, request, now), tokenHash };
  const [attempt] = await getRoutineSaveQuery(dependencies.database.request).execute(parameters);
  return attempt && toAttemptStatus(attempt, now);
}
