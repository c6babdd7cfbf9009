import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSaveAccommodation } from '../../hooks/useExamControls';
import type { MonitoredCandidateDetail } from '../../lib/monitorApi';
import {
  BottomSheet,
  Button,
  ErrorNotice,
  FieldFrame,
  FormNumberField,
  FormSwitchRow,
  Notice,
  SegmentedControl,
  Text,
  useSnackbar,
} from '../ui';

const TIME_FACTORS = [1, 1.25, 1.5, 2];
const MAX_EXTRA_TIME_MIN = 1440;

type Props = { detail: MonitoredCandidateDetail; visible: boolean; onClose: () => void };

export function AccommodationSheet({ detail: { exam, candidate }, visible, onClose }: Props) {
  const { t } = useTranslation();
  const { showMessage } = useSnackbar();
  const saveAccommodation = useSaveAccommodation({ examId: exam.id, memberId: candidate.id });
  const form = useForm({
    values: { extraTimeMin: candidate.extraTimeMin, isProctoringWaived: candidate.isProctoringWaived },
  });
  const extraTimeMin = useWatch({ control: form.control, name: 'extraTimeMin' });
  const getExtraMinutes = (factor: number) => Math.ceil(exam.durationMin * (factor - 1));

  const submitForm = form.handleSubmit((accommodation) =>
    saveAccommodation.mutate(accommodation, {
      onSuccess() {
        onClose();
        showMessage(t('monitor.accommodation.saved'));
      },
    }),
  );

  return (
    <BottomSheet
      visible={visible}
      title={t('monitor.accommodation.action')}
      onClose={onClose}
      footer={
        <Button
          grow
          label={t('common.save')}
          loading={saveAccommodation.isPending}
          onPress={() => void submitForm()}
        />
      }
    >
      <ErrorNotice error={saveAccommodation.error} />
      {candidate.attempt ? (
        <Notice message={t('monitor.accommodation.alreadyStarted', { name: candidate.displayName })} />
      ) : (
        <Text color="textSecondary">{t('monitor.accommodation.hint', { name: candidate.displayName })}</Text>
      )}
      <FieldFrame label={t('monitor.accommodation.timeAllowed')}>
        <SegmentedControl
          label={t('monitor.accommodation.timeAllowed')}
          options={TIME_FACTORS.map((value) => ({
            value,
            label: t('monitor.accommodation.factor', { factor: value }),
          }))}
          value={TIME_FACTORS.find((factor) => getExtraMinutes(factor) === extraTimeMin) ?? 0}
          onChange={(factor) =>
            form.setValue('extraTimeMin', getExtraMinutes(factor), { shouldValidate: true })
          }
        />
      </FieldFrame>
      <FormNumberField
        control={form.control}
        name="extraTimeMin"
        label={t('monitor.accommodation.extraMinutes')}
        hint={t('monitor.accommodation.extraMinutesHint', {
          duration: t('common.minutes', { count: exam.durationMin }),
        })}
        min={0}
        max={MAX_EXTRA_TIME_MIN}
        integer
      />
      {exam.proctored && (
        <FormSwitchRow
          control={form.control}
          name="isProctoringWaived"
          label={t('monitor.accommodation.waive')}
          description={t('monitor.accommodation.waiveHint')}
        />
      )}
    </BottomSheet>
  );
}
