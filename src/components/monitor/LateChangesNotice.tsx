import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAcceptLateChanges, useLateChanges } from '../../hooks/useExamControls';
import type { LateChange } from '../../lib/examControlsApi';
import { summarizeRichText } from '../../lib/richText/summarizeRichText';
import { formatDateTime } from '../../utils/dates';
import {
  BottomSheet,
  Button,
  Card,
  ErrorNotice,
  Fact,
  ListSkeleton,
  Notice,
  QueryView,
  Stack,
  StatusPill,
  Text,
  useSnackbar,
} from '../ui';

type Props = { examId: string; attemptId: string; changeCount: number };

export function LateChangesNotice({ examId, attemptId, changeCount }: Props) {
  const { t } = useTranslation();
  const { showMessage } = useSnackbar();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const acceptLateChanges = useAcceptLateChanges(examId, attemptId);

  function acceptChanges() {
    acceptLateChanges.mutate(undefined, {
      onSuccess() {
        setIsSheetVisible(false);
        showMessage(t('monitor.late.accepted'));
      },
    });
  }

  return (
    <>
      <Notice
        tone="warning"
        icon="inbox"
        message={t('monitor.late.pending', { count: changeCount })}
        action={{ label: t('monitor.late.review'), onPress: () => setIsSheetVisible(true) }}
      />
      <BottomSheet
        visible={isSheetVisible}
        title={t('monitor.flags.lateChanges')}
        onClose={() => setIsSheetVisible(false)}
        footer={
          <Button
            grow
            icon="check"
            label={t('monitor.late.accept')}
            loading={acceptLateChanges.isPending}
            onPress={acceptChanges}
          />
        }
      >
        <ErrorNotice error={acceptLateChanges.error} />
        <Text color="textSecondary">{t('monitor.late.hint')}</Text>
        <PendingChanges attemptId={attemptId} />
      </BottomSheet>
    </>
  );
}

function PendingChanges({ attemptId }: { attemptId: string }) {
  return (
    <QueryView query={useLateChanges(attemptId)} skeleton={<ListSkeleton rowCount={2} />}>
      {(changes) =>
        changes
          .filter((change) => !change.acceptedAt)
          .map((change) => <LateChangeCard key={change.questionId} change={change} />)
      }
    </QueryView>
  );
}

function LateChangeCard({ change }: { change: LateChange }) {
  const { t } = useTranslation();
  const answer = change.answerTexts
    .filter(Boolean)
    .map((text) => summarizeRichText(text))
    .join(' · ');

  return (
    <Card>
      <Stack gap="xs">
        <Text variant="caption" color="textSecondary" numberOfLines={3}>
          {change.questionNumber}. {summarizeRichText(change.stem)}
        </Text>
        <Text variant="label">{answer || t('monitor.late.cleared')}</Text>
        <Fact icon="clock" label={t('monitor.late.arrived', { time: formatDateTime(change.receivedAt) })} />
      </Stack>
      <StatusPill
        tone={change.wasKeyReleased ? 'danger' : 'success'}
        icon={change.wasKeyReleased ? 'unlock' : 'lock'}
        label={t(change.wasKeyReleased ? 'monitor.late.afterRelease' : 'monitor.late.beforeRelease')}
      />
    </Card>
  );
}
