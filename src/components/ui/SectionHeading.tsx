import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Button, type Action } from './Button';
import { Row } from './Layout';
import { Text } from './Text';

type Props = { title: string; action?: Action };

export function SectionHeading({ title, action }: Props) {
  return (
    <Row style={styles.row}>
      <Text variant="heading" style={styles.title}>
        {title}
      </Text>
      {action && <Button {...action} variant="text" compact style={styles.action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: spacing.xs },
  title: { flex: 1 },
  action: { marginVertical: -spacing.sm, marginRight: -spacing.md },
});
