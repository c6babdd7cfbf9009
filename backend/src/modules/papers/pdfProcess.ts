// The entry point of the child process that `renderPdf` forks.
import { readFile } from 'node:fs/promises';
import { constants, getPriority, setPriority } from 'node:os';
import { PDFiumLibrary, type PDFiumDocument, type PDFiumPage } from '@hyzyla/pdfium';
import sharp from 'sharp';
import { serveTasks } from '../../subprocess/taskProcess.js';
import type { PageImage, PdfRenderRequest, PdfRenderResponse } from './renderPdf.js';

const TRAILER_SEARCH_BYTES = 4096;

async function renderPage(page: PDFiumPage, maxDimension: number): Promise<PageImage> {
  const { originalWidth, originalHeight } = page.getOriginalSize();
  const scale = maxDimension / Math.max(originalWidth, originalHeight);
  const { data, width, height } = await page.render({ scale, render: 'bitmap', renderFormFields: true });
  const jpeg = await sharp(data, { raw: { width, height, channels: 4 } })
    .jpeg({ quality: 82 })
    .toBuffer();
  return { data: jpeg, width, height };
}

async function renderDocument(
  document: PDFiumDocument,
  request: PdfRenderRequest,
): Promise<PdfRenderResponse> {
  const pageCount = document.getPageCount();
  if (pageCount === 0) return { failure: 'damaged' };
  if (pageCount > request.maxPageCount) return { failure: 'tooManyPages' };

  const pages: PageImage[] = [];
  for (const page of document.pages()) pages.push(await renderPage(page, request.maxDimension));
  return { pages };
}

async function renderFile(request: PdfRenderRequest): Promise<PdfRenderResponse> {
  const data = await readFile(request.filePath);
  // PDFium repairs a truncated file and would render its missing pages blank.
  if (!data.subarray(-TRAILER_SEARCH_BYTES).includes('%%EOF')) return { failure: 'damaged' };

  const library = await PDFiumLibrary.init();
  try {
    return await renderDocument(await library.loadDocument(data), request);
  } catch (error) {
    return { failure: /password|security/i.test(String(error)) ? 'encrypted' : 'damaged' };
  }
}

// The server's requests take precedence over rendering. Only root may lower a nice value.
setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
sharp.cache(false);

serveTasks(renderFile);
