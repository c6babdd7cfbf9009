import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { isApiError } from '../lib/apiError';
import { toViewablePages, type ViewablePage } from '../lib/paper/pages';
import { getMyPaper, type CandidatePaper } from '../lib/papersApi';
import { createSavedPapers, type SavedPapers } from '../sync/savedPapers';
import { useApiClient, useAppServices, useDevice } from './useAppServices';
import { useRefreshPapers } from './usePapers';
import { useMember } from './useSession';

export type ReadablePaper = CandidatePaper & { viewablePages: ViewablePage[]; isDownloaded: boolean };

/** Timers overflow after 24 days, and a distant opening time may be changed meanwhile. */
const MAX_REFETCH_DELAY_MS = 10 * 60_000;
const MAX_JITTER_MS = 3000;

function useSavedPapers(): SavedPapers {
  return createSavedPapers(useDevice().files, useMember().id);
}

/** The time until the paper opens or closes by the server's clock, spread so that a class does not ask at once. */
function getRefetchDelayMs(paper: CandidatePaper | undefined): number | false {
  if (!paper || paper.availability === 'closed') return false;
  const changesAt = paper.availability === 'upcoming' ? paper.opensAt : paper.closesAt;
  const serverTimeMs = Date.parse(paper.serverTime);
  // Derived from the response, because TanStack Query restarts its timer whenever the delay changes.
  const jitterMs = 1 + (serverTimeMs % MAX_JITTER_MS);
  return Math.min(Date.parse(changesAt) - serverTimeMs + jitterMs, MAX_REFETCH_DELAY_MS);
}

/** Falls back to the downloaded paper when the server cannot be reached. */
export function useCandidatePaper(examId: string): UseQueryResult<ReadablePaper> {
  const apiClient = useApiClient();
  const savedPapers = useSavedPapers();

  async function loadPaper(): Promise<ReadablePaper> {
    const savedPaper = await savedPapers.find(examId);
    const paper = await getMyPaper(apiClient, examId).catch((error: unknown) => {
      if (savedPaper && isApiError(error) && error.isTransient) return savedPaper;
      throw error;
    });
    const localPages = await savedPapers.getPages(paper);
    if (localPages) await savedPapers.updateDetails(paper);
    return {
      ...paper,
      viewablePages: localPages ?? toViewablePages(apiClient, paper.pages),
      isDownloaded: localPages !== null,
    };
  }

  return useQuery({
    queryKey: ['papers', 'mine', examId],
    queryFn: loadPaper,
    refetchInterval: ({ state }) => getRefetchDelayMs(state.data),
  });
}

export function useDownloadedPapers(): UseQueryResult<CandidatePaper[]> {
  return useQuery({ queryKey: ['papers', 'downloaded'], queryFn: useSavedPapers().list });
}

export function useDownloadPaper(): UseMutationResult<void, Error, CandidatePaper> & { progress: number } {
  const apiClient = useApiClient();
  const savedPapers = useSavedPapers();
  const [progress, setProgress] = useState(0);
  const mutation = useMutation({
    mutationFn: (paper: CandidatePaper) => savedPapers.download(apiClient, paper, setProgress),
    onSuccess: useRefreshPapers(),
  });
  return { ...mutation, progress };
}

export function useShareOriginalPaper(title: string): UseMutationResult<void, Error, string> {
  const { apiClient, device } = useAppServices();
  const savedPapers = useSavedPapers();
  return useMutation({
    async mutationFn(originalUrl) {
      const uri = await savedPapers.getOriginal(apiClient, originalUrl);
      await device.shareFile({ uri, name: `${title}.pdf`, type: 'application/pdf' });
    },
  });
}
