import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../../hooks/useIsOffline';
import { getErrorMessage } from '../../i18n/errorMessages';
import { EmptyState } from './EmptyState';

type Props = { error: unknown; onRetry: () => void };

export function ErrorState({ error, onRetry }: Props) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  return (
    <EmptyState
      isPictureOptional
      icon={isOffline ? 'offline' : 'error'}
      tone={isOffline ? 'warning' : 'danger'}
      title={t('common.loadFailed')}
      message={getErrorMessage(error)}
      action={{ label: t('common.retry'), icon: 'refresh', variant: 'tonal', onPress: onRetry }}
    />
  );
}
