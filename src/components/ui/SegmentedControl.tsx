import { View } from 'react-native';

import { createThemedStyles, MIN_TOUCH_SIZE, radius, spacing } from '../../theme';
import type { SingleSelectProps } from './FilterChips';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SegmentedControl<Value>({ label, options, value, onChange }: SingleSelectProps<Value>) {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            {option.icon && <Icon name={option.icon} size={16} color={color} />}
            <Text variant="label" color={color} align="center" style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', padding: 2, borderRadius: radius.button, backgroundColor: colors.muted },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.tile,
  },
  selected: { backgroundColor: colors.surface, borderColor: colors.border },
  label: { flexShrink: 1 },
}));
