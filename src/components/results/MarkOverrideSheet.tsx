import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useMarkOverride } from '../../hooks/useRegrades';
import type { AttemptReview, ReviewedQuestion } from '../../lib/resultsApi';
import { formatNumber } from '../../utils/numbers';
import { BottomSheet, Button, ErrorNotice, FormNumberField, FormTextField, Text } from '../ui';

type Props = { review: AttemptReview; question: ReviewedQuestion; onClose: () => void };

export function MarkOverrideSheet({ review, question, onClose }: Props) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    defaultValues: { marks: Math.max(question.awardedMarks, 0), reason: '' },
  });
  const markOverride = useMarkOverride(review.attemptId);
  const saveMark = handleSubmit((values) =>
    markOverride.mutate({ ...values, questionId: question.id }, { onSuccess: onClose }),
  );

  return (
    <BottomSheet
      visible
      onClose={onClose}
      title={t('gradebook.override.title')}
      footer={<Button grow label={t('common.save')} loading={markOverride.isPending} onPress={saveMark} />}
    >
      <Text color="textSecondary">
        {t('gradebook.override.message', { name: review.candidate.displayName })}
      </Text>
      <FormNumberField
        control={control}
        name="marks"
        min={0}
        max={question.marks}
        label={t('gradebook.override.marks', { total: formatNumber(question.marks) })}
      />
      <FormTextField
        control={control}
        name="reason"
        maxLength={1000}
        label={t('gradebook.override.reason')}
        rules={{ validate: (reason) => reason.trim() !== '' || t('gradebook.override.reasonRequired') }}
      />
      <ErrorNotice error={markOverride.error} />
    </BottomSheet>
  );
}
