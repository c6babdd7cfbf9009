import { Pressable, StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';

import { MIN_TOUCH_SIZE, useTheme } from '../../theme';
import { playSelectionHaptic } from '../../utils/haptics';
import { Row } from './Layout';
import { Text } from './Text';

type Props = {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

export function SwitchRow({ label, description, value, onChange, disabled }: Props) {
  const { colors } = useTheme();

  function handleChange(nextValue: boolean) {
    playSelectionHaptic();
    onChange(nextValue);
  }

  return (
    <Row gap="md">
      {/* Enlarges the touch target. Screen readers use the switch itself. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={disabled ? undefined : () => handleChange(!value)}
        style={styles.texts}
      >
        <Text variant="label">{label}</Text>
        {description ? (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </Pressable>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={handleChange}
        disabled={disabled}
        color={colors.primary}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
