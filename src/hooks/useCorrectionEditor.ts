import { useState } from 'react';
import { useStore } from 'zustand';

import { ApiError } from '../lib/apiError';
import { filterMarks, getMarkup, setScore, sumScores, updateMarkup } from '../lib/paper/correctionEdits';
import type { Annotation, Correction, SheetCorrection } from '../lib/sheetsApi';
import { useAppServices } from './useAppServices';

export type DraftStatus = 'saved' | 'saving' | 'onPhone' | 'unsaved' | 'refused';

export type CorrectionEditor = {
  correction: Correction;
  totalScore: number;
  isDirty: boolean;
  draftStatus: DraftStatus;
  /** Why the server refused the latest draft. */
  draftError: ApiError | undefined;
  canUndo: boolean;
  setScore: (label: string, score: number) => void;
  setComment: (comment: string) => void;
  setAnnotations: (pageIndex: number, annotations: Annotation[]) => void;
  rotatePage: (pageIndex: number) => void;
  /** Reverts the latest change of annotations, and returns the index of its page. */
  undo: () => number | undefined;
};

type UndoStep = { pageIndex: number; annotations: Annotation[] };

const DRAFT_STATUSES = {
  waiting: 'saving',
  sending: 'saving',
  retrying: 'onPhone',
  refused: 'refused',
} as const;

/** Holds the correction being edited, and queues each change as a draft unless it amends a saved result. */
export function useCorrectionEditor(sheet: SheetCorrection): CorrectionEditor {
  const { correctionDrafts } = useAppServices().paper;
  const [editedCorrection, setEditedCorrection] = useState<Correction>();
  const [undoSteps, setUndoSteps] = useState<UndoStep[]>([]);
  const [hasStorageFailed, setHasStorageFailed] = useState(false);
  const queuedDraft = useStore(correctionDrafts.store, ({ uploads }) =>
    uploads.find(({ id }) => id === sheet.id),
  );

  const latestCorrection = editedCorrection ?? sheet.correction;
  const correction = { ...latestCorrection, marks: filterMarks(latestCorrection.marks, sheet.scheme) };
  const queuedDraftStatus = queuedDraft ? DRAFT_STATUSES[queuedDraft.status] : 'saved';
  const refusal = queuedDraft?.refusal;

  function applyChange(nextCorrection: Correction) {
    setEditedCorrection(nextCorrection);
    if (sheet.state === 'corrected') return;
    correctionDrafts.enqueue({ id: sheet.id, payload: { ...nextCorrection, uploadId: sheet.uploadId } }).then(
      () => setHasStorageFailed(false),
      () => setHasStorageFailed(true),
    );
  }

  return {
    correction,
    totalScore: sumScores(correction.marks.map((mark) => mark.score)),
    isDirty: editedCorrection !== undefined,
    draftStatus: hasStorageFailed ? 'unsaved' : queuedDraftStatus,
    draftError: refusal && new ApiError(refusal.status, refusal.body),
    canUndo: undoSteps.length > 0,
    setScore: (label, score) => applyChange(setScore(correction, label, score)),
    setComment: (comment) => applyChange({ ...correction, comment }),
    setAnnotations(pageIndex, annotations) {
      setUndoSteps([...undoSteps, { pageIndex, annotations: getMarkup(correction, pageIndex).annotations }]);
      applyChange(updateMarkup(correction, pageIndex, { annotations }));
    },
    rotatePage(pageIndex) {
      const quarterTurns = (getMarkup(correction, pageIndex).quarterTurns + 1) % 4;
      applyChange(updateMarkup(correction, pageIndex, { quarterTurns }));
    },
    undo() {
      const step = undoSteps.at(-1);
      if (!step) return undefined;
      setUndoSteps(undoSteps.slice(0, -1));
      applyChange(updateMarkup(correction, step.pageIndex, { annotations: step.annotations }));
      return step.pageIndex;
    },
  };
}
