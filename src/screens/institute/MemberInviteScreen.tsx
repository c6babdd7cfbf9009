import { useTranslation } from 'react-i18next';

import { FormErrorNotice } from '../../components/auth/FormErrorNotice';
import { MemberFields } from '../../components/institute/MemberFields';
import { useInviteForm } from '../../components/institute/useInviteForm';
import { Button, ScreenLayout, useDiscardGuard } from '../../components/ui';
import type { StackScreenProps } from '../../navigation/types';

export function MemberInviteScreen({ route }: StackScreenProps<'MemberInvite'>) {
  const { t } = useTranslation();
  const { form, submit, isPending, error } = useInviteForm(route.params?.role);
  useDiscardGuard(form.formState.isDirty);

  return (
    <ScreenLayout
      headerTitle={t('institute.invite.title')}
      belowHeader={error && <FormErrorNotice error={error} />}
      footer={
        <Button grow icon="send" label={t('institute.invite.action')} loading={isPending} onPress={submit} />
      }
    >
      <MemberFields control={form.control} isEmailEditable isNameOptional />
    </ScreenLayout>
  );
}
