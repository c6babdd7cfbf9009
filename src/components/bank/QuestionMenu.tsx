import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDeleteQuestion } from '../../hooks/useQuestions';
import type { Question } from '../../lib/questionsApi';
import { summarizeRichText } from '../../lib/richText/summarizeRichText';
import type { StackNavigation } from '../../navigation/types';
import { truncateText } from '../../utils/text';
import { OverflowMenu, useConfirm, useSnackbar } from '../ui';

const MAX_QUOTED_STEM_LENGTH = 120;

type Props = { question: Question; onDeleted: () => void };

export function QuestionMenu({ question, onDeleted }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const confirm = useConfirm();
  const { showError } = useSnackbar();
  const deleteQuestion = useDeleteQuestion();

  async function confirmDelete() {
    const isConfirmed = await confirm({
      title: t('bank.deleteTitle', { count: 1 }),
      message: t('bank.editor.deleteMessage', {
        stem: truncateText(summarizeRichText(question.stem), MAX_QUOTED_STEM_LENGTH),
      }),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) deleteQuestion.mutate(question.id, { onSuccess: onDeleted, onError: showError });
  }

  return (
    <OverflowMenu
      items={[
        {
          label: t('common.duplicate'),
          icon: 'copy',
          onPress: () => navigation.replace('QuestionEditor', { questionId: question.id, isCopy: true }),
        },
        { label: t('common.delete'), icon: 'delete', destructive: true, onPress: confirmDelete },
      ]}
    />
  );
}
