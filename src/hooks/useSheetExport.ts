import { useMutation, type UseMutationResult } from '@tanstack/react-query';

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
    const base64 = await device.files.readBase64(await device.files.download(page.uri, TEMPORARY_PAGE_PATH));
    await device.files.remove(TEMPORARY_PAGE_PATH);
    return { ...page, uri: `data:image/jpeg;base64,${base64}` };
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
