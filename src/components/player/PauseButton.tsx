import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isApiError } from '../../lib/apiError';
import type { AttemptStore } from '../../store/attemptStore';
import { IconButton, useSnackbar } from '../ui';

export function PauseButton({ store }: { store: AttemptStore }): ReactElement {
  const { t } = useTranslation();
  const { showMessage, showError } = useSnackbar();
  const pause = useMutation({
    mutationFn: store.getState().pause,
    onError(error) {
      if (isApiError(error, 'network_error')) showMessage(t('player.pause.needsConnection'));
      else if (isApiError(error, 'exam_closed')) showMessage(t('player.pause.afterClose'));
      else showError(error);
    },
  });

  return (
    <IconButton
      icon="pause"
      label={t('player.pause.action')}
      disabled={pause.isPending}
      onPress={() => pause.mutate()}
    />
  );
}
