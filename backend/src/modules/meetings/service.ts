import { randomBytes } from 'node:crypto';
import { and, eq, getTableColumns, isNull, sql, type SQL } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import { createPage, decodeCursor, instantCursorSchema, type PageQuery } from '../../db/pagination.js';
import { ApiError, createNotFoundError } from '../../errors.js';
import { members } from '../members/tables.js';
import { signRoomToken } from './roomToken.js';
import type { Meeting, MeetingInput, ParticipantPage, RoomAccess } from './schemas.js';
import { meetingParticipants, meetings } from './tables.js';

async function findMeeting(context: MemberContext, condition: SQL): Promise<Meeting | null> {
  const participantCount = context.transaction.$count(
    meetingParticipants,
    eq(meetingParticipants.meetingId, meetings.id),
  );
  const [row] = await context.transaction
    .select({ ...getTableColumns(meetings), startedByName: members.displayName, participantCount })
    .from(meetings)
    .leftJoin(members, eq(members.id, meetings.startedBy))
    .where(condition);
  if (!row) return null;
  // A candidate cannot read the name of a host who has since become a candidate.
  return { ...row, startedByName: row.startedByName ?? '', state: row.endedAt ? 'ended' : 'live' };
}

async function requireLiveMeeting(context: MemberContext, meetingId: string): Promise<Meeting> {
  const meeting = await findMeeting(context, eq(meetings.id, meetingId));
  if (!meeting) throw createNotFoundError('meeting', meetingId);
  if (meeting.state === 'ended') throw new ApiError(409, 'meeting_ended', `meeting ${meetingId} has ended`);
  return meeting;
}

export function findLiveMeeting(context: MemberContext): Promise<Meeting | null> {
  return findMeeting(context, isNull(meetings.endedAt));
}

export async function startMeeting(context: MemberContext, input: MeetingInput): Promise<Meeting> {
  const { transaction, actor, now } = context;
  // A repeated request conflicts on the ID, and a second live meeting on meetings_live_unique.
  await transaction
    .insert(meetings)
    .values({
      ...input,
      instituteId: actor.instituteId,
      roomName: `room-${randomBytes(6).toString('hex')}`,
      startedBy: actor.memberId,
      startedAt: now,
    })
    .onConflictDoNothing();

  const meeting = await findMeeting(context, eq(meetings.id, input.id));
  if (!meeting) {
    throw new ApiError(
      409,
      'meeting_already_live',
      `institute ${actor.instituteId} already has a live meeting`,
    );
  }
  return meeting;
}

export async function endMeeting({ transaction, now }: MemberContext, meetingId: string): Promise<void> {
  const { rowCount } = await transaction
    .update(meetings)
    .set({ endedAt: sql`coalesce(${meetings.endedAt}, ${now.toISOString()})` })
    .where(eq(meetings.id, meetingId));
  if (!rowCount) throw createNotFoundError('meeting', meetingId);
}

export async function joinMeeting(context: MemberContext, meetingId: string): Promise<RoomAccess> {
  const { transaction, actor, now, dependencies } = context;
  const { roomName } = await requireLiveMeeting(context, meetingId);
  await transaction
    .insert(meetingParticipants)
    .values({ instituteId: actor.instituteId, meetingId, memberId: actor.memberId, joinedAt: now })
    .onConflictDoNothing();

  const token = signRoomToken(
    dependencies.config.SIGNING_SECRET,
    { roomName, memberId: actor.memberId },
    now,
  );
  return { roomName, token };
}

export async function listParticipants(
  context: MemberContext,
  meetingId: string,
  { cursor, limit }: PageQuery,
): Promise<ParticipantPage> {
  await requireLiveMeeting(context, meetingId);
  const after = decodeCursor(cursor, instantCursorSchema);
  const { joinedAt, memberId } = meetingParticipants;
  const isInMeeting = eq(meetingParticipants.meetingId, meetingId);

  // Row-level security hides other candidates from a candidate, and a meeting shows their names only.
  const rows = await context.dependencies.database.owner
    .select({ id: memberId, displayName: members.displayName, role: members.role, joinedAt })
    .from(meetingParticipants)
    .innerJoin(members, eq(members.id, memberId))
    .where(and(isInMeeting, after && sql`(${joinedAt}, ${memberId}) > (${after[0]}, ${after[1]})`))
    .orderBy(joinedAt, memberId)
    .limit(limit + 1);
  return createPage(rows, limit, (row) => [row.joinedAt, row.id]);
}
