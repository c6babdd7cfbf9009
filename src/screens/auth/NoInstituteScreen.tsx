import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { DeleteAccountButton } from '../../components/auth/DeleteAccountButton';
import { MembershipList } from '../../components/auth/MembershipList';
import { SignOutButton } from '../../components/auth/SignOutButton';
import { Button, EmptyState, ScreenLayout, useSnackbar } from '../../components/ui';
import { useMe, useSession } from '../../hooks/useSession';
import type { EntryScreenProps } from '../../navigation/types';

export function NoInstituteScreen({ navigation }: EntryScreenProps<'NoInstitute'>) {
  const { t } = useTranslation();
  const { showMessage, showError } = useSnackbar();
  const { user, memberships } = useMe();
  const refresh = useSession((state) => state.refresh);
  const checkInvites = useMutation({ mutationFn: refresh, onError: showError });

  const headerProps = { onBack: null, headerRight: <SignOutButton variant="text" compact /> };
  const setUpAction = {
    label: t('auth.noInstitute.setUp'),
    onPress: () => navigation.navigate('InstituteSetup'),
  };

  if (memberships.length > 0) {
    return (
      <ScreenLayout {...headerProps} title={t('auth.memberships.choose')} subtitle={user.email}>
        <MembershipList />
        <Button variant="text" icon="institute" {...setUpAction} />
      </ScreenLayout>
    );
  }

  return (
    <ScreenLayout {...headerProps}>
      <EmptyState
        icon="invite"
        title={t('auth.noInstitute.title')}
        message={t('auth.noInstitute.message', { email: user.email })}
        action={{
          label: t('auth.noInstitute.check'),
          icon: 'refresh',
          onPress: () =>
            checkInvites.mutate(undefined, { onSuccess: () => showMessage(t('auth.noInstitute.checked')) }),
        }}
        secondaryAction={{ icon: 'institute', ...setUpAction }}
      />
      <DeleteAccountButton />
    </ScreenLayout>
  );
}
