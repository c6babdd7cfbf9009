import { isDeepStrictEqual } from 'node:util';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import {
  createPage,
  decodeCursor,
  instantCursorSchema,
  type Page,
  type PageQuery,
} from '../../db/pagination.js';
import { containsWords, lockKey } from '../../db/queryHelpers.js';
import { ApiError, createNotFoundError, createVersionConflictError } from '../../errors.js';
import { signContentAssets } from '../content/assets.js';
import { buildContentAssets } from '../content/service.js';
import { members } from '../members/tables.js';
import { requireTopic } from '../topics/service.js';
import { topics } from '../topics/tables.js';
import { describeLessonContent } from './lessonContent.js';
import {
  MAX_LESSON_LENGTH,
  type Lesson,
  type LessonInput,
  type LessonQuery,
  type LessonSummary,
} from './schemas.js';
import { lessonImports, lessons } from './tables.js';

export const MAX_IMPORT_COUNT = 200;

const summaryColumns = {
  id: lessons.id,
  version: lessons.version,
  title: lessons.title,
  topicId: lessons.topicId,
  topicName: topics.name,
  sectionCount: lessons.sectionCount,
  readingTimeMin: lessons.readingTimeMin,
  updatedByName: members.displayName,
  updatedAt: lessons.updatedAt,
};

async function listSummaries(
  { transaction }: MemberContext,
  { cursor, limit }: PageQuery,
  filter: SQL | undefined,
): Promise<Page<LessonSummary>> {
  const lastKey = decodeCursor(cursor, instantCursorSchema);
  const rows = await transaction
    .select(summaryColumns)
    .from(lessons)
    .innerJoin(topics, eq(topics.id, lessons.topicId))
    .leftJoin(members, eq(members.id, lessons.updatedBy))
    .where(
      and(filter, lastKey && sql`(${lessons.updatedAt}, ${lessons.id}) < (${lastKey[0]}, ${lastKey[1]})`),
    )
    .orderBy(desc(lessons.updatedAt), desc(lessons.id))
    .limit(limit + 1);
  return createPage(rows, limit, (row) => [row.updatedAt, row.id]);
}

export function listLessons(context: MemberContext, query: LessonQuery): Promise<Page<LessonSummary>> {
  const matchesSearch = containsWords(
    sql`(lower(${topics.name}) || ' ' || ${lessons.searchText})`,
    query.search,
  );
  return listSummaries(
    context,
    query,
    and(matchesSearch, query.topicId ? eq(lessons.topicId, query.topicId) : undefined),
  );
}

async function findLesson(
  { transaction, signFileUrl }: MemberContext,
  id: string,
): Promise<Lesson | undefined> {
  const [row] = await transaction
    .select({ ...summaryColumns, sections: lessons.sections, assets: lessons.assets })
    .from(lessons)
    .innerJoin(topics, eq(topics.id, lessons.topicId))
    .leftJoin(members, eq(members.id, lessons.updatedBy))
    .where(eq(lessons.id, id));
  return row && { ...row, assets: signContentAssets(row.assets, signFileUrl) };
}

export async function getLesson(context: MemberContext, id: string): Promise<Lesson> {
  const lesson = await findLesson(context, id);
  if (!lesson) throw createNotFoundError('lesson', id);
  return lesson;
}

function hasSameContent(lesson: Lesson, { title, topicId, sections }: LessonInput): boolean {
  return lesson.title === title && lesson.topicId === topicId && isDeepStrictEqual(lesson.sections, sections);
}

export async function saveLesson(context: MemberContext, id: string, input: LessonInput): Promise<Lesson> {
  const { transaction, actor, now } = context;
  const bodies = input.sections.map(({ body }) => body);
  const { length } = bodies.join('');
  if (length > MAX_LESSON_LENGTH) {
    throw new ApiError(
      400,
      'lesson_too_long',
      `sections have ${length} characters, the limit is ${MAX_LESSON_LENGTH}`,
    );
  }

  await transaction.execute(lockKey(`lesson:${id}`));
  const current = await findLesson(context, id);
  // Also the case for a retried request, whose version is stale by now.
  if (current && hasSameContent(current, input)) return current;
  if (current && current.version !== input.version)
    throw createVersionConflictError('lesson', current, input.version);
  if (!current && input.version !== 0) {
    throw new ApiError(
      404,
      'lesson_deleted',
      `lesson ${id} does not exist, request has version ${input.version}`,
    );
  }
  await requireTopic(transaction, input.topicId);

  const values = {
    ...input,
    ...describeLessonContent(input),
    version: input.version + 1,
    assets: await buildContentAssets(transaction, bodies),
    updatedBy: actor.memberId,
    updatedAt: now,
  };
  if (current) await transaction.update(lessons).set(values).where(eq(lessons.id, id));
  else
    await transaction
      .insert(lessons)
      .values({ ...values, id, instituteId: actor.instituteId })
      .onConflictDoNothing();
  return getLesson(context, id);
}

export async function deleteLesson({ transaction }: MemberContext, id: string): Promise<void> {
  await transaction.delete(lessons).where(eq(lessons.id, id));
}

export function listImportedLessons(context: MemberContext, query: PageQuery): Promise<Page<LessonSummary>> {
  const importedIds = context.transaction
    .select({ id: lessonImports.lessonId })
    .from(lessonImports)
    .where(eq(lessonImports.memberId, context.actor.memberId));
  return listSummaries(context, query, sql`${lessons.id} IN ${importedIds}`);
}

export async function importLesson(context: MemberContext, lessonId: string): Promise<Lesson> {
  const { transaction, actor, now } = context;
  const lesson = await getLesson(context, lessonId);
  await transaction.execute(lockKey(`lessonImports:${actor.memberId}`));
  await transaction
    .insert(lessonImports)
    .values({ instituteId: actor.instituteId, memberId: actor.memberId, lessonId, importedAt: now })
    .onConflictDoNothing();
  if (
    (await transaction.$count(lessonImports, eq(lessonImports.memberId, actor.memberId))) > MAX_IMPORT_COUNT
  ) {
    throw new ApiError(
      409,
      'too_many_lessons',
      `member ${actor.memberId} has reached the limit of ${MAX_IMPORT_COUNT} imported lessons`,
    );
  }
  return lesson;
}

export async function removeImportedLesson(
  { transaction, actor }: MemberContext,
  lessonId: string,
): Promise<void> {
  await transaction
    .delete(lessonImports)
    .where(and(eq(lessonImports.memberId, actor.memberId), eq(lessonImports.lessonId, lessonId)));
}
