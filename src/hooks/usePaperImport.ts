import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { createUploadFiles } from '../device/pagePicker';
import type { ApiClient } from '../lib/apiClient';
import { isApiError } from '../lib/apiError';
import { deleteExam, getExam, saveExam } from '../lib/examsApi';
import {
  buildPaperExamInput,
  buildPaperInput,
  type PaperFormValues,
  type SavedPaperExam,
} from '../lib/paper/paperForm';
import { getPaper, updatePaper, uploadPaper } from '../lib/papersApi';
import { useApiClient, useDevice } from './useAppServices';
import { useAuthoringMutation, type AuthoringMutation } from './useAuthoringMutation';
import { useRefreshPapers } from './usePapers';

type PaperImport = {
  examId: string;
  /** The server's state that the form's edits apply to. Undefined until a new exam is saved. */
  saved: SavedPaperExam | undefined;
  setSaved: (saved: SavedPaperExam) => void;
  save: AuthoringMutation<SavedPaperExam, PaperFormValues>;
  /** Null unless files are being uploaded. */
  uploadProgress: number | null;
};

export async function getSavedPaperExam(apiClient: ApiClient, examId: string): Promise<SavedPaperExam> {
  const [exam, paper] = await Promise.all([getExam(apiClient, examId), getPaper(apiClient, examId)]);
  return { exam, paper };
}

/** Never served from the cache, because a form that starts from a stale version ends in a conflict. */
export function usePaperForEditing(examId: string): UseQueryResult<SavedPaperExam> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ['paperForEditing', examId],
    queryFn: () => getSavedPaperExam(apiClient, examId),
    gcTime: 0,
    staleTime: Infinity,
  });
}

/** Saves a paper exam in its three requests: the exam, its files, then its topics and scheme. */
export function usePaperImport(initial: SavedPaperExam | undefined): PaperImport {
  const device = useDevice();
  const refreshPapers = useRefreshPapers();
  const [examId] = useState(() => initial?.exam.id ?? device.createUuid());
  const [saved, setSavedState] = useState(initial);
  const [uploadProgress, setUploadProgress] = useState<number | null>(null);
  // The first request increments the version even when a later one fails.
  const version = useRef(initial?.exam.version ?? 0);

  function setSaved(nextSaved: SavedPaperExam) {
    version.current = nextSaved.exam.version;
    setSavedState(nextSaved);
  }

  async function uploadFiles(apiClient: ApiClient, values: PaperFormValues) {
    setUploadProgress(0);
    try {
      await uploadPaper(
        apiClient,
        examId,
        await createUploadFiles(device, values.newPages),
        setUploadProgress,
      );
    } catch (error) {
      // A refused file leaves no half-imported exam in the list.
      if (!saved && isApiError(error) && !error.isTransient) {
        await deleteExam(apiClient, examId);
        version.current = 0;
      }
      throw error;
    } finally {
      setUploadProgress(null);
    }
  }

  const save = useAuthoringMutation(async (apiClient, values: PaperFormValues) => {
    version.current = (
      await saveExam(apiClient, examId, buildPaperExamInput(values, version.current))
    ).version;
    if (values.newPages.length > 0) await uploadFiles(apiClient, values);
    const paper = await updatePaper(apiClient, examId, buildPaperInput(values, saved?.paper));

    // The upload changes what blocks publishing.
    const nextSaved = { exam: await getExam(apiClient, examId), paper };
    setSaved(nextSaved);
    refreshPapers();
    return nextSaved;
  });

  return { examId, saved, setSaved, save, uploadProgress };
}
