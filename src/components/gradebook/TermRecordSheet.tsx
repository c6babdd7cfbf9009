import { subMonths } from 'date-fns/subMonths';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useTermRecordExport } from '../../hooks/useGradebook';
import { BottomSheet, Button, ErrorNotice, FormDateTimeField, Text } from '../ui';

const DEFAULT_TERM_MONTH_COUNT = 6;

type Props = { group: { id: string; name: string }; onClose: () => void };

function createDefaultPeriod(): { from: string; to: string } {
  const now = new Date();
  return { from: subMonths(now, DEFAULT_TERM_MONTH_COUNT).toISOString(), to: now.toISOString() };
}

export function TermRecordSheet({ group, onClose }: Props) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ defaultValues: createDefaultPeriod() });
  const termRecordExport = useTermRecordExport(group);
  const exportRecord = handleSubmit((period) => termRecordExport.mutate(period, { onSuccess: onClose }));

  return (
    <BottomSheet
      visible
      onClose={onClose}
      title={t('gradebook.termRecord.title')}
      footer={
        <Button
          grow
          icon="share"
          label={t('gradebook.exportCsv')}
          loading={termRecordExport.isPending}
          onPress={exportRecord}
        />
      }
    >
      <Text color="textSecondary">{t('gradebook.termRecord.message', { name: group.name })}</Text>
      <FormDateTimeField control={control} name="from" label={t('gradebook.termRecord.from')} />
      <FormDateTimeField
        control={control}
        name="to"
        label={t('gradebook.termRecord.to')}
        rules={{
          validate: (to, { from }) =>
            new Date(to) > new Date(from) || t('gradebook.termRecord.endBeforeStart'),
        }}
      />
      <ErrorNotice error={termRecordExport.error} />
    </BottomSheet>
  );
}
