import { and, desc, eq, isNotNull, isNull, not, sql, type SQL } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import {
  createPage,
  decodeCursor,
  instantCursorSchema,
  type Page,
  type PageQuery,
} from '../../db/pagination.js';
import { containsWords, isAnyOf } from '../../db/queryHelpers.js';
import { createNotFoundError } from '../../errors.js';
import { signContentAssets } from '../content/assets.js';
import { isExamOpen } from '../exams/status.js';
import { examQuestions, exams } from '../exams/tables.js';
import { members } from '../members/tables.js';
import { topics } from '../topics/tables.js';
import type { Question, QuestionFilter, QuestionSample } from './schemas.js';
import { questions, questionVersions } from './tables.js';

export function matchQuestionFilter({ search, topicId, type }: QuestionFilter): SQL | undefined {
  return and(
    isNull(questions.deletedAt),
    topicId ? eq(questions.topicId, topicId) : undefined,
    type && eq(questions.type, type),
    containsWords(questions.searchText, search),
  );
}

function isInExam(examCondition: SQL | undefined): SQL<boolean> {
  return sql`EXISTS (
    SELECT FROM ${examQuestions} JOIN ${exams} ON ${exams.id} = ${examQuestions.examId}
    WHERE ${examQuestions.questionId} = ${questions.id} AND ${examCondition})`;
}

/** Returns the questions that exist, deleted ones included, in the order of `ids`. */
export async function loadQuestions(
  { transaction, now, signFileUrl }: MemberContext,
  ids: readonly string[],
): Promise<Question[]> {
  const rows = await transaction
    .select({
      version: questionVersions,
      topicName: topics.name,
      updatedByName: members.displayName,
      isInPublishedExam: isInExam(isNotNull(exams.publishedAt)),
      isInOpenExam: isInExam(isExamOpen(now)),
    })
    .from(questions)
    .innerJoin(questionVersions, eq(questionVersions.id, questions.currentVersionId))
    .innerJoin(topics, eq(topics.id, questions.topicId))
    .innerJoin(members, eq(members.id, questionVersions.createdBy))
    .where(isAnyOf(questions.id, ids))
    .orderBy(sql`array_position(${sql.param(ids)}::uuid[], ${questions.id})`);

  return rows.map(({ version, ...details }) => {
    const { questionId, instituteId, createdBy, createdAt, promptAssets, solutionAssets, ...content } =
      version;
    const assets = signContentAssets([promptAssets, solutionAssets], signFileUrl);
    return { ...content, ...details, id: questionId, assets, updatedBy: createdBy, updatedAt: createdAt };
  });
}

export async function getQuestion(context: MemberContext, id: string): Promise<Question> {
  const isPresent =
    (await context.transaction.$count(questions, and(eq(questions.id, id), isNull(questions.deletedAt)))) > 0;
  const [question] = isPresent ? await loadQuestions(context, [id]) : [];
  if (!question) throw createNotFoundError('question', id);
  return question;
}

export async function listQuestions(
  context: MemberContext,
  query: QuestionFilter & PageQuery,
): Promise<Page<Question>> {
  const before = decodeCursor(query.cursor, instantCursorSchema);
  // The addition keeps a search off the updated_at index: for a rare word, walking all of it is slower than a table scan.
  const sortKey = query.search ? sql`${questions.updatedAt} + interval '0'` : questions.updatedAt;
  const rows = await context.transaction
    .select({ id: questions.id, updatedAt: questions.updatedAt })
    .from(questions)
    .where(
      and(
        // Row-level security has the same condition, but the planner can estimate only this one.
        eq(questions.instituteId, context.actor.instituteId),
        matchQuestionFilter(query),
        before && sql`(${questions.updatedAt}, ${questions.id}) < (${before[0]}, ${before[1]})`,
      ),
    )
    .orderBy(desc(sortKey), desc(questions.id))
    .limit(query.limit + 1);
  const { items, nextCursor } = createPage(rows, query.limit, (row) => [row.updatedAt, row.id]);
  return {
    items: await loadQuestions(
      context,
      items.map((row) => row.id),
    ),
    nextCursor,
  };
}

export async function sampleQuestions(context: MemberContext, sample: QuestionSample): Promise<Question[]> {
  const rows = await context.transaction
    .select({ id: questions.id })
    .from(questions)
    .where(and(matchQuestionFilter(sample), not(isAnyOf(questions.id, sample.excludedIds))))
    .orderBy(sql`random()`)
    .limit(sample.count);
  return loadQuestions(
    context,
    rows.map((row) => row.id),
  );
}
