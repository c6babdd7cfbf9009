import { StyleSheet, View } from 'react-native';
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
    <Row gap="md" style={styles.row}>
      <View style={styles.texts}>
        <Text
          variant="label"
          onPress={disabled ? undefined : () => handleChange(!value)}
          role="none"
          suppressHighlighting
        >
          {label}
        </Text>
        {description ? (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </View>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={handleChange}
        disabled={disabled}
        color={colors.primary}
        hitSlop={12}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE },
  texts: { flex: 1 },
});
