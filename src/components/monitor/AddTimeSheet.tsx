import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAddTime } from '../../hooks/useExamControls';
import { formatDuration } from '../../utils/durations';
import { BottomSheet, Button, ErrorNotice, Row, SegmentedControl, Stepper, Text, useSnackbar } from '../ui';

const PRESET_MINUTES = [5, 10, 15, 30];
const MAX_ADDED_MIN = 240;

type Props = {
  examId: string;
  /** Without it, the time goes to all `openAttemptCount` attempts. */
  candidate?: { id: string; displayName: string };
  openAttemptCount?: number;
  visible: boolean;
  onClose: () => void;
};

const formatMinutes = (minutes: number) => formatDuration(minutes * 60);

export function AddTimeSheet({ examId, candidate, openAttemptCount = 1, visible, onClose }: Props) {
  const { t } = useTranslation();
  const { showMessage } = useSnackbar();
  const [addedMin, setAddedMin] = useState(10);
  const addTime = useAddTime(examId, candidate?.id);
  const duration = formatMinutes(addedMin);

  function submitGrant() {
    addTime.mutate(addedMin, {
      onSuccess({ attemptCount }) {
        onClose();
        showMessage(
          attemptCount > 0
            ? t('monitor.addTime.added', { duration, count: attemptCount })
            : t('monitor.addTime.nobody'),
        );
      },
    });
  }

  return (
    <BottomSheet
      visible={visible}
      title={
        candidate
          ? t('monitor.addTime.titleFor', { name: candidate.displayName })
          : t('monitor.addTime.title')
      }
      onClose={onClose}
      footer={
        <Button
          grow
          icon="timer"
          label={t('monitor.addTime.confirm', { duration })}
          loading={addTime.isPending}
          onPress={submitGrant}
        />
      }
    >
      <ErrorNotice error={addTime.error} />
      <Text color="textSecondary">
        {candidate ? t('monitor.addTime.hintForOne') : t('monitor.addTime.hint', { count: openAttemptCount })}
      </Text>
      <SegmentedControl
        label={t('monitor.addTime.presets')}
        options={PRESET_MINUTES.map((value) => ({ value, label: formatMinutes(value) }))}
        value={addedMin}
        onChange={setAddedMin}
      />
      <Row justify="space-between">
        <Text variant="label">{t('monitor.addTime.amount')}</Text>
        <Stepper
          label={t('monitor.addTime.amount')}
          value={addedMin}
          min={1}
          max={MAX_ADDED_MIN}
          formatValue={formatMinutes}
          onChange={setAddedMin}
        />
      </Row>
    </BottomSheet>
  );
}
