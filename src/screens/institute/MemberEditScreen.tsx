import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormErrorNotice } from '../../components/auth/FormErrorNotice';
import { MemberFields, type MemberFormValues } from '../../components/institute/MemberFields';
import {
  applyFieldErrors,
  Button,
  ScreenLayout,
  useConfirm,
  useDiscardGuard,
  useSnackbar,
} from '../../components/ui';
import { useUpdateMember } from '../../hooks/useMembers';
import type { StackScreenProps } from '../../navigation/types';

export function MemberEditScreen({ navigation, route }: StackScreenProps<'MemberEdit'>) {
  const { member } = route.params;
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { showMessage } = useSnackbar();
  const { email, role, displayName, rollNumber } = member;
  const form = useForm<MemberFormValues>({
    defaultValues: { email, role, displayName, rollNumber: rollNumber ?? '' },
  });
  const updateMember = useUpdateMember(member.id);
  const { isDirty, dirtyFields } = form.formState;
  const { leaveWithoutPrompt } = useDiscardGuard(isDirty);

  function confirmRole(values: MemberFormValues): Promise<boolean> {
    return confirm({
      title: t('institute.member.changeRoleTitle', {
        name: values.displayName,
        role: t(`common.roles.${values.role}`),
      }),
      message: t(`institute.roleDescriptions.${values.role}`),
      confirmLabel: t('institute.member.changeRole'),
    });
  }

  const submit = form.handleSubmit(async (values) => {
    if (values.role !== role && !(await confirmRole(values))) return;
    // Only edited fields are sent, so that the save cannot undo another administrator's change to the rest.
    const changes = Object.entries(values).filter(([name]) => name in dirtyFields);
    updateMember.mutate(Object.fromEntries(changes), {
      onSuccess() {
        showMessage(t('institute.saved'));
        leaveWithoutPrompt(() => navigation.goBack());
      },
      onError: (error) => applyFieldErrors(error, form),
    });
  });

  return (
    <ScreenLayout
      headerTitle={t('institute.member.edit')}
      belowHeader={updateMember.error && <FormErrorNotice error={updateMember.error} />}
      footer={<Button grow label={t('common.save')} loading={updateMember.isPending} onPress={submit} />}
    >
      <MemberFields control={form.control} isEmailEditable={member.status === 'invited'} />
    </ScreenLayout>
  );
}
