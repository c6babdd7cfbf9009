import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormEmailField } from '../auth/CredentialFields';
import { FormErrorNotice } from '../auth/FormErrorNotice';
import { Button, Card, Text } from '../ui';
import { RoleChips } from './RoleChips';
import { useInviteForm } from './useInviteForm';

export function InviteCard() {
  const { t } = useTranslation();
  const { form, submit, isPending, error } = useInviteForm();
  const { field: roleField } = useController({ control: form.control, name: 'role' });

  return (
    <Card>
      <FormEmailField
        control={form.control}
        name="email"
        label={t('institute.invite.byEmail')}
        returnKeyType="done"
      />
      <RoleChips label={t('institute.member.role')} value={roleField.value} onChange={roleField.onChange} />
      <Text variant="caption" color="textSecondary">
        {t(`institute.roleDescriptions.${roleField.value}`)}
      </Text>
      <FormErrorNotice error={error} />
      <Button
        compact
        variant="tonal"
        icon="send"
        label={t('institute.invite.action')}
        loading={isPending}
        onPress={submit}
      />
    </Card>
  );
}
