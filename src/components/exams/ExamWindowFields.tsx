import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormDateTimeField } from '../ui';

type ExamWindow = { opensAt: string | null; closesAt: string | null };

type Props<Values extends ExamWindow> = {
  control: Control<Values>;
  openingHint?: string;
  closingLabel: string;
  closingHint?: string;
};

/** The `opensAt` and `closesAt` fields of an online or paper exam's form. */
export function ExamWindowFields<Values extends ExamWindow>({
  control,
  openingHint,
  closingLabel,
  closingHint,
}: Props<Values>) {
  const { t } = useTranslation();
  const opensAtName = 'opensAt' as FieldPath<Values>;
  const closesAtName = 'closesAt' as FieldPath<Values>;
  const required = t('common.validation.required');

  function validateOrder(_: unknown, { opensAt, closesAt }: Values): string | true {
    const isOrdered = !opensAt || !closesAt || new Date(closesAt) > new Date(opensAt);
    return isOrdered || t('exams.errors.closes_before_opening');
  }

  return (
    <>
      <FormDateTimeField
        control={control}
        name={opensAtName}
        rules={{ required, deps: closesAtName }}
        label={t('exams.fields.opensAt')}
        hint={openingHint}
      />
      <FormDateTimeField
        control={control}
        name={closesAtName}
        rules={{ required, validate: validateOrder }}
        label={closingLabel}
        hint={closingHint}
      />
    </>
  );
}
