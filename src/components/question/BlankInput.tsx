import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, useWindowDimensions } from 'react-native';
import { createThemedStyles, MIN_TOUCH_SIZE, radius, spacing, useTextStyle, useTheme } from '../../theme';
import { MIN_BLANK_WIDTH } from './BlankBox';

const MAX_TEXT_LENGTH = 500;
const AVERAGE_CHARACTER_WIDTH_EM = 0.62;

type Props = {
  ref: Ref<TextInput>;
  blankNumber: number;
  text: string;
  onChangeText: (text: string) => void;
  /** Moves to the next blank. Without it the return key closes the keyboard. */
  onNext?: () => void;
};

export function BlankInput({ ref, blankNumber, text, onChangeText, onNext }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { fontFamily, fontSize } = useTextStyle('option');
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  // The width follows the typed text, so it gives no hint of the answer's length.
  const textWidth = text.length * fontSize * fontScale * AVERAGE_CHARACTER_WIDTH_EM;
  const width = Math.max(MIN_BLANK_WIDTH + spacing.xl, textWidth + spacing.xxl);

  return (
    <TextInput
      ref={ref}
      aria-label={t('question.blank', { number: blankNumber })}
      value={text}
      onChangeText={onChangeText}
      maxLength={MAX_TEXT_LENGTH}
      // The keyboard must not spell, complete or suggest an answer.
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      smartInsertDelete={false}
      importantForAutofill="no"
      returnKeyType={onNext ? 'next' : 'done'}
      submitBehavior={onNext ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={onNext}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      cursorColor={colors.primary}
      style={[styles.input, { fontFamily, fontSize, width }, (isFocused || text !== '') && styles.active]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1.5,
    borderRadius: radius.tile,
    borderColor: colors.outline,
    backgroundColor: colors.background,
    color: colors.text,
    outlineColor: colors.primary,
  },
  active: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
