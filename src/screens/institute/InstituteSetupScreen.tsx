import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormNameField } from '../../components/auth/FormNameField';
import { LogoField } from '../../components/institute/LogoField';
import {
  applyFieldErrors,
  Button,
  ErrorNotice,
  ScreenLayout,
  Text,
  useDiscardGuard,
} from '../../components/ui';
import type { LocalFile } from '../../device/types';
import { useDevice } from '../../hooks/useAppServices';
import { useCreateInstitute } from '../../hooks/useInstituteSettings';

export function InstituteSetupScreen() {
  const { t } = useTranslation();
  const { createUuid } = useDevice();
  const [id] = useState(() => createUuid());
  const [logo, setLogo] = useState<LocalFile | null>(null);
  const form = useForm({ defaultValues: { name: '', displayName: '' } });
  const createInstitute = useCreateInstitute();
  useDiscardGuard(form.formState.isDirty || logo !== null);

  const submit = form.handleSubmit((values) =>
    createInstitute.mutate({ id, ...values, logo }, { onError: (error) => applyFieldErrors(error, form) }),
  );

  return (
    <ScreenLayout
      title={t('institute.setup.title')}
      footer={
        <Button
          grow
          label={t('institute.setup.action')}
          loading={createInstitute.isPending}
          onPress={submit}
        />
      }
    >
      <Text color="textSecondary">{t('institute.setup.message')}</Text>
      <ErrorNotice error={createInstitute.error} />
      <FormNameField control={form.control} name="name" icon="institute" label={t('institute.name')} />
      <FormNameField
        control={form.control}
        name="displayName"
        icon="profile"
        label={t('auth.profile.name')}
        autoComplete="name"
      />
      <LogoField uri={logo?.uri ?? null} onChange={setLogo} />
    </ScreenLayout>
  );
}
