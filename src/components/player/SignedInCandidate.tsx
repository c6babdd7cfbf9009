import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMember } from '../../hooks/useSession';
import { Avatar, Button, ListRow } from '../ui';

/** Phones are shared, so the candidate sees whose exam this is before starting it. */
export function SignedInCandidate({ onSwitch }: { onSwitch: () => void }): ReactElement {
  const { t } = useTranslation();
  const { displayName, email, rollNumber } = useMember();

  return (
    <ListRow
      leading={<Avatar name={displayName} />}
      title={t('player.introduction.signedInAs', { name: displayName })}
      subtitle={rollNumber ?? email}
      actions={<Button compact variant="text" label={t('player.introduction.notYou')} onPress={onSwitch} />}
    />
  );
}
