import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { describePage } from '../../lib/paper/describePage';
import type { ViewablePage } from '../../lib/paper/pages';
import { spacing } from '../../theme';
import { Button, Card, SectionHeading } from '../ui';
import { AnnotatedPage } from './AnnotatedPage';

/** Twenty decoded pages at once would exhaust the memory of an older phone. */
const INITIAL_PAGE_COUNT = 3;
const CARD_BORDER_WIDTH = 1;

type Props = { title: string; pages: ViewablePage[] };

/** The first pages at the screen's width. Each opens the viewer, which also shows the rest. */
export function SheetPageList({ title, pages }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pageWidth = useWindowDimensions().width - 2 * (spacing.lg + CARD_BORDER_WIDTH);
  const openViewer = (initialIndex: number) =>
    navigation.navigate('PageViewer', { title, pages, initialIndex });
  if (pages.length === 0) return null;

  return (
    <>
      <SectionHeading title={title} />
      {pages.slice(0, INITIAL_PAGE_COUNT).map((page, index) => (
        <Card
          key={page.uri}
          padded={false}
          aria-label={describePage(page, index, pages.length)}
          onPress={() => openViewer(index)}
        >
          <AnnotatedPage page={page} width={pageWidth} />
        </Card>
      ))}
      {pages.length > INITIAL_PAGE_COUNT && (
        <Button
          variant="tonal"
          label={t('paper.result.morePages', { count: pages.length - INITIAL_PAGE_COUNT })}
          onPress={() => openViewer(INITIAL_PAGE_COUNT)}
        />
      )}
    </>
  );
}
