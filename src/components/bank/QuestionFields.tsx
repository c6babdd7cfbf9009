import type { ComponentProps } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RichTextField } from '../content/RichTextField';
import { FormNumberField, SectionHeading, Stack } from '../ui';
import { BlankFields } from './BlankFields';
import { ChoiceFields } from './ChoiceFields';
import { hasBlanks, type QuestionFormValues } from './questionForm';
import { QuestionTypeField } from './QuestionTypeField';
import { validateStem } from './questionValidation';
import { FormTopicPicker } from './TopicPicker';

const MIN_MARKS = 0.01;
const MAX_MARKS = 1000;

type Props = { control: Control<QuestionFormValues> };

export function QuestionFields({ control }: Props) {
  const { t } = useTranslation();
  const { field: typeField } = useController({ control, name: 'type' });
  const type = typeField.value;

  return (
    <Stack gap="lg">
      <QuestionTypeField value={type} onChange={typeField.onChange} />
      <FormRichTextField
        control={control}
        name="stem"
        validate={validateStem}
        label={t('bank.editor.stem')}
        hasBlankButton={hasBlanks(type)}
      />
      {type === 'fill' || type === 'dragdrop' ? (
        <BlankFields control={control} type={type} />
      ) : (
        <ChoiceFields control={control} isSingle={type === 'single'} />
      )}

      <SectionHeading title={t('bank.editor.scoringSection')} />
      <FormTopicPicker control={control} name="topicId" />
      <FormNumberField
        control={control}
        name="marks"
        label={t('bank.editor.marks')}
        min={MIN_MARKS}
        max={MAX_MARKS}
      />

      <SectionHeading title={t('bank.editor.learningSection')} />
      <FormRichTextField
        control={control}
        name="explanation"
        label={t('bank.editor.explanation')}
        hint={t('bank.editor.explanationHint')}
      />
      <FormRichTextField
        control={control}
        name="flashCard"
        isCompact
        label={t('bank.editor.flashCard')}
        hint={t('bank.editor.flashCardHint')}
      />
    </Stack>
  );
}

type FormRichTextFieldProps = Props &
  Omit<ComponentProps<typeof RichTextField>, 'value' | 'onChangeText'> & {
    name: 'stem' | 'explanation' | 'flashCard';
    validate?: (text: string, values: QuestionFormValues) => string | true;
  };

function FormRichTextField({ control, name, validate, ...fieldProps }: FormRichTextFieldProps) {
  const { field, fieldState } = useController({ control, name, rules: { validate } });
  return (
    <RichTextField
      {...fieldProps}
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
