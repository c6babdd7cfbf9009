import { StyleSheet } from 'react-native';

import type { IconName } from '../../theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

type Props = { label: string; value: string; icon?: IconName };

export function DetailRow({ label, value, icon }: Props) {
  return (
    <Row gap="md" accessible>
      {icon && <Icon name={icon} size={18} color="textSecondary" />}
      <Text color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <Text variant="label" align="right" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: '55%' },
  value: { flex: 1 },
});
