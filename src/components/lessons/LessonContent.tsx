import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ContentAssets } from '../../lib/richText/contentAssets';
import { FontScaleProvider, spacing } from '../../theme';
import { ParsedRichText } from '../content/RichText';
import { Divider, Stack, Text } from '../ui';
import type { LessonRow } from './lessonRows';

type Props = Pick<FlashListProps<LessonRow>, 'initialScrollIndex' | 'onViewableItemsChanged'> & {
  rows: LessonRow[];
  assets: ContentAssets;
  heading: ReactNode;
  ending?: ReactNode;
  ref?: Ref<FlashListRef<LessonRow>>;
};

function getRowType(row: LessonRow): string {
  return row.type === 'block' ? row.block.type : row.type;
}

/** Renders only the rows near the viewport. */
export function LessonContent({ rows, assets, heading, ending, ...listProps }: Props): ReactNode {
  const { t } = useTranslation();

  function renderRow(row: LessonRow) {
    switch (row.type) {
      case 'lessonTitle':
        return <FontScaleProvider fontSize="M">{heading}</FontScaleProvider>;
      case 'sectionTitle':
        return (
          <Stack gap="xs" style={styles.sectionTitle}>
            <Divider />
            <Text variant="captionStrong" color="primary" style={styles.sectionNumber}>
              {t('lessons.sectionNumber', { number: row.sectionIndex + 1 })}
            </Text>
            {row.title ? (
              <Text role="heading" variant="question">
                {row.title}
              </Text>
            ) : null}
          </Stack>
        );
      case 'block':
        return <ParsedRichText variant="lesson" blocks={[row.block]} assets={assets} />;
      case 'end':
        return <View style={styles.ending}>{ending}</View>;
    }
  }

  return (
    <FlashList
      {...listProps}
      data={rows}
      getItemType={getRowType}
      renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  sectionTitle: { paddingTop: spacing.md },
  sectionNumber: { marginTop: spacing.lg },
  ending: { paddingTop: spacing.md, paddingBottom: spacing.xl },
});
