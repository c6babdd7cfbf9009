import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DraftPage } from '../../device/pagePicker';
import type { ViewablePage } from '../../lib/paper/pages';
import { spacing } from '../../theme';
import { Card, IconButton, IconTile, OverflowMenu, Row, Stack, Text, type MenuItem } from '../ui';
import { PageThumbnail } from './PageThumbnail';

const PREVIEW_ASPECT_RATIO = 3 / 4;
const CARD_BORDER_WIDTH = 1;

type Props = {
  page: DraftPage;
  index: number;
  pageCount: number;
  width: number;
  onPreview: () => void;
  onRotate: () => void;
  onMove: (toIndex: number) => void;
  onRetake: () => void;
  onRemove: () => void;
};

/** Null for a PDF. */
export function toViewablePage({ uri, size, quarterTurns }: DraftPage): ViewablePage | null {
  return size && { uri, ...size, markup: { quarterTurns, annotations: [] } };
}

export function DraftPageCard({
  page,
  index,
  pageCount,
  width,
  onPreview,
  onRotate,
  onMove,
  onRetake,
  onRemove,
}: Props) {
  const { t } = useTranslation();
  const number = index + 1;
  const viewablePage = toViewablePage(page);
  const previewWidth = width - 2 * (spacing.sm + CARD_BORDER_WIDTH);
  const previewSize = { width: previewWidth, height: previewWidth / PREVIEW_ASPECT_RATIO };

  const menuItems: MenuItem[] = [
    {
      icon: 'arrowUp',
      label: t('paper.pages.moveEarlier'),
      disabled: index === 0,
      onPress: () => onMove(index - 1),
    },
    {
      icon: 'arrowDown',
      label: t('paper.pages.moveLater'),
      disabled: number === pageCount,
      onPress: () => onMove(index + 1),
    },
    { icon: 'up', label: t('paper.pages.moveFirst'), disabled: index === 0, onPress: () => onMove(0) },
    { icon: 'camera', label: t('paper.pages.retake'), disabled: !viewablePage, onPress: onRetake },
  ];

  return (
    <Card padded={false} style={[styles.card, { width }]}>
      {viewablePage ? (
        <PageThumbnail page={viewablePage} pageNumber={number} size={previewSize} onPress={onPreview} />
      ) : (
        <Stack gap="sm" style={[styles.pdf, previewSize]}>
          <IconTile icon="file" tone="danger" />
          <Text variant="captionStrong" align="center" numberOfLines={3}>
            {page.name}
          </Text>
          <Text variant="caption" color="textSecondary" align="center">
            {t('paper.pages.wholePdf')}
          </Text>
        </Stack>
      )}
      <Row justify="space-around" style={styles.actions}>
        <IconButton
          icon="rotate"
          label={t('paper.pages.rotate', { number })}
          disabled={!viewablePage}
          onPress={onRotate}
        />
        <IconButton icon="delete" label={t('paper.pages.remove', { number })} onPress={onRemove} />
        <OverflowMenu label={t('paper.pages.more', { number })} items={menuItems} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingTop: spacing.sm },
  pdf: { alignItems: 'center', justifyContent: 'center' },
  actions: { alignSelf: 'stretch', gap: 0 },
});
