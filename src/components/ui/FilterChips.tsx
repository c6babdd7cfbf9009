import { ScrollView } from 'react-native';

import { createThemedStyles, MIN_TOUCH_SIZE, radius, spacing, type IconName } from '../../theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type SelectOption<Value> = { value: Value; label: string; icon?: IconName };

type ChipProps = {
  label: string;
  selected: boolean;
  icon?: IconName;
  role?: 'checkbox' | 'radio';
  onPress: () => void;
};

export function FilterChip({ label, selected, icon, role = 'checkbox', onPress }: ChipProps) {
  const styles = useStyles();
  const color = selected ? 'onPrimary' : 'text';

  return (
    <Touchable role={role} aria-checked={selected} onPress={() => onPress()} style={styles.target}>
      <Row gap="xs" style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={15} color={color} />}
        <Text variant="captionStrong" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

export type SingleSelectProps<Value> = {
  label: string;
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export function FilterChips<Value>({ label, options, value, onChange }: SingleSelectProps<Value>) {
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <Row role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map((option) => (
          <FilterChip
            key={String(option.value)}
            role="radio"
            label={option.label}
            icon={option.icon}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The negative margin lets chips scroll to the screen edge from inside padded content.
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  chips: { paddingHorizontal: spacing.lg },
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: 240,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { flexShrink: 1 },
}));
