import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { EmptyState } from '../../components/ui';
import { createThemedStyles, spacing } from '../../theme';

type Props = { onReset: () => void };

/** Shown outside the navigator. Stores and queues live outside React, so an open attempt is unaffected. */
export function RecoveryScreen({ onReset }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState
        icon="warning"
        tone="warning"
        title={t('navigation.recovery.title')}
        message={t('navigation.recovery.message')}
        action={{ label: t('navigation.recovery.action'), icon: 'refresh', onPress: onReset }}
      />
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
}));
