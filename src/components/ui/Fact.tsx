import { StyleSheet } from 'react-native';

import type { ColorName, IconName } from '../../theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

type Props = { icon: IconName; label: string; color?: ColorName };

export function Fact({ icon, label, color = 'textSecondary' }: Props) {
  return (
    <Row style={styles.row}>
      <Icon name={icon} size={15} color={color} />
      <Text variant="caption" color={color} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, flexShrink: 1 },
  label: { flexShrink: 1 },
});
