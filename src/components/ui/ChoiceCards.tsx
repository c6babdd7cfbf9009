import { View } from 'react-native';

import { createThemedStyles, radius, spacing } from '../../theme';
import { FieldMessage } from './FieldMessage';
import type { SelectOption } from './FilterChips';
import { Icon } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';
import { Touchable, touchableStyles } from './Touchable';

type Props<Value> = {
  label: string;
  options: readonly (SelectOption<Value> & { description?: string })[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  error?: string;
  disabled?: boolean;
};

export function ChoiceCards<Value>({ label, options, value, onChange, error, disabled }: Props<Value>) {
  const styles = useStyles();

  return (
    <Stack gap="sm" role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[
              styles.card,
              isSelected && styles.selected,
              disabled && !isSelected && touchableStyles.disabled,
            ]}
          >
            {option.icon && (
              <Icon name={option.icon} size={22} color={isSelected ? 'primary' : 'textSecondary'} />
            )}
            <View style={styles.texts}>
              <Text variant="label">{option.label}</Text>
              {option.description ? (
                <Text variant="caption" color="textSecondary">
                  {option.description}
                </Text>
              ) : null}
            </View>
            <Icon
              name={isSelected ? 'success' : 'circle'}
              size={22}
              color={isSelected ? 'primary' : 'outline'}
            />
          </Touchable>
        );
      })}
      <FieldMessage error={error} />
    </Stack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  texts: { flex: 1, gap: 2 },
}));
