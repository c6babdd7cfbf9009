import { useTranslation } from 'react-i18next';

import { useAddExamQuestions, useExams } from '../../hooks/useExams';
import { getErrorMessage, getFieldErrorMessages } from '../../i18n/errorMessages';
import { BottomSheet, EmptyState, ListRow, Notice, QueryList } from '../ui';

type Props = { questionIds: string[]; onAdded: (examTitle: string) => void; onClose: () => void };

export function AddToExamSheet({ questionIds, onAdded, onClose }: Props) {
  const { t } = useTranslation();
  const draftsQuery = useExams({ status: 'draft', kind: 'online' });
  const addQuestions = useAddExamQuestions();
  const [errorMessage = getErrorMessage(addQuestions.error)] = Object.values(
    getFieldErrorMessages(addQuestions.error),
  );

  return (
    <BottomSheet visible scroll={false} title={t('bank.chooseDraft')} onClose={onClose}>
      <QueryList
        query={draftsQuery}
        header={addQuestions.isError && <Notice tone="danger" message={errorMessage} />}
        emptyState={<EmptyState icon="exam" title={t('bank.noDrafts')} message={t('bank.noDraftsMessage')} />}
        renderItem={({ id, title, questionCount }) => (
          <ListRow
            icon="exam"
            title={title}
            subtitle={t('common.questions', { count: questionCount })}
            onPress={() => addQuestions.mutate({ id, questionIds }, { onSuccess: () => onAdded(title) })}
          />
        )}
      />
    </BottomSheet>
  );
}
