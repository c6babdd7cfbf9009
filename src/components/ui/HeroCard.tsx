import type { ReactNode } from 'react';

import { createThemedStyles, radius, spacing, type IconName } from '../../theme';
import { Button, type Action } from './Button';
import { Fact } from './Fact';
import { Row, Stack } from './Layout';
import { Text } from './Text';

type Props = {
  eyebrow?: string;
  title: string;
  facts?: { icon: IconName; label: string }[];
  action?: Action;
  children?: ReactNode;
};

export function HeroCard({ eyebrow, title, facts = [], action, children }: Props) {
  const styles = useStyles();

  return (
    <Stack gap="sm" style={styles.card}>
      {eyebrow ? (
        <Text variant="captionStrong" color="onPrimary">
          {eyebrow}
        </Text>
      ) : null}
      <Text variant="title" color="onPrimary" style={styles.title}>
        {title}
      </Text>
      {facts.length > 0 && (
        <Row wrap style={styles.facts}>
          {facts.map((fact) => (
            <Fact key={fact.label} {...fact} color="onPrimary" />
          ))}
        </Row>
      )}
      {children}
      {action && <Button {...action} variant="inverse" style={styles.action} />}
    </Stack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { backgroundColor: colors.primary, borderRadius: radius.sheet, padding: 20 },
  title: { fontSize: 22, lineHeight: 28 },
  facts: { columnGap: spacing.lg },
  action: { marginTop: spacing.sm },
}));
