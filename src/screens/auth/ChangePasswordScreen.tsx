import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormPasswordField } from '../../components/auth/CredentialFields';
import {
  applyFieldErrors,
  Button,
  ErrorNotice,
  ScreenLayout,
  useDiscardGuard,
  useSnackbar,
} from '../../components/ui';
import { useChangePassword } from '../../hooks/useAccount';
import { useMe } from '../../hooks/useSession';
import { isApiError } from '../../lib/apiError';
import type { StackScreenProps } from '../../navigation/types';

const MIN_PASSWORD_LENGTH = 8;

export function ChangePasswordScreen({ navigation }: StackScreenProps<'ChangePassword'>) {
  const { t } = useTranslation();
  const { showMessage } = useSnackbar();
  const { user } = useMe();
  const form = useForm({ defaultValues: { currentPassword: '', password: '' } });
  const changePassword = useChangePassword();
  const { leaveWithoutPrompt } = useDiscardGuard(form.formState.isDirty);
  const tooShortMessage = t('auth.passwordForm.tooShort', { count: MIN_PASSWORD_LENGTH });
  const hasFieldError = isApiError(changePassword.error) && changePassword.error.fields !== undefined;

  const submit = form.handleSubmit(({ currentPassword, password }) =>
    changePassword.mutate(
      { password, currentPassword: currentPassword || undefined },
      {
        onSuccess() {
          showMessage(t('auth.passwordForm.saved'));
          leaveWithoutPrompt(() => navigation.goBack());
        },
        onError: (error) => applyFieldErrors(error, form),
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
      {!hasFieldError && <ErrorNotice error={changePassword.error} />}
      {/* The server's reset period can end while this screen is open; it then reports this field. */}
      {(user.isCurrentPasswordRequired ||
        form.formState.errors.currentPassword ||
        form.formState.dirtyFields.currentPassword) && (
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
