import { useState, type ComponentProps } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, IconButton } from '../ui';

const EMAIL_PATTERN = /^\s*[^\s@]+@[^\s@]+\.[^\s@]+\s*$/;

type Props<Values extends FieldValues> = ComponentProps<typeof FormTextField<Values, FieldPath<Values>>>;

export function FormEmailField<Values extends FieldValues>(props: Props<Values>) {
  const { t } = useTranslation();
  const message = t('common.validation.email');

  return (
    <FormTextField
      icon="mail"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      rules={{ required: message, pattern: { value: EMAIL_PATTERN, message } }}
      {...props}
    />
  );
}

export function FormPasswordField<Values extends FieldValues>(props: Props<Values>) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  return (
    <FormTextField
      icon="password"
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? 'hide' : 'show'}
          color="textSecondary"
          label={t(isVisible ? 'auth.hideCharacters' : 'auth.showCharacters')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
