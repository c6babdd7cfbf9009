import { useState, type ComponentProps } from 'react';
import {
  get,
  useController,
  type Control,
  type FieldErrors,
  type FieldPath,
  type FieldValues,
  type UseControllerProps,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { i18n } from '../../i18n';
import { getFieldErrorMessages } from '../../i18n/errorMessages';
import { formatNumber, parseDecimal } from '../../utils/numbers';
import { DateTimeField } from './DateTimeField';
import { SwitchRow } from './SwitchRow';
import { TextField, type TextFieldProps } from './TextField';

type FieldProps<Values extends FieldValues, Name extends FieldPath<Values>> = {
  control: Control<Values>;
  name: Name;
  rules?: UseControllerProps<Values, Name>['rules'];
};

type InputProps = Omit<TextFieldProps, 'value' | 'onChangeText' | 'error' | 'ref'>;

export function FormTextField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  rules,
  ...inputProps
}: FieldProps<Values, Name> & InputProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules });

  return (
    <TextField
      {...inputProps}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

type NumberRules = { min?: number; max?: number; integer?: boolean; required?: boolean };

/** Stores a number, null for empty text, or NaN for text that is not a number. */
export function FormNumberField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  min,
  max,
  integer,
  required = true,
  ...inputProps
}: Omit<FieldProps<Values, Name>, 'rules'> & NumberRules & InputProps) {
  const { t } = useTranslation();

  function validateNumber(number: number | null | undefined): string | true {
    if (number === null || number === undefined) return required ? t('common.validation.required') : true;
    if (Number.isNaN(number)) return t('common.validation.number');
    if (integer && !Number.isInteger(number)) return t('common.validation.integer');
    if (Number(formatNumber(number)) !== number) return t('common.validation.decimals');
    if (min !== undefined && number < min) return t('common.validation.min', { min });
    if (max !== undefined && number > max) return t('common.validation.max', { max });
    return true;
  }

  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { validate: validateNumber } });
  // The typed text is kept while it represents the stored value, so that "2." is not rewritten to "2".
  const [typedText, setTypedText] = useState('');
  const text = Object.is(parseNumberInput(typedText), value) ? typedText : String(value ?? '');

  function handleChangeText(nextText: string) {
    setTypedText(nextText);
    onChange(parseNumberInput(nextText));
  }

  return (
    <TextField
      {...inputProps}
      ref={ref}
      inputMode={integer ? 'numeric' : 'decimal'}
      value={text}
      onChangeText={handleChangeText}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

function parseNumberInput(text: string): number | null {
  return text.trim() === '' ? null : (parseDecimal(text) ?? NaN);
}

export function FormDateTimeField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  rules,
  ...fieldProps
}: FieldProps<Values, Name> & Omit<ComponentProps<typeof DateTimeField>, 'value' | 'onChange' | 'error'>) {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <DateTimeField
      {...fieldProps}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function FormSwitchRow<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  rules,
  ...rowProps
}: FieldProps<Values, Name> & Omit<ComponentProps<typeof SwitchRow>, 'value' | 'onChange'>) {
  const { field } = useController({ control, name, rules });
  return <SwitchRow {...rowProps} value={field.value} onChange={field.onChange} />;
}

function findFirstMessage(errors: unknown): string | undefined {
  if (!(errors instanceof Object)) return undefined;
  if ('message' in errors) return String(errors.message);
  return Object.values(errors).map(findFirstMessage).find(Boolean);
}

/** Quotes the first validation error, because its field can be scrolled out of view. */
export function describeInvalidForm(errors: FieldErrors): string {
  return i18n.t('common.validation.notSaved', { reason: findFirstMessage(errors) });
}

/** Shows the server's field errors beside their inputs. Returns false if `error` names no field of `form`. */
export function applyFieldErrors<Values extends FieldValues>(
  error: unknown,
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
): boolean {
  const fieldErrors = Object.entries(getFieldErrorMessages(error)).filter(
    ([path]) => get(form.getValues(), path) !== undefined,
  );

  for (const [path, message] of fieldErrors) {
    form.setError(path as FieldPath<Values>, { type: 'server', message });
  }
  return fieldErrors.length > 0;
}
