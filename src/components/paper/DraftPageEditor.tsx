import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { DraftPage, PageSource, PickProblem } from '../../device/pagePicker';
import { useDevice } from '../../hooks/useAppServices';
import { usePagePicker } from '../../hooks/usePagePicker';
import { spacing, type IconName } from '../../theme';
import { moveItem } from '../../utils/arrays';
import { Card, ErrorNotice, Icon, Notice, Row, Stack, Text, useConfirm } from '../ui';
import { DraftPageCard, toViewablePage } from './DraftPageCard';

const SOURCE_ICONS: [PageSource, IconName][] = [
  ['camera', 'camera'],
  ['photos', 'image'],
  ['files', 'browseFiles'],
];

type Props = {
  pages: DraftPage[];
  maxPageCount: number;
  onChange: (pages: DraftPage[]) => void;
  disabled?: boolean;
};

/** Adds pages from the camera, photos or files, and previews, reorders, rotates, retakes and removes them. */
export function DraftPageEditor({ pages, maxPageCount, onChange, disabled }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const cardWidth = Math.floor((useWindowDimensions().width - 2 * spacing.lg - spacing.md) / 2);
  const picker = usePagePicker();
  const isBusy = disabled || picker.isPending;

  const replacePage = (page: DraftPage, replacement: DraftPage) =>
    onChange(pages.map((other) => (other === page ? replacement : other)));

  function addPages(source: PageSource) {
    picker.mutate(
      { source, maxCount: maxPageCount - pages.length },
      { onSuccess: (result) => result.pages.length > 0 && onChange([...pages, ...result.pages]) },
    );
  }

  function retakePage(page: DraftPage) {
    picker.mutate(
      { source: 'camera', maxCount: 1 },
      { onSuccess: ({ pages: [photo] }) => photo && replacePage(page, photo) },
    );
  }

  async function removePage(page: DraftPage, number: number) {
    const title = page.size
      ? t('paper.pages.removeTitle', { number })
      : t('paper.pages.removeFileTitle', { name: page.name });
    if (
      await confirm({
        title,
        message: t('paper.pages.removeMessage'),
        confirmLabel: t('common.remove'),
        destructive: true,
      })
    ) {
      picker.reset();
      onChange(pages.filter((other) => other !== page));
    }
  }

  function previewPage(page: DraftPage) {
    const imagePages = pages.filter(({ size }) => size !== null);
    navigation.navigate('PageViewer', {
      title: t('common.preview'),
      pages: imagePages.flatMap((imagePage) => toViewablePage(imagePage) ?? []),
      initialIndex: imagePages.indexOf(page),
    });
  }

  return (
    <View pointerEvents={isBusy ? 'none' : 'auto'} aria-busy={isBusy}>
      <Stack>
        <Row style={isBusy && styles.busy}>
          {SOURCE_ICONS.map(([source, icon]) => (
            <Card
              key={source}
              tone="primary"
              aria-label={t(`paper.sources.${source}`)}
              onPress={() => !isBusy && addPages(source)}
              style={styles.source}
            >
              <Icon name={icon} size={24} color="primary" />
              <Text variant="label" color="primary">
                {t(`paper.sources.${source}`)}
              </Text>
            </Card>
          ))}
        </Row>
        {picker.isPending && <Notice tone="neutral" icon="scan" message={t('paper.pages.preparing')} />}
        <ErrorNotice error={picker.error} />
        {picker.data?.problems.map((problem, index) => (
          <PickProblemNotice key={index} problem={problem} maxPageCount={maxPageCount} />
        ))}
        {pages.length > 0 && (
          <Row wrap gap="md" align="stretch">
            {pages.map((page, index) => (
              <DraftPageCard
                key={page.id}
                page={page}
                index={index}
                pageCount={pages.length}
                width={cardWidth}
                onPreview={() => previewPage(page)}
                onRotate={() => replacePage(page, { ...page, quarterTurns: (page.quarterTurns + 1) % 4 })}
                onMove={(toIndex) => onChange(moveItem(pages, index, toIndex))}
                onRetake={() => retakePage(page)}
                onRemove={() => void removePage(page, index + 1)}
              />
            ))}
          </Row>
        )}
      </Stack>
    </View>
  );
}

function PickProblemNotice({ problem, maxPageCount }: { problem: PickProblem; maxPageCount: number }) {
  const { t } = useTranslation();
  const { openSettings } = useDevice();
  const settingsAction = { label: t('paper.pages.openSettings'), onPress: () => void openSettings() };

  return (
    <Notice
      tone="danger"
      message={t(`paper.problems.${problem.reason}`, { name: problem.fileName, limit: maxPageCount })}
      action={problem.reason === 'cameraDenied' ? settingsAction : undefined}
    />
  );
}

const styles = StyleSheet.create({
  source: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  busy: { opacity: 0.5 },
});
