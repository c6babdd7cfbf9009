import { randomUUID } from 'node:crypto';
import type { Test } from 'supertest';
import type { Correction } from '../src/modules/sheets/correctionSchemas.js';
import { requireBody, type ApiClient } from './apiClient.js';

export type NamedFile = { name: string; data: Buffer };

function attachFiles(request: Test, fieldName: string, files: NamedFile[]): Test {
  for (const { name, data } of files) request.attach(fieldName, data, name);
  return request;
}

export function uploadPaper(author: ApiClient, examId: string, files: NamedFile[]): Test {
  return attachFiles(author.put(`/papers/${examId}/files`), 'files', files);
}

export function uploadSheet(
  client: ApiClient,
  fields: { examId: string; id?: string; memberId?: string },
  files: NamedFile[],
): Test {
  return attachFiles(client.post('/answer-sheets').field({ id: randomUUID(), ...fields }), 'pages', files);
}

/** Opens the sheet and saves its marks, which amends a corrected sheet. */
export async function correctSheet(
  examiner: ApiClient,
  sheetId: string,
  correction: Partial<Correction> & { reason?: string },
): Promise<void> {
  const { uploadId, version } = await requireBody(examiner.post(`/answer-sheets/${sheetId}/claim`));
  const body = { id: randomUUID(), uploadId, version, ...correction };
  await requireBody(examiner.post(`/answer-sheets/${sheetId}/marks`, body));
}
