import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useInviteMember } from '../../hooks/useMembers';
import type { Role } from '../../lib/apiTypes';
import { applyFieldErrors, useSnackbar } from '../ui';
import type { MemberFormValues } from './MemberFields';

const EMPTY_VALUES = { email: '', displayName: '', rollNumber: '' };

type InviteForm = {
  form: UseFormReturn<MemberFormValues>;
  submit: () => void;
  isPending: boolean;
  error: Error | null;
};

/** After an invite the form clears and keeps its role, ready for the next person. */
export function useInviteForm(initialRole: Role = 'candidate'): InviteForm {
  const { t } = useTranslation();
  const { showMessage } = useSnackbar();
  const form = useForm<MemberFormValues>({ defaultValues: { ...EMPTY_VALUES, role: initialRole } });
  const invite = useInviteMember();

  const submit = form.handleSubmit(({ email, role, displayName, rollNumber }) =>
    invite.mutate(
      {
        email: email.trim(),
        role,
        displayName: displayName.trim() || undefined,
        rollNumber: rollNumber.trim() || undefined,
      },
      {
        onSuccess(member) {
          Keyboard.dismiss();
          showMessage(t('institute.invite.sent', { email: member.email }));
          form.reset({ ...EMPTY_VALUES, role });
        },
        onError: (error) => applyFieldErrors(error, form),
      },
    ),
  );

  return { form, submit: () => void submit(), isPending: invite.isPending, error: invite.error };
}
