import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, ErrorNotice, FormTextField, ScreenLayout, Text, useSnackbar } from '../../components/ui';
import { useCodeSignIn, useRequestSignInCode } from '../../hooks/useSignIn';
import type { EntryScreenProps } from '../../navigation/types';
import { fonts } from '../../theme';

const CODE_PATTERN = /^\s*(\d\s*){6}$/;

export function SignInCodeScreen({ route }: EntryScreenProps<'SignInCode'>) {
  const { email } = route.params;
  const { t } = useTranslation();
  const { showMessage, showError } = useSnackbar();
  const form = useForm({ defaultValues: { code: '' } });
  const signIn = useCodeSignIn();
  const requestCode = useRequestSignInCode();
  const formatMessage = t('auth.code.format');

  const submitCode = form.handleSubmit(({ code }) => signIn.mutate({ email, code: code.replace(/\s/g, '') }));

  function resendCode() {
    signIn.reset();
    form.reset();
    requestCode.mutate(email, { onSuccess: () => showMessage(t('auth.code.resent')), onError: showError });
  }

  return (
    <ScreenLayout
      title={t('auth.code.title')}
      hideOfflineNotice
      footer={<Button grow label={t('auth.code.action')} loading={signIn.isPending} onPress={submitCode} />}
    >
      <Text color="textSecondary">{t('auth.code.sentTo', { email })}</Text>
      <ErrorNotice error={signIn.error} />
      <FormTextField
        control={form.control}
        name="code"
        label={t('auth.code.label')}
        hint={t('auth.code.hint')}
        rules={{ required: formatMessage, pattern: { value: CODE_PATTERN, message: formatMessage } }}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => submitCode()}
        style={styles.code}
      />
      <Button
        variant="text"
        icon="refresh"
        label={t('auth.code.resend')}
        loading={requestCode.isPending}
        onPress={resendCode}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 64,
    fontFamily: fonts.semibold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: 8,
    textAlign: 'center',
  },
});
