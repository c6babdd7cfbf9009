import { randomUUID } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';

import type { PaperInput } from '../../src/lib/papersApi';
import { createUploadFile, type Account } from './accounts';

export type PickedFile = { name: string; mimeType: string; buffer: Buffer };

const HOUR_MS = 60 * 60_000;

const TWO_QUESTION_SCHEME = [
  { label: '1', maxMarks: 4 },
  { label: '2', maxMarks: 6 },
];

/** Draws a JPEG of a written page with the browser's canvas. */
export async function drawPage(
  page: Page,
  lines: string[],
  size = { width: 620, height: 877 },
): Promise<PickedFile> {
  const dataUri = await page.evaluate(
    ({ texts, width, height }) => {
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      const context = canvas.getContext('2d');
      if (!context) throw new Error('canvas has no 2d context');
      context.fillStyle = '#fffdf7';
      context.fillRect(0, 0, width, height);
      context.fillStyle = '#27357a';
      context.font = `italic ${width / 16}px serif`;
      texts.forEach((text, index) => context.fillText(text, width / 10, ((index + 2) * width) / 10));
      return canvas.toDataURL('image/jpeg');
    },
    { texts: lines, ...size },
  );
  return {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from(dataUri.split(',')[1] ?? '', 'base64'),
  };
}

export async function pickFiles(
  page: Page,
  source: 'Camera' | 'Photos' | 'Files',
  files: PickedFile[],
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: source, exact: true }).click();
  await (await fileChooser).setFiles(files);
}

function toUploadFiles(files: PickedFile[]) {
  return files.map(({ name, mimeType, buffer }) => createUploadFile(name, mimeType, buffer));
}

/** Publishes "Algebra paper", worth 10 marks and open now. Resolves to the exam's ID. */
export async function publishPaperExam(
  { api }: Account,
  candidates: Account[],
  pages: PickedFile[],
  paper: PaperInput = { scheme: TWO_QUESTION_SCHEME },
): Promise<string> {
  const path = { id: randomUUID() };
  const body = {
    version: 0,
    kind: 'paper' as const,
    title: 'Algebra paper',
    totalMarks: 10,
    opensAt: new Date(Date.now() - HOUR_MS).toISOString(),
    closesAt: new Date(Date.now() + HOUR_MS).toISOString(),
    candidateIds: candidates.map(({ member }) => member.id),
  };
  await api.put('/exams/{id}', { path, body });
  await api.patch('/papers/{id}', { path, body: paper });
  await api.upload('put', '/papers/{id}/files', { path, files: { files: toUploadFiles(pages) } });
  await api.post('/exams/{id}/publish', { path });
  return path.id;
}

/** Resolves to the sheet's ID. */
export async function handInSheet({ api }: Account, examId: string, pages: PickedFile[]): Promise<string> {
  const sheet = await api.upload('post', '/answer-sheets', {
    fields: { id: randomUUID(), examId },
    files: { pages: toUploadFiles(pages) },
  });
  return sheet.id;
}

/** The zoomable page of the viewer or the correction screen. Its name describes its annotations. */
export function getPageCanvas(page: Page): Locator {
  return page.getByRole('img', { name: /^Page \d+ of \d+/ });
}

/** Drags through points that are relative to the top left corner of the page canvas. */
export async function dragOnPage(
  page: Page,
  [start, ...points]: [[number, number], ...[number, number][]],
): Promise<void> {
  const box = await getPageCanvas(page).boundingBox();
  if (!box) throw new Error('page canvas is not visible');
  await page.mouse.move(box.x + start[0], box.y + start[1]);
  await page.mouse.down();
  for (const [x, y] of points) await page.mouse.move(box.x + x, box.y + y, { steps: 5 });
  await page.mouse.up();
}
