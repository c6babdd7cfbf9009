import { StyleSheet } from 'react-native';

import { radius, spacing, toneColorNames, useToneColors, type IconName, type Tone } from '../../theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

type Props = { label: string; tone?: Tone; icon?: IconName };

export function StatusPill({ label, tone = 'neutral', icon }: Props) {
  const { background } = useToneColors(tone);
  const color = toneColorNames[tone].foreground;

  // The outer row keeps the pill at its content width in a column and centred in a row.
  return (
    <Row style={styles.shrink}>
      <Row gap="xs" style={[styles.pill, styles.shrink, { backgroundColor: background }]}>
        {icon && <Icon name={icon} size={14} color={color} />}
        <Text variant="captionStrong" color={color} style={styles.shrink}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: 10, paddingVertical: spacing.xs, borderRadius: radius.pill },
  shrink: { flexShrink: 1 },
});
