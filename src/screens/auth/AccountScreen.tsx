import { useTranslation } from 'react-i18next';

import { DeleteAccountButton } from '../../components/auth/DeleteAccountButton';
import { MembershipList } from '../../components/auth/MembershipList';
import { ProfileCard } from '../../components/auth/ProfileCard';
import { SignOutButton } from '../../components/auth/SignOutButton';
import { ListRow, ScreenLayout, SectionHeading, SegmentedControl, useSnackbar } from '../../components/ui';
import { useDisplayPrefs } from '../../hooks/useDisplayPrefs';
import { useMe, useSession } from '../../hooks/useSession';
import type { TabScreenProps } from '../../navigation/types';
import { THEME_PREFERENCES } from '../../theme';

export function AccountScreen({ navigation }: TabScreenProps<'Profile'>) {
  const { t } = useTranslation();
  const { showError } = useSnackbar();
  const { hasPassword } = useMe().user;
  const refresh = useSession((state) => state.refresh);
  const displayPrefs = useDisplayPrefs();

  return (
    <ScreenLayout isTab title={t('auth.profile.title')} onRefresh={() => refresh().catch(showError)}>
      <ProfileCard />
      <MembershipList />

      <SectionHeading title={t('auth.profile.appearance')} />
      <SegmentedControl
        label={t('auth.profile.appearance')}
        options={THEME_PREFERENCES.map((theme) => ({
          value: theme,
          label: t(`auth.profile.themes.${theme}`),
        }))}
        value={displayPrefs.theme}
        onChange={(theme) => displayPrefs.update({ theme })}
      />

      <SectionHeading title={t('auth.profile.account')} />
      <ListRow
        icon="password"
        title={t(hasPassword ? 'auth.profile.changePassword' : 'auth.profile.setPassword')}
        subtitle={hasPassword ? undefined : t('auth.profile.setPasswordHint')}
        onPress={() => navigation.navigate('ChangePassword')}
      />
      <SignOutButton variant="secondary" />
      <DeleteAccountButton />
    </ScreenLayout>
  );
}
