import { useNetInfo } from '@react-native-community/netinfo';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { AttemptStore } from '../../store/attemptStore';
import { formatDateTimeWithZone } from '../../utils/dates';
import { formatCountdown } from '../../utils/durations';
import { Button, EmptyState, Notice, useSnackbar } from '../ui';

type Props = { store: AttemptStore };

export function PausedView({ store }: Props): ReactElement {
  const { t } = useTranslation();
  const { remainingSec, resumesAt } = useStore(store, (state) => state.status);

  return (
    <>
      <EmptyState
        icon="pause"
        title={t('player.pause.title')}
        message={t('player.pause.message', { time: formatCountdown(remainingSec ?? 0) })}
      />
      {resumesAt && (
        <Notice
          icon="clock"
          message={t('player.pause.resumesAt', { time: formatDateTimeWithZone(resumesAt) })}
        />
      )}
    </>
  );
}

export function ResumeButton({ store }: Props): ReactElement {
  const { t } = useTranslation();
  const { showError } = useSnackbar();
  const isDisconnected = useNetInfo().isConnected === false;
  const resume = useMutation({ mutationFn: store.getState().resume, onError: showError });

  return (
    <Button
      grow
      icon={isDisconnected ? 'offline' : 'play'}
      label={t(isDisconnected ? 'player.pause.reconnect' : 'player.pause.resume')}
      disabled={isDisconnected}
      loading={resume.isPending}
      onPress={() => resume.mutate()}
    />
  );
}
