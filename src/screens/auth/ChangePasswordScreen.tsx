import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormPasswordField } from '../../components/auth/CredentialFields';
import { FormErrorNotice } from '../../components/auth/FormErrorNotice';
import { applyFieldErrors, Button, ScreenLayout, useDiscardGuard, useSnackbar } from '../../components/ui';
import { useChangePassword } from '../../hooks/useAccount';
import { useMe } from '../../hooks/useSession';
import type { StackScreenProps } from '../../navigation/types';

const MIN_PASSWORD_LENGTH = 8;

export function ChangePasswordScreen({ navigation }: StackScreenProps<'ChangePassword'>) {
  const { t } = useTranslation();
  const { showMessage } = useSnackbar();
  const { user } = useMe();
  const form = useForm({ defaultValues: { currentPassword: '', password: '' } });
  const [isCurrentPasswordRefused, setIsCurrentPasswordRefused] = useState(false);
  const changePassword = useChangePassword();
  const { leaveWithoutPrompt } = useDiscardGuard(form.formState.isDirty);
  const tooShortMessage = t('auth.passwordForm.tooShort', { count: MIN_PASSWORD_LENGTH });
  // The server's reset period can end while this screen is open. It then reports `currentPassword` as wrong.
  const needsCurrentPassword = user.isCurrentPasswordRequired || isCurrentPasswordRefused;

  const submit = form.handleSubmit(({ currentPassword, password }) =>
    changePassword.mutate(
      { password, currentPassword: currentPassword || undefined },
      {
        onSuccess() {
          showMessage(t('auth.passwordForm.saved'));
          leaveWithoutPrompt(() => navigation.goBack());
        },
        onError(error) {
          if (applyFieldErrors(error, form)) setIsCurrentPasswordRefused(true);
        },
      },
    ),
  );

  return (
    <ScreenLayout
      title={t(user.hasPassword ? 'auth.profile.changePassword' : 'auth.profile.setPassword')}
      subtitle={user.email}
      footer={
        <Button
          grow
          label={t('auth.passwordForm.action')}
          loading={changePassword.isPending}
          onPress={submit}
        />
      }
    >
      <FormErrorNotice error={changePassword.error} />
      {needsCurrentPassword && (
        <FormPasswordField
          control={form.control}
          name="currentPassword"
          label={t('auth.passwordForm.current')}
          hint={t('auth.passwordForm.forgotten')}
          rules={{ required: t('common.validation.required') }}
          autoComplete="current-password"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
      )}
      <FormPasswordField
        control={form.control}
        name="password"
        label={t('auth.passwordForm.new')}
        hint={t('auth.passwordForm.hint', { count: MIN_PASSWORD_LENGTH })}
        rules={{
          required: tooShortMessage,
          minLength: { value: MIN_PASSWORD_LENGTH, message: tooShortMessage },
        }}
        autoComplete="new-password"
        onSubmitEditing={() => submit()}
      />
    </ScreenLayout>
  );
}
