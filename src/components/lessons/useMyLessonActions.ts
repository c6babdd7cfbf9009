import { useTranslation } from 'react-i18next';

import { useImportLesson, useRemoveLesson } from '../../hooks/useMyLessons';
import { isApiError } from '../../lib/apiError';
import type { LessonSummary } from '../../lib/lessonsApi';
import { useConfirm, useSnackbar } from '../ui';

type MyLessonActions = {
  isImporting: boolean;
  importLesson: () => Promise<void>;
  confirmRemoval: () => Promise<void>;
};

export function useMyLessonActions({ id, title }: LessonSummary): MyLessonActions {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { showMessage, showError } = useSnackbar();
  const importMutation = useImportLesson();
  const removeMutation = useRemoveLesson();

  async function importLesson() {
    try {
      await importMutation.mutateAsync(id);
      showMessage(t('lessons.imported'));
    } catch (error) {
      if (isApiError(error)) showError(error);
      else showMessage(t('lessons.downloadFailed'));
    }
  }

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      title: t('lessons.remove.title'),
      message: t('lessons.remove.message', { title }),
      confirmLabel: t('common.remove'),
      destructive: true,
    });
    if (isConfirmed)
      await removeMutation.mutateAsync(id).then(() => showMessage(t('lessons.remove.done')), showError);
  }

  // A list recycles its rows, so the pending import may belong to the row's previous lesson.
  return {
    isImporting: importMutation.isPending && importMutation.variables === id,
    importLesson,
    confirmRemoval,
  };
}
