import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormEmailField, FormPasswordField } from '../../components/auth/CredentialFields';
import { Button, ErrorNotice, MarkwellMark, Notice, ScreenLayout, Stack, Text } from '../../components/ui';
import { useSession } from '../../hooks/useSession';
import { usePasswordSignIn, useRequestSignInCode } from '../../hooks/useSignIn';
import type { EntryScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

export function SignInScreen({ navigation }: EntryScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const expiredEmail = useSession((state) => state.expiredEmail);
  const form = useForm({ defaultValues: { email: expiredEmail ?? '', password: '' } });
  const signIn = usePasswordSignIn();
  const requestCode = useRequestSignInCode();

  const submitPassword = form.handleSubmit(({ email, password }) => {
    requestCode.reset();
    signIn.mutate({ email: email.trim(), password });
  });

  async function submitCodeRequest() {
    signIn.reset();
    form.clearErrors('password');
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    const email = form.getValues('email').trim();
    requestCode.mutate(email, { onSuccess: () => navigation.navigate('SignInCode', { email }) });
  }

  return (
    <ScreenLayout
      onBack={null}
      hideOfflineNotice
      footer={
        <Button grow label={t('auth.signIn.action')} loading={signIn.isPending} onPress={submitPassword} />
      }
    >
      <Stack gap="sm" style={styles.welcome}>
        <MarkwellMark size={56} />
        <Text variant="title" align="center" style={styles.title}>
          {t('auth.signIn.title')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('auth.signIn.subtitle')}
        </Text>
      </Stack>

      {expiredEmail && <Notice tone="warning" message={t('auth.signIn.sessionExpired')} />}
      <ErrorNotice error={signIn.error ?? requestCode.error} />

      <FormEmailField
        control={form.control}
        name="email"
        label={t('auth.email')}
        autoComplete="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormPasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        rules={{ required: t('auth.signIn.passwordRequired') }}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => submitPassword()}
      />

      <Stack gap="sm" style={styles.alternative}>
        <Text variant="caption" color="textSecondary" align="center">
          {t('auth.signIn.codeHint')}
        </Text>
        <Button
          variant="secondary"
          icon="send"
          label={t('auth.signIn.requestCode')}
          loading={requestCode.isPending}
          onPress={submitCodeRequest}
        />
      </Stack>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  welcome: { alignItems: 'center', paddingBottom: spacing.xs },
  title: { marginTop: spacing.sm },
  alternative: { marginTop: spacing.sm },
});
