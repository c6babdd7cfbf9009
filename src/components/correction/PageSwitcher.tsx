import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, radius } from '../../theme';
import { IconButton, Text } from '../ui';

type Props = { pageIndex: number; pageCount: number; onTurn: (pageOffset: 1 | -1) => void };

/** Floats over the top right corner of a page. */
export function PageSwitcher({ pageIndex, pageCount, onTurn }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (pageCount < 2) return null;

  return (
    <View style={styles.switcher}>
      <IconButton
        icon="back"
        label={t('paper.viewer.previous')}
        disabled={pageIndex === 0}
        onPress={() => onTurn(-1)}
      />
      <Text variant="captionStrong" tabular aria-live="polite">
        {pageIndex + 1} / {pageCount}
      </Text>
      <IconButton
        icon="forward"
        label={t('paper.viewer.next')}
        disabled={pageIndex === pageCount - 1}
        onPress={() => onTurn(1)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  switcher: {
    position: 'absolute',
    top: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    borderLeftWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
    borderBottomLeftRadius: radius.card,
    backgroundColor: colors.surface,
  },
}));
