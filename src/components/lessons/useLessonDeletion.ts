import { useTranslation } from 'react-i18next';

import { useDeleteLesson } from '../../hooks/useLessons';
import type { LessonSummary } from '../../lib/lessonsApi';
import { useConfirm, useSnackbar } from '../ui';

/** Returns a function that asks for confirmation and then deletes the lesson. */
export function useLessonDeletion(onDeleted: () => void): (lesson: LessonSummary) => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { showMessage, showError } = useSnackbar();
  const deleteMutation = useDeleteLesson();

  function handleDeleted() {
    showMessage(t('lessons.delete.done'));
    onDeleted();
  }

  return async ({ id, title }) => {
    const isConfirmed = await confirm({
      title: t('lessons.delete.title'),
      message: t('lessons.delete.message', { title }),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) deleteMutation.mutate(id, { onSuccess: handleDeleted, onError: showError });
  };
}
