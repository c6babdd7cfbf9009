import { and, desc, eq, ne, sql, type SQL } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import type { Transaction } from '../../db/database.js';
import { createPage, decodeCursor, instantCursorSchema, type Page } from '../../db/pagination.js';
import { containsWords } from '../../db/queryHelpers.js';
import { createNotFoundError } from '../../errors.js';
import { members } from '../members/tables.js';
import { questions, questionVersions } from '../questions/tables.js';
import { getExamUsage } from './participation.js';
import { listPublishBlockers } from './publishBlockers.js';
import type { Exam, ExamQuery, ExamSummary } from './schemas.js';
import { getExamStatus, hasExamStatus } from './status.js';
import { examAssignments, examCandidates, examGroups, examQuestions, exams, type ExamRow } from './tables.js';

export async function findExam(transaction: Transaction, id: string): Promise<ExamRow> {
  const [exam] = await transaction.select().from(exams).where(eq(exams.id, id));
  if (!exam) throw createNotFoundError('exam', id);
  return exam;
}

async function selectSummaries(
  { transaction, now }: MemberContext,
  condition: SQL | undefined,
  limit: number,
): Promise<(ExamRow & ExamSummary & { updatedByName: string })[]> {
  const questionMarks = sql`(
    SELECT coalesce(sum(${questionVersions.marks}), 0) FROM ${examQuestions}
    JOIN ${questions} ON ${questions.id} = ${examQuestions.questionId}
    JOIN ${questionVersions} ON ${questionVersions.id} = ${questions.currentVersionId}
    WHERE ${examQuestions.examId} = ${exams.id})`;
  const rows = await transaction
    .select({
      exam: exams,
      updatedByName: members.displayName,
      questionCount: transaction.$count(examQuestions, eq(examQuestions.examId, exams.id)),
      candidateCount: transaction.$count(examAssignments, eq(examAssignments.examId, exams.id)),
      totalMarks: sql`coalesce(${exams.paperTotalMarks}, ${questionMarks})`.mapWith(Number),
    })
    .from(exams)
    .innerJoin(members, eq(members.id, exams.updatedBy))
    .where(condition)
    .orderBy(desc(exams.closesAt), desc(exams.id))
    .limit(limit);

  return rows.map(({ exam, ...details }) => {
    const status = getExamStatus(exam, now);
    return { ...exam, ...details, status, isOpen: status === 'published' && exam.opensAt <= now };
  });
}

export async function listExams(context: MemberContext, query: ExamQuery): Promise<Page<ExamSummary>> {
  const before = decodeCursor(query.cursor, instantCursorSchema);
  const condition = and(
    query.status && hasExamStatus(query.status, context.now),
    query.kind && eq(exams.kind, query.kind),
    containsWords(sql`lower(${exams.title})`, query.search),
    before && sql`(${exams.closesAt}, ${exams.id}) < (${before[0]}, ${before[1]})`,
  );
  const rows = await selectSummaries(context, condition, query.limit + 1);
  return createPage(rows, query.limit, (exam) => [exam.closesAt, exam.id]);
}

export async function listExamQuestionIds(transaction: Transaction, examId: string): Promise<string[]> {
  const rows = await transaction
    .select({ id: examQuestions.questionId })
    .from(examQuestions)
    .where(eq(examQuestions.examId, examId))
    .orderBy(examQuestions.position);
  return rows.map((row) => row.id);
}

async function listPicks(
  transaction: Transaction,
  examId: string,
): Promise<Pick<Exam, 'candidateIds' | 'groupIds'>> {
  const candidateRows = await transaction
    .select({ id: members.id })
    .from(examCandidates)
    .innerJoin(members, eq(members.id, examCandidates.memberId))
    .where(
      and(eq(examCandidates.examId, examId), eq(members.role, 'candidate'), ne(members.status, 'removed')),
    );
  const groupRows = await transaction
    .select({ id: examGroups.groupId })
    .from(examGroups)
    .where(eq(examGroups.examId, examId));
  return { candidateIds: candidateRows.map((row) => row.id), groupIds: groupRows.map((row) => row.id) };
}

export async function getExam(context: MemberContext, id: string): Promise<Exam> {
  const { transaction, now } = context;
  const [exam] = await selectSummaries(context, eq(exams.id, id), 1);
  if (!exam) throw createNotFoundError('exam', id);

  return {
    ...exam,
    ...(await listPicks(transaction, id)),
    ...(await getExamUsage(context, exam)),
    questionIds: await listExamQuestionIds(transaction, id),
    publishBlockers: exam.status === 'draft' ? listPublishBlockers(exam, now) : [],
  };
}
