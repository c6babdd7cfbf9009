import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRenameSelf } from '../../hooks/useAccount';
import { useMe, useMember } from '../../hooks/useSession';
import { MemberCard } from '../institute/MemberCard';
import { Fact, IconButton } from '../ui';
import { NameSheet } from './NameSheet';

export function ProfileCard() {
  const { t } = useTranslation();
  const member = useMember();
  const { canRename } = useMe();
  const rename = useRenameSelf();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <MemberCard
        member={member}
        action={
          canRename && (
            <IconButton
              icon="edit"
              variant="tonal"
              label={t('auth.profile.editName')}
              onPress={() => setIsEditing(true)}
            />
          )
        }
      />
      {member.role === 'candidate' && (
        <Fact icon="info" label={t(canRename ? 'auth.profile.nameMissing' : 'auth.errors.name_locked')} />
      )}
      {isEditing && (
        <NameSheet
          title={t('auth.profile.editName')}
          label={t('auth.profile.name')}
          hint={t(member.role === 'candidate' ? 'auth.profile.finalNameHint' : 'auth.profile.nameHint')}
          initialName={member.displayName}
          onSave={(name) => rename.mutateAsync(name)}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
