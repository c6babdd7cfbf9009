import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, spacing, type IconName } from '../../theme';
import { RichTextField } from '../content/RichTextField';
import { Button, FieldMessage, Icon, IconButton, Row, SectionHeading, Stack, Text, Touchable } from '../ui';
import { MAX_OPTION_COUNT, MIN_OPTION_COUNT, type QuestionFormValues } from './questionForm';
import { validateChoices } from './questionValidation';

type Props = { control: Control<QuestionFormValues>; isSingle: boolean };

function getKeyIcon(isSingle: boolean, isCorrect: boolean): IconName {
  if (isSingle) return isCorrect ? 'success' : 'circle';
  return isCorrect ? 'checkboxChecked' : 'checkbox';
}

export function ChoiceFields({ control, isSingle }: Props) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name: 'choices',
    rules: { validate: (_, values) => validateChoices(values) },
  });
  const choices = field.value;

  function setText(changedIndex: number, text: string) {
    field.onChange(choices.map((choice, index) => (index === changedIndex ? { ...choice, text } : choice)));
  }

  function toggleCorrect(changedIndex: number) {
    field.onChange(
      choices.map((choice, index) => {
        const isChanged = index === changedIndex;
        if (isSingle) return { ...choice, isCorrect: isChanged };
        return isChanged ? { ...choice, isCorrect: !choice.isCorrect } : choice;
      }),
    );
  }

  return (
    <Stack gap="sm">
      <View>
        <SectionHeading title={t('bank.editor.options')} />
        <Text variant="caption" color="textSecondary">
          {t(isSingle ? 'bank.editor.markOneCorrect' : 'bank.editor.markAllCorrect')}
        </Text>
      </View>
      {choices.map(({ text, isCorrect }, index) => {
        const label = t('bank.editor.option', { number: index + 1 });
        return (
          <Row key={index} align="flex-end" style={styles.row}>
            <Touchable
              role={isSingle ? 'radio' : 'checkbox'}
              aria-label={t('bank.editor.isCorrect', { label })}
              aria-checked={isCorrect}
              onPress={() => toggleCorrect(index)}
              style={styles.sideControl}
            >
              <Icon
                name={getKeyIcon(isSingle, isCorrect)}
                size={26}
                color={isCorrect ? 'success' : 'outline'}
              />
            </Touchable>
            <View style={styles.input}>
              <RichTextField
                isCompact
                hideLabel
                label={label}
                placeholder={label}
                value={text}
                onChangeText={(nextText) => setText(index, nextText)}
              />
            </View>
            <View style={styles.sideControl}>
              <IconButton
                icon="close"
                color="textSecondary"
                label={t('bank.editor.remove', { label })}
                disabled={choices.length <= MIN_OPTION_COUNT}
                onPress={() => field.onChange(choices.filter((_, otherIndex) => otherIndex !== index))}
              />
            </View>
          </Row>
        );
      })}
      <FieldMessage error={fieldState.error?.message} />
      {choices.length < MAX_OPTION_COUNT && (
        <Button
          compact
          variant="tonal"
          icon="add"
          label={t('bank.editor.addOption')}
          onPress={() => field.onChange([...choices, { text: '', isCorrect: false }])}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0, marginHorizontal: -spacing.sm },
  sideControl: {
    width: MIN_TOUCH_SIZE,
    height: BUTTON_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  input: { flex: 1 },
});
