import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { SignOutButton } from '../../components/auth/SignOutButton';
import { EmptyState, ScreenLayout, useSnackbar } from '../../components/ui';
import { useMe, useSession } from '../../hooks/useSession';
import type { EntryScreenProps } from '../../navigation/types';

export function NoInstituteScreen({ navigation }: EntryScreenProps<'NoInstitute'>) {
  const { t } = useTranslation();
  const { showMessage, showError } = useSnackbar();
  const { user } = useMe();
  const refresh = useSession((state) => state.refresh);
  // An invite that arrives replaces this screen, so the message shows only when there is none.
  const checkInvites = useMutation({ mutationFn: refresh, onError: showError });

  return (
    <ScreenLayout onBack={null} headerRight={<SignOutButton variant="text" compact />}>
      <EmptyState
        icon="invite"
        title={t('auth.noInstitute.title')}
        message={t('auth.noInstitute.message', { email: user.email })}
        action={{
          label: t('auth.noInstitute.check'),
          icon: 'refresh',
          onPress: () => checkInvites.mutate(undefined, { onSuccess: () => showMessage(t('auth.noInstitute.checked')) }),
        }}
        secondaryAction={{
          label: t('auth.noInstitute.setUp'),
          icon: 'institute',
          onPress: () => navigation.navigate('InstituteSetup'),
        }}
      />
    </ScreenLayout>
  );
}
