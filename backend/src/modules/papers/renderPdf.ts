import { fork } from 'node:child_process';
import path from 'node:path';
import pLimit from 'p-limit';
import { ApiError } from '../../errors.js';

export type PageImage = { data: Uint8Array; width: number; height: number };

export type PdfRenderRequest = { filePath: string; maxPageCount: number; maxDimension: number };

export type PdfRenderResponse =
  { pages: PageImage[] } | { failure: 'encrypted' | 'damaged' | 'tooManyPages' | 'timeout' };

const RENDER_TIMEOUT_MS = 240_000;
const PROCESS_MODULE_URL = new URL(`pdfProcess${path.extname(import.meta.url)}`, import.meta.url);

const limitConcurrency = pLimit(2);

/**
 * PDFium blocks for up to 400 ms a page, and its WebAssembly memory never shrinks.
 * A process per file keeps both out of the server, and can be killed at the timeout.
 */
function runRenderProcess(request: PdfRenderRequest): Promise<PdfRenderResponse> {
  return new Promise((resolve, reject) => {
    const child = fork(PROCESS_MODULE_URL, { serialization: 'advanced', timeout: RENDER_TIMEOUT_MS });
    child.once('message', resolve);
    child.once('error', reject);
    child.once('close', (exitCode, signal) => {
      if (child.killed) resolve({ failure: 'timeout' });
      else reject(new Error(`PDF process ended with ${signal ?? exitCode} before it responded`));
    });
    child.send(request);
  });
}

/** Resolves to one JPEG per page, or to null when the PDF has more than `maxPageCount` pages. */
export async function renderPdf(request: PdfRenderRequest): Promise<PageImage[] | null> {
  const response = await limitConcurrency(() => runRenderProcess(request));
  if ('pages' in response) return response.pages;

  switch (response.failure) {
    case 'tooManyPages':
      return null;
    case 'encrypted':
      throw new ApiError(400, 'pdf_encrypted', 'PDF requires a password');
    case 'damaged':
      throw new ApiError(400, 'pdf_damaged', 'PDF is truncated or malformed');
    case 'timeout':
      throw new ApiError(413, 'pdf_too_complex', `PDF did not render within ${RENDER_TIMEOUT_MS} ms`);
  }
}
