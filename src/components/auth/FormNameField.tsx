import type { ComponentProps } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../ui';

const MAX_NAME_LENGTH = 200;

type Props<Values extends FieldValues> = ComponentProps<typeof FormTextField<Values, FieldPath<Values>>> & {
  isOptional?: boolean;
};

/** The name of a person, group or institute. */
export function FormNameField<Values extends FieldValues>({ isOptional, ...props }: Props<Values>) {
  const { t } = useTranslation();

  return (
    <FormTextField
      autoCapitalize="words"
      autoCorrect={false}
      maxLength={MAX_NAME_LENGTH}
      rules={{
        validate: (name: string) => isOptional || name.trim() !== '' || t('common.validation.required'),
      }}
      {...props}
    />
  );
}
