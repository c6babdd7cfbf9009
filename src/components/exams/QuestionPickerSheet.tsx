import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useQuestions } from '../../hooks/useQuestions';
import { MAX_EXAM_QUESTION_COUNT } from '../../lib/examsApi';
import type { Question, QuestionFilters } from '../../lib/questionsApi';
import { hasActiveFilter, QuestionFilterBar } from '../bank/QuestionFilterBar';
import { QuestionRow } from '../bank/QuestionRow';
import { BottomSheet, Button, EmptyState, QueryList, useSnackbar } from '../ui';
import { convertToPickedQuestion, type PickedQuestion } from './examForm';

type Props = {
  value: PickedQuestion[];
  onChange: (questions: PickedQuestion[]) => void;
  onClose: () => void;
};

export function QuestionPickerSheet({ value, onChange, onClose }: Props) {
  const { t } = useTranslation();
  const { showMessage } = useSnackbar();
  const [filters, setFilters] = useState<QuestionFilters>({});
  const questionsQuery = useQuestions(filters);
  const pickedIds = new Set(value.map((question) => question.id));

  function toggleQuestion(question: Question) {
    if (pickedIds.has(question.id)) onChange(value.filter(({ id }) => id !== question.id));
    else if (value.length >= MAX_EXAM_QUESTION_COUNT) showMessage(t('exams.errors.too_many_questions'));
    else onChange([...value, convertToPickedQuestion(question)]);
  }

  return (
    <BottomSheet
      visible
      scroll={false}
      title={
        value.length > 0 ? t('common.selected', { count: value.length }) : t('exams.builder.pickQuestions')
      }
      onClose={onClose}
      footer={<Button grow label={t('common.done')} onPress={onClose} />}
    >
      <QueryList
        query={questionsQuery}
        extraData={value}
        header={<QuestionFilterBar filters={filters} onChange={setFilters} />}
        emptyState={
          hasActiveFilter(filters) ? (
            <EmptyState icon="search" title={t('bank.noMatches')} message={t('bank.noMatchesMessage')} />
          ) : (
            <EmptyState
              icon="question"
              title={t('bank.emptyTitle')}
              message={t('exams.builder.emptyBankMessage')}
            />
          )
        }
        renderItem={(question) => (
          <QuestionRow
            question={question}
            checked={pickedIds.has(question.id)}
            onPress={() => toggleQuestion(question)}
          />
        )}
      />
    </BottomSheet>
  );
}
