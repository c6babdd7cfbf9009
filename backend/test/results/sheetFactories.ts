import { randomUUID } from 'node:crypto';
import type { MemberClient } from '../../dev/memberClients.js';
import { exams } from '../../src/modules/exams/tables.js';
import { answerSheets, sheetResults } from '../../src/modules/sheets/tables.js';
import { eq } from 'drizzle-orm';
import { createDraftExam, type TestInstitute } from '../support/factories.js';

// These insert rows directly: results only read them, and rendering real pages is slow.

/** A published paper exam worth 20 marks. */
export async function insertPaperExam(institute: TestInstitute, overrides = {}) {
  const exam = await createDraftExam(institute, {
    kind: 'paper',
    title: 'Algebra paper',
    totalMarks: 20,
    ...overrides,
  });
  const { dependencies, clock } = institute.server;
  await dependencies.database.owner
    .update(exams)
    .set({ publishedAt: clock.getTime() })
    .where(eq(exams.id, exam.id));
  return exam;
}

/** Without `score`, the sheet awaits correction. */
export async function insertSheet(
  institute: TestInstitute,
  examId: string,
  candidate: MemberClient,
  { score, isHeld = false }: { score?: number; isHeld?: boolean } = {},
) {
  const { owner } = institute.server.dependencies.database;
  const [id, now] = [randomUUID(), institute.server.clock.getTime()];
  const keys = { instituteId: institute.id, examId, memberId: candidate.id };
  const state = score === undefined ? 'uploaded' : 'corrected';
  await owner
    .insert(answerSheets)
    .values({ ...keys, id, state, uploadId: id, pages: [], uploadedAt: now, uploadedBy: candidate.id });
  if (score === undefined) return id;

  await owner.insert(sheetResults).values({
    ...keys,
    sheetId: id,
    version: 1,
    requestId: id,
    totalScore: score,
    marks: [{ label: '1a', maxMarks: 20, topicId: institute.topicId, score, isUnchosen: false }],
    topicScores: [{ topicId: institute.topicId, score, totalMarks: 20 }],
    comment: '',
    pageMarkups: [],
    correctedBy: institute.examiner.id,
    correctedAt: now,
    releasedAt: isHeld ? null : now,
  });
  return id;
}
