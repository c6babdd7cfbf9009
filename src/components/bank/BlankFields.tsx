import { useFieldArray, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, FormSwitchRow, FormTextField, IconButton, Notice, SectionHeading, Stack } from '../ui';
import { listEditableBlankNumbers, MAX_OPTION_COUNT, type QuestionFormValues } from './questionForm';

// Autocorrect could silently change an answer key.
const EXACT_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false } as const;

type Props = { control: Control<QuestionFormValues>; type: 'fill' | 'dragdrop' };

/** One key field per blank of the stem, and for drag and drop the extra chips. */
export function BlankFields({ control, type }: Props) {
  const { t } = useTranslation();
  const blankNumbers = listEditableBlankNumbers(useWatch({ control, name: 'stem' }));
  const rules = { validate: (text: string) => text.trim() !== '' || t('bank.validation.answerRequired') };

  return (
    <Stack>
      <SectionHeading title={t('bank.editor.answers')} />
      {blankNumbers.length === 0 && (
        <Notice tone="neutral" icon="fillBlank" message={t('bank.editor.noBlanks')} />
      )}
      {blankNumbers.map((number) =>
        type === 'fill' ? (
          <FormTextField
            key={`fill-${number}`}
            {...EXACT_INPUT_PROPS}
            control={control}
            name={`acceptedAnswers.${number - 1}`}
            rules={rules}
            multiline
            label={t('bank.editor.acceptedAnswers', { number })}
            hint={t('bank.editor.acceptedAnswersHint')}
            style={styles.acceptedAnswers}
          />
        ) : (
          <FormTextField
            key={`chip-${number}`}
            {...EXACT_INPUT_PROPS}
            control={control}
            name={`blankChips.${number - 1}`}
            rules={rules}
            label={t('bank.editor.blankChip', { number })}
          />
        ),
      )}
      {type === 'dragdrop' && (
        <DistractorFields control={control} maxCount={MAX_OPTION_COUNT - blankNumbers.length} />
      )}
    </Stack>
  );
}

function DistractorFields({ control, maxCount }: { control: Control<QuestionFormValues>; maxCount: number }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'distractors' });

  return (
    <>
      {fields.map((field, index) => {
        const label = t('bank.editor.distractor', { number: index + 1 });
        return (
          <FormTextField
            key={field.id}
            {...EXACT_INPUT_PROPS}
            control={control}
            name={`distractors.${index}.text`}
            label={label}
            trailing={
              <IconButton
                icon="close"
                color="textSecondary"
                label={t('bank.editor.remove', { label })}
                onPress={() => remove(index)}
              />
            }
          />
        );
      })}
      {fields.length < maxCount && (
        <Button
          compact
          variant="tonal"
          icon="add"
          label={t('bank.editor.addDistractor')}
          onPress={() => append({ text: '' })}
        />
      )}
      <FormSwitchRow
        control={control}
        name="allowChipReuse"
        label={t('bank.editor.allowChipReuse')}
        description={t('bank.editor.allowChipReuseHint')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  acceptedAnswers: { minHeight: 72 },
});
