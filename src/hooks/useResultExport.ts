import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { buildResultHtml } from '../lib/pdf/resultDocument';
import { getAttemptReview, type AttemptResult } from '../lib/resultsApi';
import { useApiClient, useDevice } from './useAppServices';
import { useImageDataUriLoader } from './useContentImages';
import { usePdfBrandLoader } from './usePdfBrandLoader';

/**
 * Builds the result's PDF and opens the share sheet. Before release it has no questions, because
 * others may still have to sit them.
 */
export function useResultExport(): UseMutationResult<void, Error, AttemptResult> {
  const apiClient = useApiClient();
  const device = useDevice();
  const loadBrand = usePdfBrandLoader();
  const loadImageDataUris = useImageDataUriLoader();

  return useMutation({
    mutationFn: async (result: AttemptResult) => {
      const review = result.release.isReleased ? await getAttemptReview(apiClient, result.attemptId) : null;
      const imageDataUris = await loadImageDataUris(review ? [review.assets] : []);
      const html = buildResultHtml({ brand: await loadBrand(), result, review, imageDataUris });
      await device.sharePdf({ html, fileName: `${result.examTitle} - ${result.candidate.displayName}.pdf` });
    },
  });
}
