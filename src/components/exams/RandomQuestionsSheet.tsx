import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSampleQuestions } from '../../hooks/useQuestions';
import { MAX_EXAM_QUESTION_COUNT } from '../../lib/examsApi';
import { FormTopicPicker } from '../bank/TopicPicker';
import { BottomSheet, Button, ErrorNotice, FormNumberField, useSnackbar } from '../ui';
import { convertToPickedQuestion, type PickedQuestion } from './examForm';

const DEFAULT_SAMPLE_SIZE = 5;

type Props = {
  value: PickedQuestion[];
  onChange: (questions: PickedQuestion[]) => void;
  onClose: () => void;
};

export function RandomQuestionsSheet({ value, onChange, onClose }: Props) {
  const { t } = useTranslation();
  const { showMessage } = useSnackbar();
  const sampleQuestions = useSampleQuestions();
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { topicId: '', count: DEFAULT_SAMPLE_SIZE },
  });

  const addSample = handleSubmit((sample) =>
    sampleQuestions.mutate(
      { ...sample, excludedIds: value.map((question) => question.id) },
      {
        onSuccess: (questions) => {
          const count = questions.length;
          if (count === 0) return setError('topicId', { message: t('exams.random.noneLeft') });

          onChange([...value, ...questions.map(convertToPickedQuestion)]);
          showMessage(t(count < sample.count ? 'exams.random.addedFewer' : 'exams.random.added', { count }));
          onClose();
        },
      },
    ),
  );

  return (
    <BottomSheet
      visible
      title={t('exams.random.title')}
      onClose={onClose}
      footer={
        <Button
          grow
          icon="random"
          label={t('exams.random.confirm')}
          loading={sampleQuestions.isPending}
          onPress={addSample}
        />
      }
    >
      <FormTopicPicker control={control} name="topicId" />
      <FormNumberField
        control={control}
        name="count"
        integer
        min={1}
        max={MAX_EXAM_QUESTION_COUNT - value.length}
        label={t('exams.random.count')}
        hint={t('exams.random.hint')}
      />
      <ErrorNotice error={sampleQuestions.error} />
    </BottomSheet>
  );
}
