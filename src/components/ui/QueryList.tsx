import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../i18n/errorMessages';
import { spacing } from '../../theme';
import { Stack } from './Layout';
import { Notice } from './Notice';
import { QueryPlaceholder } from './QueryView';
import { ListSkeleton } from './Skeleton';
import { usePullToRefresh } from './usePullToRefresh';

type Props<Item> = {
  query: UseInfiniteQueryResult<Item[]>;
  renderItem: (item: Item, index: number) => ReactElement | null;
  emptyState: ReactNode;
  header?: ReactNode;
  skeleton?: ReactNode;
  /** Defaults to the item's `id`. */
  keyExtractor?: (item: Item) => string;
  extraData?: unknown;
};

function getDefaultKey(item: object, index: number): string {
  return String('id' in item ? item.id : index);
}

function ItemSeparator() {
  return <View style={styles.separator} />;
}

/** A paged, pull-to-refresh list with the loading, empty and error states of `query`. */
export function QueryList<Item extends object>({
  query,
  renderItem,
  emptyState,
  header,
  skeleton = <ListSkeleton />,
  keyExtractor,
  extraData,
}: Props<Item>) {
  const { t } = useTranslation();
  const refreshControl = usePullToRefresh(query.refetch);

  function renderFooter() {
    if (query.isFetchingNextPage) return <ListSkeleton rowCount={1} />;
    if (!query.isFetchNextPageError) return null;
    return (
      <Notice
        tone="danger"
        message={getErrorMessage(query.error)}
        action={{ label: t('common.retry'), onPress: () => void query.fetchNextPage() }}
      />
    );
  }

  async function handleEndReached() {
    if (!query.hasNextPage || query.isFetchNextPageError) return;
    // By default fetchNextPage cancels a running refetch, which would leave the rows from before a save.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlashList
      data={query.data ?? []}
      extraData={extraData}
      keyExtractor={keyExtractor ?? getDefaultKey}
      renderItem={({ item, index }) => renderItem(item, index)}
      ItemSeparatorComponent={ItemSeparator}
      ListHeaderComponent={header ? <Stack style={styles.header}>{header}</Stack> : null}
      ListEmptyComponent={
        <View style={styles.placeholder}>
          {query.data ? emptyState : <QueryPlaceholder query={query} skeleton={skeleton} />}
        </View>
      }
      ListFooterComponent={<View style={styles.footer}>{renderFooter()}</View>}
      onEndReached={handleEndReached}
      refreshControl={refreshControl}
      // The default keeps the scroll position, which hides a row that a save inserts at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  header: { paddingBottom: spacing.md },
  placeholder: { flexGrow: 1 },
  separator: { height: spacing.md },
  footer: { paddingVertical: spacing.md },
});
