import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PageCanvas } from '../../components/paper/PageCanvas';
import { IconButton, ScreenLayout, Text } from '../../components/ui';
import { describePage } from '../../lib/paper/describePage';
import type { StackScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { clamp } from '../../utils/numbers';

export function PageViewerScreen({ route }: StackScreenProps<'PageViewer'>) {
  const { t } = useTranslation();
  const { title, pages, initialIndex } = route.params;
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const page = pages[pageIndex];
  const turnPage = (pageOffset: number) => setPageIndex(clamp(pageIndex + pageOffset, 0, pages.length - 1));

  const footer = (
    <>
      <IconButton
        icon="back"
        variant="outlined"
        label={t('paper.viewer.previous')}
        disabled={pageIndex === 0}
        onPress={() => turnPage(-1)}
      />
      <View style={styles.position}>
        <Text variant="label" align="center" tabular aria-live="polite">
          {t('paper.viewer.position', { number: pageIndex + 1, total: pages.length })}
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          {t('paper.viewer.hint')}
        </Text>
      </View>
      <IconButton
        icon="forward"
        variant="outlined"
        label={t('paper.viewer.next')}
        disabled={pageIndex === pages.length - 1}
        onPress={() => turnPage(1)}
      />
    </>
  );

  return (
    <ScreenLayout scroll={false} hideOfflineNotice headerTitle={title} footer={footer}>
      <View style={styles.body}>
        {page && (
          <PageCanvas page={page} label={describePage(page, pageIndex, pages.length)} onSwipe={turnPage} />
        )}
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  position: { flex: 1 },
});
