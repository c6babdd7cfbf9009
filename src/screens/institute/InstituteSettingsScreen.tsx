import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormErrorNotice } from '../../components/auth/FormErrorNotice';
import { FormNameField } from '../../components/auth/FormNameField';
import { LogoField } from '../../components/institute/LogoField';
import {
  applyFieldErrors,
  Button,
  FormNumberField,
  ScreenLayout,
  SectionHeading,
  useConfirm,
  useDiscardGuard,
  useSnackbar,
} from '../../components/ui';
import type { LocalFile } from '../../device/types';
import { useApiClient } from '../../hooks/useAppServices';
import { useUpdateInstitute } from '../../hooks/useInstituteSettings';
import { useInstitute } from '../../hooks/useSession';
import type { StackScreenProps } from '../../navigation/types';

const MAX_RETENTION_DAYS = 3650;

export function InstituteSettingsScreen({ navigation }: StackScreenProps<'InstituteSettings'>) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { showMessage } = useSnackbar();
  const apiClient = useApiClient();
  const { name, logoUrl, proctoringRetentionDays } = useInstitute();
  const form = useForm({ defaultValues: { name, proctoringRetentionDays } });
  const [logo, setLogo] = useState<LocalFile | null>();
  const updateInstitute = useUpdateInstitute();
  const { leaveWithoutPrompt } = useDiscardGuard(form.formState.isDirty || logo !== undefined);
  const savedLogoUri = logoUrl && apiClient.resolveFileUrl(logoUrl);

  function confirmShorterRetention(dayCount: number): Promise<boolean> {
    return confirm({
      title: t('institute.settings.shortenTitle'),
      message: t('institute.settings.shortenMessage', { count: dayCount }),
      confirmLabel: t('institute.settings.shorten'),
      destructive: true,
    });
  }

  const submit = form.handleSubmit(async (values) => {
    const dayCount = values.proctoringRetentionDays;
    if (dayCount < proctoringRetentionDays && !(await confirmShorterRetention(dayCount))) return;
    updateInstitute.mutate(
      { ...values, logo },
      {
        onSuccess() {
          showMessage(t('institute.saved'));
          leaveWithoutPrompt(() => navigation.goBack());
        },
        onError: (error) => applyFieldErrors(error, form),
      },
    );
  });

  return (
    <ScreenLayout
      headerTitle={t('institute.settings.title')}
      belowHeader={updateInstitute.error && <FormErrorNotice error={updateInstitute.error} />}
      footer={<Button grow label={t('common.save')} loading={updateInstitute.isPending} onPress={submit} />}
    >
      <FormNameField control={form.control} name="name" icon="institute" label={t('institute.name')} />
      <LogoField uri={logo === undefined ? savedLogoUri : (logo?.uri ?? null)} onChange={setLogo} />

      <SectionHeading title={t('institute.settings.proctoring')} />
      <FormNumberField
        control={form.control}
        name="proctoringRetentionDays"
        icon="history"
        label={t('institute.settings.retention')}
        hint={t('institute.settings.retentionHint')}
        integer
        min={1}
        max={MAX_RETENTION_DAYS}
      />
    </ScreenLayout>
  );
}
