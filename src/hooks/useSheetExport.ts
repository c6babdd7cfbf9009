import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { encodePrintedPage } from '../device/scaledImages';
import { toViewablePages, type ViewablePage } from '../lib/paper/pages';
import { buildSheetHtml } from '../lib/pdf/sheetDocument';
import type { SheetMarks, SheetResult } from '../lib/sheetsApi';
import { useAppServices } from './useAppServices';
import { usePdfBrandLoader } from './usePdfBrandLoader';

const TEMPORARY_PAGE_PATH = 'exports/sheetPage.jpg';

/** Builds the corrected sheet's PDF and opens the share sheet. Pages are embedded for the same reason as the logo. */
export function useSheetExport(): UseMutationResult<void, Error, { sheet: SheetResult; result: SheetMarks }> {
  const { apiClient, device } = useAppServices();
  const loadBrand = usePdfBrandLoader();

  async function embedImage(page: ViewablePage): Promise<ViewablePage> {
    const downloadUri = await device.files.download(page.uri, TEMPORARY_PAGE_PATH);
    try {
      return { ...page, uri: await encodePrintedPage(device.files, downloadUri) };
    } finally {
      await device.files.remove(TEMPORARY_PAGE_PATH);
    }
  }

  return useMutation({
    async mutationFn({ sheet, result }) {
      const pages: ViewablePage[] = [];
      for (const page of toViewablePages(apiClient, sheet.pages, result.pageMarkups))
        pages.push(await embedImage(page));
      const html = buildSheetHtml({ brand: await loadBrand(), sheet, result, pages });
      await device.sharePdf({ html, fileName: `${sheet.examTitle} - ${sheet.candidate.displayName}.pdf` });
    },
  });
}
