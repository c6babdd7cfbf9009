import { and, desc, eq, sql } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import { createNotFoundError } from '../../errors.js';
import { attempts } from '../attempts/tables.js';
import type { Announcement, AnnouncementInput } from './controlSchemas.js';
import { requireMonitoredExam } from './monitoredExams.js';
import { announcements } from './tables.js';

const MAX_LISTED_ANNOUNCEMENTS = 50;

const announcementColumns = {
  id: announcements.id,
  message: announcements.message,
  createdAt: announcements.createdAt,
};

// Every player polls this, so it is one prepared statement that also checks the attempt.
const getAttemptAnnouncementsQuery = definePreparedQuery((transaction) =>
  transaction
    .select({ attemptId: attempts.id, announcement: announcementColumns })
    .from(attempts)
    .leftJoin(announcements, eq(announcements.examId, attempts.examId))
    .where(and(eq(attempts.id, sql.placeholder('attemptId')), eq(attempts.mode, 'exam')))
    .orderBy(desc(announcements.createdAt))
    .limit(MAX_LISTED_ANNOUNCEMENTS)
    .prepare('select_attempt_announcements'),
);

export async function createAnnouncement(
  context: MemberContext,
  examId: string,
  input: AnnouncementInput,
): Promise<void> {
  const { transaction, actor, now } = context;
  await requireMonitoredExam(context, examId);
  await transaction
    .insert(announcements)
    .values({ ...input, instituteId: actor.instituteId, examId, createdBy: actor.memberId, createdAt: now })
    .onConflictDoNothing();
}

export async function listExamAnnouncements(context: MemberContext, examId: string): Promise<Announcement[]> {
  await requireMonitoredExam(context, examId);
  return context.transaction
    .select(announcementColumns)
    .from(announcements)
    .where(eq(announcements.examId, examId))
    .orderBy(desc(announcements.createdAt))
    .limit(MAX_LISTED_ANNOUNCEMENTS);
}

export async function listAttemptAnnouncements(
  { transaction }: MemberContext,
  attemptId: string,
): Promise<Announcement[]> {
  const rows = await getAttemptAnnouncementsQuery(transaction).execute({ attemptId });
  if (rows.length === 0) throw createNotFoundError('attempt', attemptId);
  return rows.flatMap((row) => row.announcement ?? []);
}
