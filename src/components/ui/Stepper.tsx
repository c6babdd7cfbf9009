import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { clamp, formatNumber } from '../../utils/numbers';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

type Props = {
  label: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
  step?: number;
  formatValue?: (value: number) => string;
  disabled?: boolean;
};

export function Stepper({
  label,
  value,
  onChange,
  min = 0,
  max = Infinity,
  step = 1,
  formatValue = formatNumber,
  disabled,
}: Props) {
  const { t } = useTranslation();

  function changeBy(delta: number) {
    // Rounding removes binary floating-point error from fractional steps.
    onChange(clamp(Number((value + delta).toFixed(2)), min, max));
  }

  return (
    <Row gap="xs">
      <IconButton
        icon="subtract"
        variant="tonal"
        label={t('common.decrease', { label })}
        disabled={disabled || value <= min}
        onPress={() => changeBy(-step)}
      />
      <Text variant="label" tabular align="center" aria-live="polite" style={styles.value}>
        {formatValue(value)}
      </Text>
      <IconButton
        icon="add"
        variant="tonal"
        label={t('common.increase', { label })}
        disabled={disabled || value >= max}
        onPress={() => changeBy(step)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 56 },
});
