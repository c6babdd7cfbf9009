import { randomUUID } from 'node:crypto';
import type { Correction } from '../../src/modules/sheets/correctionSchemas.js';
import { requireBody } from '../apiClient.js';
import type { MemberClient } from '../memberClients.js';
import { buildPdf, drawAnswerPage } from '../pageSamples.js';
import { correctSheet, uploadPaper, uploadSheet, type NamedFile } from '../paperClient.js';
import {
  ALGEBRA_MAX_MARKS,
  ALGEBRA_QUESTIONS,
  ANSWER_MARKUPS,
  ANSWER_PAGES,
  CHEMISTRY_MAX_MARKS,
  CHEMISTRY_QUESTIONS,
} from './paperContent.js';
import type { SeedContext } from './seedContext.js';

const HOUR_MS = 60 * 60_000;
const DAY_HOURS = 24;

type PaperPlan = {
  title: string;
  questions: string[];
  maxMarks: number[];
  topicId: string;
  /** In hours from the start of the current hour. */
  window: [number, number];
  areResultsHeld?: boolean;
};

function toMarks(scores: number[]): Correction['marks'] {
  return scores.map((score, index) => ({ label: String(index + 1), score }));
}

/** Plausible scores that differ from one candidate to the next. */
function varyScores(maxMarks: number[], candidateIndex: number): number[] {
  return maxMarks.map(
    (max, index) => max - ((candidateIndex * 3 + index * index + candidateIndex * index) % 4),
  );
}

/** Leaves the clock at the exam's opening time. */
async function publishPaper({ author, groupId, server, now }: SeedContext, plan: PaperPlan): Promise<string> {
  const { title, questions, maxMarks, topicId, areResultsHeld } = plan;
  const examId = randomUUID();
  const currentHourMs = Math.floor(now.getTime() / HOUR_MS) * HOUR_MS;
  const [opensAt, closesAt] = plan.window.map((hours) => new Date(currentHourMs + hours * HOUR_MS));
  const totalMarks = maxMarks.reduce((sum, marks) => sum + marks);
  const scheme = maxMarks.map((marks, index) => ({ label: String(index + 1), maxMarks: marks, topicId }));
  const pdf = buildPdf([
    [title, 'Answer every question, and show your working.', '', ...questions.slice(0, -1)],
    [`${title}, continued`, ...questions.slice(-1)],
  ]);

  server.clock.setTime(opensAt ?? now);
  const exam = { version: 0, kind: 'paper', title, opensAt, closesAt, totalMarks, passPercent: 50 };
  await requireBody(author.put(`/exams/${examId}`, { ...exam, candidateIds: [], groupIds: [groupId] }));
  await requireBody(author.patch(`/papers/${examId}`, { topicIds: [topicId], scheme, areResultsHeld }));
  await requireBody(uploadPaper(author, examId, [{ name: 'paper.pdf', data: pdf }]));
  await requireBody(author.post(`/exams/${examId}/publish`));
  return examId;
}

async function handInSheets(
  { server }: SeedContext,
  examId: string,
  candidates: MemberClient[],
  pages: NamedFile[],
): Promise<string[]> {
  const sheetIds: string[] = [];
  for (const candidate of candidates) {
    server.clock.advanceSeconds(17 * 60);
    sheetIds.push((await requireBody(uploadSheet(candidate, { examId }, pages))).id);
  }
  return sheetIds;
}

async function enterMarksWithoutScans(
  { examiner }: SeedContext,
  examId: string,
  candidates: MemberClient[],
  maxMarks: number[],
): Promise<void> {
  for (const [index, { id: memberId }] of candidates.entries()) {
    const sheet = await requireBody(
      examiner.post('/answer-sheets/unscanned', { id: randomUUID(), examId, memberId }),
    );
    await correctSheet(examiner, sheet.id, { marks: toMarks(varyScores(maxMarks, index)) });
  }
}

async function seedReturnedPaper(context: SeedContext, plan: PaperPlan, pages: NamedFile[]): Promise<void> {
  const { examiner, candidate, candidates, server } = context;
  const examId = await publishPaper(context, plan);
  const [sheetId = ''] = await handInSheets(context, examId, [candidate], pages);
  const correction = {
    pageMarkups: ANSWER_MARKUPS,
    comment:
      'Clear working throughout, Asha. Remember that a square has two roots, and check your last line.',
  };

  server.clock.advanceSeconds(DAY_HOURS * 3600);
  await enterMarksWithoutScans(context, examId, candidates.slice(1, 9), plan.maxMarks);
  await correctSheet(examiner, sheetId, { ...correction, marks: toMarks([4, 4, 4, 2.5, 4]) });
  server.clock.advanceSeconds(DAY_HOURS * 3600);
  await correctSheet(examiner, sheetId, {
    ...correction,
    marks: toMarks([4, 4, 4, 2.5, 6]),
    reason: 'Method marks were missed in question 5.',
  });
}

/** The candidate with a test login has yet to hand in. */
async function seedOpenPaper(context: SeedContext, plan: PaperPlan, pages: NamedFile[]): Promise<void> {
  const { admin, examiner, candidates, server, now } = context;
  const examId = await publishPaper(context, plan);
  const [firstId = '', secondId = '', thirdId = ''] = await handInSheets(
    context,
    examId,
    candidates.slice(1, 8),
    pages,
  );

  server.clock.setTime(new Date(now.getTime() - HOUR_MS / 4));
  await correctSheet(examiner, firstId, { marks: toMarks([4, 4, 4, 2.5, 6]), pageMarkups: ANSWER_MARKUPS });
  await correctSheet(examiner, secondId, { marks: toMarks([4, 3, 4, 2, 5]), pageMarkups: ANSWER_MARKUPS });
  await requireBody(admin.post(`/answer-sheets/${thirdId}/claim`));
}

export async function seedPaper(context: SeedContext): Promise<void> {
  const { topicIds, candidates } = context;
  const algebra = { questions: ALGEBRA_QUESTIONS, maxMarks: ALGEBRA_MAX_MARKS, topicId: topicIds.Algebra };
  const pages = await Promise.all(
    ANSWER_PAGES.map(async (lines) => ({ name: 'page.jpg', data: await drawAnswerPage(lines) })),
  );

  await seedReturnedPaper(
    context,
    { ...algebra, title: 'Algebra paper 1', window: [-9 * DAY_HOURS, -8 * DAY_HOURS] },
    pages,
  );

  const hallTestId = await publishPaper(context, {
    title: 'Chemistry hall test',
    questions: CHEMISTRY_QUESTIONS,
    maxMarks: CHEMISTRY_MAX_MARKS,
    topicId: topicIds.Chemistry,
    window: [-3 * DAY_HOURS, -3 * DAY_HOURS + 2],
    areResultsHeld: true,
  });
  await enterMarksWithoutScans(context, hallTestId, candidates.slice(0, 12), CHEMISTRY_MAX_MARKS);

  await seedOpenPaper(context, { ...algebra, title: 'Algebra paper 2', window: [-5, 3 * DAY_HOURS] }, pages);
}
