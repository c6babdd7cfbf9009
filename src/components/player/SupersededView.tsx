import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AttemptStore } from '../../store/attemptStore';
import { EmptyState, Row } from '../ui';
import { SaveStatePill } from './SaveStatePill';

export function SupersededView({ store }: { store: AttemptStore }): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <EmptyState
        icon="phone"
        tone="warning"
        title={t('player.superseded.title')}
        message={t('player.superseded.message')}
      />
      <Row justify="center">
        <SaveStatePill store={store} />
      </Row>
    </>
  );
}
