import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOffline } from '../../hooks/useIsOffline';
import { useMyLessonsSync, useSavedLessons } from '../../hooks/useMyLessons';
import { spacing } from '../../theme';
import { EmptyState, ListSkeleton, Notice, usePullToRefresh } from '../ui';
import { SavedLessonCard } from './LessonCards';

export function SavedLessonList({ onBrowse }: { onBrowse: () => void }): ReactNode {
  const { t } = useTranslation();
  const savedLessons = useSavedLessons();
  const sync = useMyLessonsSync();
  const isOffline = useIsOffline();
  const refreshControl = usePullToRefresh(sync.refetch);

  const syncNotice = sync.isError && !isOffline && (
    <View style={styles.row}>
      <Notice
        tone="warning"
        message={t('lessons.syncFailed')}
        action={{ label: t('common.retry'), onPress: () => void sync.refetch() }}
      />
    </View>
  );
  const emptyState = (
    <EmptyState
      icon="download"
      title={t('lessons.noneSaved')}
      message={t('lessons.browseHint')}
      action={{ label: t('lessons.browse'), onPress: onBrowse }}
    />
  );

  return (
    <FlashList
      data={savedLessons}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <SavedLessonCard isRemovable lesson={item} />
        </View>
      )}
      ListHeaderComponent={syncNotice || null}
      ListEmptyComponent={!savedLessons || sync.isLoading ? <ListSkeleton /> : emptyState}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  row: { paddingBottom: spacing.md },
});
