import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import type { CorrectionEditor } from '../../hooks/useCorrectionEditor';
import { useClaimNextSheet, useReleaseSheet, useSaveMarks } from '../../hooks/useSheets';
import { isCorrectionEmpty } from '../../lib/paper/correctionEdits';
import type { SheetCorrection } from '../../lib/sheetsApi';
import type { StackScreenProps } from '../../navigation/types';
import { playSuccessHaptic } from '../../utils/haptics';
import { formatScore } from '../../utils/numbers';
import { useConfirm, useDiscardGuard, useSnackbar } from '../ui';

type CorrectionActions = {
  isSaving: boolean;
  saveError: Error | null;
  save: (options: { opensNext: boolean; reason?: string }) => Promise<void>;
  release: () => Promise<void>;
};

/** The ways in which an examiner finishes with a sheet. */
export function useCorrectionActions(sheet: SheetCorrection, editor: CorrectionEditor): CorrectionActions {
  const { t } = useTranslation();
  const navigation = useNavigation<StackScreenProps<'SheetCorrection'>['navigation']>();
  const confirm = useConfirm();
  const { showMessage, showError } = useSnackbar();
  const saveMarks = useSaveMarks(sheet);
  const claimNextSheet = useClaimNextSheet();
  const releaseSheet = useReleaseSheet(sheet.id);

  const isAmendment = sheet.state === 'corrected';
  const { leaveWithoutPrompt } = useDiscardGuard(
    editor.isDirty && (isAmendment || editor.draftStatus === 'unsaved'),
  );
  const leave = () => leaveWithoutPrompt(() => navigation.goBack());
  const savedValues = {
    name: sheet.candidate.displayName,
    score: formatScore(editor.totalScore, sheet.totalMarks),
  };

  // A sheet that was only looked at returns to the queue, so that it blocks neither colleagues nor a re-upload.
  const releaseUntouchedSheet = useEffectEvent(() => {
    const isUntouched = !isAmendment && isCorrectionEmpty(editor.correction);
    if (isUntouched && saveMarks.isIdle && releaseSheet.isIdle) releaseSheet.mutate();
  });
  useEffect(() => navigation.addListener('beforeRemove', () => releaseUntouchedSheet()), [navigation]);

  function openNextSheet() {
    claimNextSheet.mutate(sheet.examId, {
      onSuccess(sheetId) {
        showMessage(t(sheetId ? 'paper.correction.saved' : 'paper.correction.savedLast', savedValues));
        if (sheetId) navigation.setParams({ sheetId });
        else leave();
      },
      onError: finishSaving,
    });
  }

  function finishSaving() {
    showMessage(t('paper.correction.saved', savedValues));
    leave();
  }

  async function confirmUnmarkedRows(): Promise<boolean> {
    const count = sheet.scheme.length - editor.correction.marks.length;
    if (count === 0) return true;
    return confirm({
      title: t('paper.correction.unmarkedTitle', { count }),
      message: t('paper.correction.unmarkedMessage'),
      confirmLabel: t('paper.correction.saveAnyway'),
      cancelLabel: t('paper.correction.keepMarking'),
    });
  }

  return {
    isSaving: saveMarks.isPending || claimNextSheet.isPending,
    saveError: saveMarks.error,
    async save({ opensNext, reason }) {
      if (!(await confirmUnmarkedRows())) return;
      saveMarks.mutate(
        { ...editor.correction, reason },
        {
          onSuccess() {
            playSuccessHaptic();
            if (opensNext) openNextSheet();
            else finishSaving();
          },
        },
      );
    },
    async release() {
      const isConfirmed = await confirm({
        title: t('paper.claim.releaseTitle', { name: sheet.candidate.displayName }),
        message: t(
          sheet.pageCount > 0 ? 'paper.claim.releaseMessage' : 'paper.claim.releaseUnscannedMessage',
        ),
        confirmLabel: t('paper.claim.release'),
        destructive: sheet.pageCount === 0,
      });
      if (isConfirmed) releaseSheet.mutate(undefined, { onSuccess: leave, onError: showError });
    },
  };
}
