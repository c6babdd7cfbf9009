import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useStore } from 'zustand';

import { createUploadFiles, type DraftPage } from '../device/pagePicker';
import type { QueuedUpload } from '../sync/memberUploads';
import { getPageDraftDirectory, readPageDraft, writePageDraft } from '../sync/pageDrafts';
import { useAppServices } from './useAppServices';
import { useMember } from './useSession';

export type SheetUpload = QueuedUpload<unknown>;

type PageDraft = {
  query: UseQueryResult<DraftPage[]>;
  setPages: (pages: DraftPage[]) => void;
  hasStorageFailed: boolean;
  handIn: UseMutationResult<void, Error, DraftPage[]>;
};

function getQueueId(examId: string, candidateId: string): string {
  return `${examId}/${candidateId}`;
}

/** The candidate's sheet that is queued on this phone, if any. */
export function useSheetUpload(examId: string, candidateId: string): SheetUpload | undefined {
  const { store } = useAppServices().paper.sheetUploads;
  return useStore(store, ({ uploads }) => uploads.find(({ id }) => id === getQueueId(examId, candidateId)));
}

/** The pages collected for a candidate's sheet. They persist until the server has the sheet. */
export function usePageDraft(examId: string, candidateId: string): PageDraft {
  const { device, paper } = useAppServices();
  const queryClient = useQueryClient();
  const draftDirectory = getPageDraftDirectory(useMember().id, examId, candidateId);
  const queryKey = ['pageDraft', draftDirectory];
  // Mutations of one scope run in call order.
  const scope = { id: draftDirectory };

  const query = useQuery({
    queryKey,
    queryFn: () => readPageDraft(device.files, draftDirectory),
    staleTime: Infinity,
    gcTime: 0,
  });
  const write = useMutation({
    scope,
    mutationFn: (pages: DraftPage[]) => writePageDraft(device.files, draftDirectory, pages),
  });
  const handIn = useMutation({
    scope,
    mutationFn: async (pages: DraftPage[]) =>
      paper.sheetUploads.enqueue({
        id: getQueueId(examId, candidateId),
        payload: { handIn: { id: device.createUuid(), examId, memberId: candidateId }, draftDirectory },
        files: await createUploadFiles(device, pages),
      }),
  });

  return {
    query,
    handIn,
    hasStorageFailed: write.isError,
    setPages(pages) {
      queryClient.setQueryData(queryKey, pages);
      write.mutate(pages);
    },
  };
}
