import { test, type Page } from '@playwright/test';
import { extractText } from 'unpdf';

import { readSharedPdfHtml } from './app';

/** Prints the HTML that the app handed to the PDF printer, and returns the text of each page. */
export async function printSharedPdf(page: Page): Promise<string[]> {
  const html = await readSharedPdfHtml(page);
  const printPage = await page.context().newPage();
  await printPage.setContent(html);
  const pdf = await printPage.pdf({ preferCSSPageSize: true, path: test.info().outputPath('export.pdf') });
  const { text } = await extractText(new Uint8Array(pdf));
  return text.map((pageText) => pageText.replace(/\s+/g, ' '));
}
