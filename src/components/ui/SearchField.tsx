import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { createThemedStyles, fonts, radius, spacing, useTheme } from '../../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Layout';

const DEBOUNCE_MS = 300;
const MAX_SEARCH_LENGTH = 100;

type Props = { placeholder: string; onSearch: (search: string) => void };

export function SearchField({ placeholder, onSearch }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const [text, setText] = useState<string | null>(null);
  const emitSearch = useEffectEvent(onSearch);

  useEffect(() => {
    if (text === null) return;
    const timer = setTimeout(() => emitSearch(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return (
    <Row style={styles.field}>
      <Icon name="search" size={18} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        value={text ?? ''}
        onChangeText={setText}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {text ? (
        <IconButton
          icon="close"
          label={t('common.clearSearch')}
          color="textSecondary"
          onPress={() => setText('')}
        />
      ) : null}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.button,
    backgroundColor: colors.surface,
  },
  input: { flex: 1, minWidth: 0, minHeight: 46, color: colors.text, fontFamily: fonts.regular, fontSize: 16 },
}));
