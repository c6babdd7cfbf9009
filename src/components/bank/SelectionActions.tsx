import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteQuestions, useMoveQuestions } from '../../hooks/useQuestions';
import { Button, IconButton, useConfirm, useSnackbar } from '../ui';
import { AddToExamSheet } from './AddToExamSheet';
import { TopicSheet } from './TopicSheet';

type Props = { questionIds: string[]; onDone: () => void };

/** The footer of the bank while questions are selected. */
export function SelectionActions({ questionIds, onDone }: Props) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { showMessage, showError } = useSnackbar();
  const moveQuestions = useMoveQuestions();
  const deleteQuestions = useDeleteQuestions();
  const [openSheet, setOpenSheet] = useState<'move' | 'addToExam' | null>(null);
  const count = questionIds.length;
  const isDisabled = count === 0 || moveQuestions.isPending || deleteQuestions.isPending;

  function finish(message: string) {
    showMessage(message);
    onDone();
  }

  function moveToTopic(topicId: string) {
    setOpenSheet(null);
    moveQuestions.mutate(
      { questionIds, topicId },
      { onSuccess: () => finish(t('bank.moved', { count })), onError: showError },
    );
  }

  async function confirmDelete() {
    const isConfirmed = await confirm({
      title: t('bank.deleteTitle', { count }),
      message: t('bank.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;

    deleteQuestions.mutate(questionIds, {
      onSuccess: ({ keptIds }) =>
        finish(
          keptIds.length > 0
            ? t('bank.partlyDeleted', { count: keptIds.length, deletedCount: count - keptIds.length })
            : t('bank.deleted', { count }),
        ),
      onError: showError,
    });
  }

  return (
    <>
      <IconButton
        variant="outlined"
        icon="delete"
        color="danger"
        label={t('common.delete')}
        disabled={isDisabled}
        onPress={confirmDelete}
      />
      <Button
        variant="secondary"
        label={t('bank.move')}
        loading={moveQuestions.isPending}
        disabled={isDisabled}
        onPress={() => setOpenSheet('move')}
      />
      <Button
        grow
        label={t('bank.addToExam')}
        disabled={isDisabled}
        onPress={() => setOpenSheet('addToExam')}
      />

      {openSheet === 'move' && (
        <TopicSheet
          title={t('bank.moveTitle', { count })}
          selectedIds={[]}
          onSelect={moveToTopic}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'addToExam' && (
        <AddToExamSheet
          questionIds={questionIds}
          onAdded={(title) => finish(t('bank.addedToExam', { title }))}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
