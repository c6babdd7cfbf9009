import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useRef } from 'react';

import {
  claimNextSheet,
  claimSheet,
  createUnscannedSheet,
  getSheetResult,
  listSheets,
  releaseSheet,
  saveCorrectionDraft,
  saveSheetMarks,
  type Correction,
  type SheetCorrection,
  type SheetQuery,
  type SheetResult,
  type SheetSummary,
} from '../lib/sheetsApi';
import { useApiClient, useAppServices } from './useAppServices';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useRefreshPapers } from './usePapers';
import { useMember } from './useSession';

export function useSheets(
  filter: Pick<SheetQuery, 'status' | 'examId' | 'search'>,
): PagedQuery<SheetSummary> {
  const apiClient = useApiClient();
  return usePagedQuery({
    queryKey: ['papers', 'sheets', filter],
    fetchPage: (cursor) => listSheets(apiClient, { ...filter, cursor }),
  });
}

export function useSheetResult(sheetId: string): UseQueryResult<SheetResult> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ['papers', 'result', sheetId],
    queryFn: () => getSheetResult(apiClient, sheetId),
  });
}

/** Opens, and so claims, a sheet. A draft that has not reached the server takes the place of the server's. */
export function useOpenedSheet(sheetId: string): UseQueryResult<SheetCorrection> {
  const { apiClient, paper } = useAppServices();
  const member = useMember();
  const refreshPapers = useRefreshPapers();

  return useQuery({
    queryKey: ['correction', sheetId],
    async queryFn() {
      const unsentDraft = (await paper.correctionDrafts.list()).find(({ id }) => id === sheetId);
      const sheet = await claimSheet(apiClient, sheetId);
      refreshPapers();
      if (!unsentDraft) return sheet;

      const { uploadId, ...correction } = unsentDraft.payload;
      if (uploadId !== sheet.uploadId || sheet.state === 'corrected') {
        await paper.correctionDrafts.remove(sheetId);
        return sheet;
      }
      if (sheet.claim?.memberId !== member.id) return sheet;
      if (unsentDraft.status === 'refused')
        await paper.correctionDrafts.enqueue({ id: sheetId, payload: unsentDraft.payload });
      return { ...sheet, correction };
    },
    // Fetching claims the sheet, so it happens only when the examiner opens or reloads it.
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useClaimNextSheet(): UseMutationResult<string | null, Error, string> {
  const apiClient = useApiClient();
  return useMutation({
    mutationFn: (examId) => claimNextSheet(apiClient, examId),
    onSettled: useRefreshPapers(),
  });
}

export function useCreateUnscannedSheet(examId: string): UseMutationResult<SheetCorrection, Error, string> {
  const { apiClient, device } = useAppServices();
  return useMutation({
    mutationFn: (memberId) => createUnscannedSheet(apiClient, { id: device.createUuid(), examId, memberId }),
    onSettled: useRefreshPapers(),
  });
}

/** Sends a queued draft first, because the server accepts drafts only from the member who holds the sheet. */
export function useReleaseSheet(sheetId: string): UseMutationResult<void, Error, void> {
  const { apiClient, paper } = useAppServices();
  return useMutation({
    async mutationFn() {
      const unsentDraft = (await paper.correctionDrafts.list()).find(({ id }) => id === sheetId);
      if (unsentDraft && !unsentDraft.refusal) {
        await saveCorrectionDraft(apiClient, sheetId, unsentDraft.payload);
        await paper.correctionDrafts.remove(sheetId);
      }
      await releaseSheet(apiClient, sheetId);
    },
    onSettled: useRefreshPapers(),
  });
}

export function useSaveMarks(
  sheet: SheetCorrection,
): UseMutationResult<SheetSummary, Error, Correction & { reason?: string }> {
  const { apiClient, device, paper } = useAppServices();
  const lastRequest = useRef({ content: '', id: '' });

  return useMutation({
    async mutationFn(marks) {
      // Saving the same marks again keeps the request ID, so a lost response does not become a conflict.
      const content = JSON.stringify(marks);
      if (content !== lastRequest.current.content) lastRequest.current = { content, id: device.createUuid() };

      const { id, uploadId, version } = sheet;
      const summary = await saveSheetMarks(apiClient, id, {
        ...marks,
        id: lastRequest.current.id,
        uploadId,
        version,
      });
      await paper.correctionDrafts.remove(id);
      return summary;
    },
    onSettled: useRefreshPapers(),
  });
}
