import { randomUUID } from 'node:crypto';

import { expect, type Locator, type Page } from '@playwright/test';

import type { RequestBody } from '../../src/lib/apiTypes';
import type { Attempt } from '../../src/lib/attemptsApi';
import type { Account, TestInstitute } from './accounts';

const HOUR_MS = 3_600_000;

export type QuestionDraft = Pick<
  RequestBody<'saveQuestion'>,
  'type' | 'stem' | 'options' | 'correct' | 'marks'
> & {
  topic: string;
  explanation?: string;
  flashCard?: string;
};

export const SINGLE_QUESTION: QuestionDraft = {
  type: 'single',
  topic: 'Cell biology',
  stem: "Which organelle produces most of a cell's ATP during aerobic respiration?",
  options: ['Ribosome', 'Mitochondrion', 'Golgi apparatus', 'Smooth endoplasmic reticulum'],
  correct: 1,
  marks: 1,
};

export const MULTI_QUESTION: QuestionDraft = {
  type: 'multi',
  topic: 'Cell biology',
  stem: 'Which of these are found in plant cells but not in animal cells?',
  options: ['Cell wall', 'Nucleus', 'Chloroplast', 'Ribosome'],
  correct: [0, 2],
  marks: 1,
};

export const FILL_QUESTION: QuestionDraft = {
  type: 'fill',
  topic: 'Genetics',
  stem: 'In DNA, adenine pairs with [[1]].',
  options: [],
  correct: [['thymine']],
  marks: 1,
};

export const DRAG_DROP_QUESTION: QuestionDraft = {
  type: 'dragdrop',
  topic: 'Photosynthesis',
  stem: 'Plants take in [[1]] and water, and use [[2]] to make [[3]] and [[4]].',
  options: ['carbon dioxide', 'light', 'glucose', 'oxygen', 'nitrogen', 'starch'],
  correct: [0, 1, 2, 3],
  marks: 2,
};

/** Publishes an open, 30-minute exam for a new candidate. */
export async function publishExamForCandidate(
  institute: TestInstitute,
  questions: QuestionDraft[],
  settings: Partial<RequestBody<'saveExam'>> = {},
): Promise<{ examId: string; candidate: Account }> {
  const { api } = institute.admin;
  const candidate = await institute.addMember('candidate', 'Asha Rao');
  const topicIds = new Map(questions.map(({ topic }) => [topic, randomUUID()]));
  for (const [name, id] of topicIds) await api.put('/topics/{id}', { path: { id }, body: { name } });

  const questionIds: string[] = [];
  for (const { topic, ...question } of questions) {
    const body = { explanation: '', ...question, version: 0, topicId: topicIds.get(topic) };
    const path = { id: randomUUID() };
    await api.put('/questions/{id}', { path, body: body as RequestBody<'saveQuestion'> });
    questionIds.push(path.id);
  }

  const path = { id: randomUUID() };
  await api.put('/exams/{id}', {
    path,
    body: {
      version: 0,
      kind: 'online',
      title: 'Biology midterm',
      questionIds,
      candidateIds: [candidate.member.id],
      durationMin: 30,
      allowPause: false,
      allowBookmark: false,
      proctored: false,
      opensAt: new Date(Date.now() - HOUR_MS).toISOString(),
      closesAt: new Date(Date.now() + HOUR_MS).toISOString(),
      answerRelease: 'afterSubmit',
      learnModeAvailability: 'afterRelease',
      ...settings,
    },
  });
  await api.post('/exams/{id}/publish', { path });
  return { examId: path.id, candidate };
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export function chooseOption(page: Page, text: string): Promise<void> {
  return page.getByLabel(new RegExp(`^[A-Z]\\. ${text}$`)).click();
}

/** Starts the featured exam from the candidate's home screen. */
export async function startExam(page: Page): Promise<void> {
  await pressButton(page, 'View exam');
  await pressButton(page, 'Start exam');
  await expect(page.getByText(/^Question 1 of/)).toBeVisible();
}

export async function submitExam(page: Page): Promise<void> {
  await pressButton(page, 'All questions');
  await pressButton(page, 'Finish exam');
  await pressButton(page, 'Submit');
}

export function getChip(page: Page, text: string): Locator {
  return page.getByRole('radio', { name: text, exact: true });
}

export function getBlank(page: Page, blankNumber: number): Locator {
  return page.getByRole('button', { name: new RegExp(`^Blank ${blankNumber}\\b`) });
}

export async function fillBlankByTapping(page: Page, chipText: string, blankNumber: number): Promise<void> {
  await getChip(page, chipText).click();
  await getBlank(page, blankNumber).click();
  await expect(getBlank(page, blankNumber)).toHaveText(chipText);
}

async function getCentre(locator: Locator): Promise<{ x: number; y: number }> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** A blank above the screen is reached as a user would: by holding the chip at the top edge. */
export async function fillBlankByDragging(page: Page, chipText: string, blankNumber: number): Promise<void> {
  const blank = getBlank(page, blankNumber);
  await getChip(page, chipText).hover();
  const start = await getCentre(getChip(page, chipText));
  const topEdgeY = (await getCentre(page.getByText(/^Question \d+ of/))).y + 20;
  const isClearOfEdge = async () => (await getCentre(blank)).y > topEdgeY + 40;

  await page.mouse.down();
  await page.mouse.move(start.x, start.y - 10, { steps: 5 });
  if (!(await isClearOfEdge())) {
    await page.mouse.move(start.x, topEdgeY, { steps: 5 });
    await expect.poll(isClearOfEdge, { intervals: [20] }).toBe(true);
    await page.mouse.move(start.x, topEdgeY + 100);
  }
  const target = await getCentre(blank);
  await page.mouse.move(target.x, target.y, { steps: 5 });
  await page.mouse.up();
  await expect(blank).toHaveText(chipText);
}

export async function dragBlank(page: Page, blankNumber: number, target: Locator): Promise<void> {
  const end = await getCentre(target);
  await getBlank(page, blankNumber).hover();
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 10 });
  await page.mouse.up();
}

export async function fetchOpenAttempt({ api }: Account, examId: string): Promise<Attempt> {
  const { openAttemptId } = await api.get('/my/exams/{id}', { path: { id: examId } });
  if (!openAttemptId) throw new Error(`exam ${examId} has no open attempt`);
  return api.get('/attempts/{id}', { path: { id: openAttemptId } });
}
