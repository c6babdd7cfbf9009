import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, ErrorNotice } from '../ui';
import { FormNameField } from './FormNameField';

type Props = {
  title: string;
  label: string;
  hint?: string;
  initialName: string;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onSave: (name: string) => Promise<unknown>;
  onClose: () => void;
};

/** Edits a single name. Mount it to open it. */
export function NameSheet({ title, label, hint, initialName, onSave, onClose }: Props) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { name: initialName } });
  const save = useMutation({ mutationFn: onSave, onSuccess: onClose });
  const submit = form.handleSubmit(({ name }) => save.mutate(name.trim()));

  return (
    <BottomSheet
      visible
      title={title}
      onClose={onClose}
      footer={<Button grow label={t('common.save')} loading={save.isPending} onPress={submit} />}
    >
      <FormNameField
        control={form.control}
        name="name"
        label={label}
        hint={hint}
        autoFocus
        onSubmitEditing={() => submit()}
      />
      <ErrorNotice error={save.error} />
    </BottomSheet>
  );
}
