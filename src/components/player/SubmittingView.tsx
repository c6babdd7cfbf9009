import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useCountdown } from '../../hooks/useCountdown';
import { useAttemptSyncStore } from '../../hooks/useStoredAttempts';
import type { AttemptState, AttemptStore } from '../../store/attemptStore';
import { formatCountdown } from '../../utils/durations';
import { Button, Card, EmptyState, Notice, Text } from '../ui';
import { PlayerNotices } from './PlayerNotices';

type Props = { store: AttemptStore };

const selectIsWaiting = ({ saveState }: AttemptState) => saveState === 'offline' || saveState === 'unstored';

export function SubmittingView({ store }: Props): ReactElement {
  const { t } = useTranslation();
  const isWaiting = useStore(store, selectIsWaiting);
  const isTimeUp = useCountdown(store.getState().getRemainingMs) === 0;

  if (!isWaiting) {
    return (
      <EmptyState
        icon="saving"
        title={t(isTimeUp ? 'player.submitting.timeUp' : 'player.submitting.title')}
        message={t('player.submitting.message')}
      />
    );
  }

  return (
    <>
      <PlayerNotices store={store} />
      <GraceCountdown store={store} />
      <EmptyState
        icon="offline"
        tone="warning"
        title={t(isTimeUp ? 'player.waiting.timeUpTitle' : 'player.waiting.title')}
        message={t('player.waiting.message')}
      />
    </>
  );
}

export function RetrySubmissionButton({ store }: Props): ReactElement {
  const { t } = useTranslation();
  const isWaiting = useStore(store, selectIsWaiting);
  const { synchronize } = useAttemptSyncStore().getState();

  return (
    <Button
      grow
      icon="refresh"
      label={t(isWaiting ? 'player.waiting.retry' : 'player.submitting.sending')}
      loading={!isWaiting}
      onPress={synchronize}
    />
  );
}

function GraceCountdown({ store }: Props): ReactElement {
  const { t } = useTranslation();
  const remainingSec = useCountdown(store.getState().getRemainingGraceMs);
  if (remainingSec === 0) return <Notice tone="warning" message={t('player.waiting.graceEnded')} />;

  return (
    <Card tone="warning">
      <Text variant="captionStrong" color="warning" align="center">
        {t('player.waiting.timeLeft')}
      </Text>
      <Text variant="title" role="timer" color="warning" align="center" tabular>
        {formatCountdown(remainingSec)}
      </Text>
    </Card>
  );
}
