import { and, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { MemberContext } from '../../context.js';
import { createPage, decodeCursor, type Page } from '../../db/pagination.js';
import { readAssignment } from '../attempts/assignments.js';
import type { TimelineEntry, TimelineQuery } from './schemas.js';

type TimelineRow = Pick<TimelineEntry, 'id' | 'kind'> & {
  at: string;
  details: Omit<TimelineEntry, 'id' | 'kind' | 'at' | 'receivedAt' | 'imageUrl'> & {
    receivedAt?: string;
    imageKey?: string;
  };
};

const timelineCursorSchema = z.tuple([z.iso.datetime(), z.string()]);

const FILTER_CONDITIONS: Record<NonNullable<TimelineQuery['filter']>, SQL> = {
  snapshots: sql`kind = 'snapshot'`,
  locations: sql`kind = 'location'`,
  activity: sql`kind NOT IN ('location', 'snapshot')`,
};

function selectEntries(examId: string, memberId: string): SQL {
  const isOwnRow = sql`exam_id = ${examId} AND member_id = ${memberId}`;
  const ownAttempts = sql`attempts WHERE ${isOwnRow} AND mode = 'exam'`;

  return sql`
    SELECT id::text, kind, at, NULL::uuid AS actor_id, jsonb_build_object(
      'lat', lat, 'lng', lng, 'accuracyM', accuracy_m, 'imageKey', image_key,
      'durationSec', duration_sec, 'receivedAt', received_at
    ) AS details
    FROM proctor_events WHERE attempt_id = ANY(ARRAY(SELECT id FROM ${ownAttempts}))
    UNION ALL
    SELECT id::text, kind, at, actor_id, jsonb_build_object('durationSec', duration_sec, 'changeCount', change_count)
    FROM attempt_events WHERE ${isOwnRow}
    UNION ALL
    SELECT id || ':start', 'started', started_at, NULL, jsonb_build_object('attemptNumber', attempt_number)
    FROM ${ownAttempts}
    UNION ALL
    SELECT id || ':stop', state, CASE state WHEN 'expired' THEN least(deadline_at, finalized_at) ELSE finalized_at END, NULL, '{}'
    FROM ${ownAttempts} AND state IN ('submitted', 'expired')
    UNION ALL
    SELECT id::text, 'accommodation', changed_at, changed_by,
      jsonb_build_object('extraTimeMin', extra_time_min, 'isProctoringWaived', is_proctoring_waived)
    FROM accommodation_changes WHERE ${isOwnRow}
    UNION ALL
    SELECT id::text, 'announcement', created_at, created_by, jsonb_build_object('message', message)
    FROM announcements WHERE exam_id = ${examId}`;
}

/** Everything recorded about one candidate in one exam, across their attempts, newest first. */
export async function listTimelineEntries(
  context: MemberContext,
  { examId, memberId }: { examId: string; memberId: string },
  { filter, cursor, limit }: TimelineQuery,
): Promise<Page<TimelineEntry>> {
  await readAssignment(context, { examId, memberId });
  const before = decodeCursor(cursor, timelineCursorSchema);
  const condition = and(
    filter && FILTER_CONDITIONS[filter],
    before && sql`(at, entry.id) < (${before[0]}, ${before[1]})`,
  );

  const { rows } = await context.transaction.execute<TimelineRow>(sql`
    SELECT entry.id, kind, to_json(at) AS at,
      jsonb_strip_nulls(details || jsonb_build_object('actorName', actor.display_name)) AS details
    FROM (${selectEntries(examId, memberId)}) entry
    LEFT JOIN members actor ON actor.id = entry.actor_id
    WHERE ${condition ?? sql`true`}
    ORDER BY entry.at DESC, entry.id DESC
    LIMIT ${limit + 1}`);

  const entries = rows.map(({ id, kind, at, details: { imageKey, receivedAt, ...details } }) => ({
    ...details,
    id,
    kind,
    at: new Date(at),
    receivedAt: receivedAt ? new Date(receivedAt) : undefined,
    imageUrl: imageKey && context.signFileUrl(imageKey),
  }));
  return createPage(entries, limit, (entry) => [entry.at, entry.id]);
}
