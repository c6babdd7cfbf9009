import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { spacing, useTheme, type ColorName } from '../../theme';
import { clamp } from '../../utils/numbers';
import { Row, Text } from '../ui';

const BAR_HEIGHT = 8;

type Props = {
  label: string;
  valueText: string;
  /** The filled part, from 0 to 1. */
  ratio: number;
  color: ColorName;
  /** The text equivalent, by default the label and the value. */
  description?: string;
};

export function BarRow({ label, valueText, ratio, color, description = `${label}: ${valueText}` }: Props) {
  const { colors } = useTheme();
  const bar = { height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };

  return (
    <View accessible role="img" aria-label={description} style={styles.container}>
      <Row justify="space-between">
        <Text style={styles.label}>{label}</Text>
        <Text variant="label" tabular>
          {valueText}
        </Text>
      </Row>
      <Svg width="100%" height={BAR_HEIGHT}>
        <Rect {...bar} width="100%" fill={colors.muted} />
        <Rect {...bar} width={`${clamp(ratio, 0, 1) * 100}%`} fill={colors[color]} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.xs }, label: { flex: 1 } });
