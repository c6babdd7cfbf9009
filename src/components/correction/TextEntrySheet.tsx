import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, FormTextField } from '../ui';

type Props = {
  title: string;
  label: string;
  hint?: string;
  initialText: string;
  maxLength: number;
  /** Receives the trimmed text however the sheet is closed, so that nothing typed is lost. */
  onDone: (text: string) => void;
};

export function TextEntrySheet({ title, initialText, onDone, ...fieldProps }: Props) {
  const { t } = useTranslation();
  const { control, getValues } = useForm({ defaultValues: { text: initialText } });
  const finish = () => onDone(getValues('text').trim());

  return (
    <BottomSheet
      visible
      title={title}
      onClose={finish}
      footer={<Button grow label={t('common.done')} onPress={finish} />}
    >
      <FormTextField control={control} name="text" hideLabel multiline autoFocus {...fieldProps} />
    </BottomSheet>
  );
}
