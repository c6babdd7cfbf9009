import { and, desc, eq, lt, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { Transaction } from '../../db/database.js';
import { createPage, decodeCursor, type Page, type PageQuery } from '../../db/pagination.js';
import type { Correction } from '../attempts/corrections.js';
import { findExam } from '../exams/queries.js';
import { members } from '../members/tables.js';
import type { CorrectionSummary } from './schemas.js';
import { corrections } from './tables.js';

function listAnswerTexts(correction: Correction): string[] {
  if (correction.kind === 'acceptedAnswer') return [correction.text];
  if (correction.kind !== 'key') return [];
  const { key, options } = correction;
  if (key.type === 'fill') return key.correct.map((acceptedTexts) => acceptedTexts.join(' / '));
  return [key.correct].flat().map((index) => options[index] ?? '');
}

async function readSummaries(
  transaction: Transaction,
  condition: SQL | undefined,
  limit: number,
): Promise<(CorrectionSummary & { sequenceNumber: number })[]> {
  const candidates = alias(members, 'candidates');
  const rows = await transaction
    .select({
      record: corrections,
      createdByName: members.displayName,
      candidateName: candidates.displayName,
    })
    .from(corrections)
    .innerJoin(members, eq(members.id, corrections.createdBy))
    .leftJoin(candidates, eq(candidates.id, corrections.memberId))
    .where(condition)
    .orderBy(desc(corrections.sequenceNumber))
    .limit(limit);

  return rows.map(({ record: { correction, ...record }, ...names }) => ({
    ...record,
    ...names,
    kind: correction.kind,
    answerTexts: listAnswerTexts(correction),
    marks: correction.kind === 'override' ? correction.marks : null,
  }));
}

export async function findCorrection(
  transaction: Transaction,
  examId: string,
  id: string,
): Promise<CorrectionSummary | undefined> {
  const [summary] = await readSummaries(
    transaction,
    and(eq(corrections.examId, examId), eq(corrections.id, id)),
    1,
  );
  return summary;
}

export async function listCorrections(
  transaction: Transaction,
  examId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<CorrectionSummary>> {
  const lastSequenceNumber = decodeCursor(cursor, z.int());
  const exam = await findExam(transaction, examId);
  const isOlder =
    lastSequenceNumber === undefined ? undefined : lt(corrections.sequenceNumber, lastSequenceNumber);
  const rows = await readSummaries(transaction, and(eq(corrections.examId, exam.id), isOlder), limit + 1);
  return createPage(rows, limit, ({ sequenceNumber }) => sequenceNumber);
}
