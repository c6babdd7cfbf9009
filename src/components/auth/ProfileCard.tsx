import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRenameSelf } from '../../hooks/useAccount';
import { useMember } from '../../hooks/useSession';
import { MemberCard } from '../institute/MemberCard';
import { IconButton } from '../ui';
import { NameSheet } from './NameSheet';

export function ProfileCard() {
  const { t } = useTranslation();
  const member = useMember();
  const rename = useRenameSelf();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <MemberCard
        member={member}
        action={
          <IconButton
            icon="edit"
            variant="tonal"
            label={t('auth.profile.editName')}
            onPress={() => setIsEditing(true)}
          />
        }
      />
      {isEditing && (
        <NameSheet
          title={t('auth.profile.editName')}
          label={t('auth.profile.name')}
          hint={t('auth.profile.nameHint')}
          initialName={member.displayName}
          onSave={(name) => rename.mutateAsync(name)}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
