import { ApiError } from '../../errors.js';
import { createTaskRunner, TaskAbortedError } from '../../subprocess/taskProcess.js';

export type PageImage = { data: Uint8Array; width: number; height: number };

export type PdfRenderRequest = { filePath: string; maxPageCount: number; maxDimension: number };

export type PdfRenderResponse =
  { pages: PageImage[] } | { failure: 'encrypted' | 'damaged' | 'tooManyPages' };

const RENDER_TIMEOUT_MS = 240_000;

// PDFium blocks for up to 400 ms a page, and its WebAssembly memory never shrinks.
const renderInSubprocess = createTaskRunner<PdfRenderRequest, PdfRenderResponse>(
  new URL('./pdfProcess.js', import.meta.url),
  { timeoutMs: RENDER_TIMEOUT_MS, maxHeapMegabytes: 1024, isProcessReused: false },
);

/** A process that died for another reason, such as a restart, stays a server error so that the app retries. */
function translateTimeout(error: unknown): never {
  if (!(error instanceof TaskAbortedError && error.isTimeout)) throw error;
  throw new ApiError(413, 'pdf_too_complex', `PDF did not render within ${RENDER_TIMEOUT_MS} ms`);
}

/** Resolves to one JPEG per page, or to null when the PDF has more than `maxPageCount` pages. */
export async function renderPdf(request: PdfRenderRequest): Promise<PageImage[] | null> {
  const response = await renderInSubprocess(request).catch(translateTimeout);
  if ('pages' in response) return response.pages;

  switch (response.failure) {
    case 'tooManyPages':
      return null;
    case 'encrypted':
      throw new ApiError(400, 'pdf_encrypted', 'PDF requires a password');
    case 'damaged':
      throw new ApiError(400, 'pdf_damaged', 'PDF is truncated or malformed');
  }
}
