import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { getAttempt } from '../lib/attemptsApi';
import { buildResultHtml } from '../lib/pdf/resultDocument';
import { getAttemptReview, type AttemptResult } from '../lib/resultsApi';
import { useApiClient, useDevice } from './useAppServices';
import { useImageDataUriLoader } from './useContentImages';
import { usePdfBrandLoader } from './usePdfBrandLoader';

/** Builds the result's PDF and opens the share sheet. Before release, a candidate's PDF has no key. */
export function useResultExport(): UseMutationResult<void, Error, AttemptResult> {
  const apiClient = useApiClient();
  const device = useDevice();
  const loadBrand = usePdfBrandLoader();
  const loadImageDataUris = useImageDataUriLoader();

  return useMutation({
    mutationFn: async (result: AttemptResult) => {
      const getContent = result.release.isReleased ? getAttemptReview : getAttempt;
      const content = await getContent(apiClient, result.attemptId);
      const imageDataUris = await loadImageDataUris([content.assets]);
      const html = buildResultHtml({ brand: await loadBrand(), result, content, imageDataUris });
      await device.sharePdf({ html, fileName: `${result.examTitle} - ${result.candidate.displayName}.pdf` });
    },
  });
}
