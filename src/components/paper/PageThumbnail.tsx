import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import { getAspectRatio, type Size, type ViewablePage } from '../../lib/paper/pages';
import { createThemedStyles, radius, spacing } from '../../theme';
import { Text, Touchable } from '../ui';
import { AnnotatedPage } from './AnnotatedPage';

const STRIP_THUMBNAIL_SIZE = { width: 132, height: 186 };

type Props = { page: ViewablePage; pageNumber: number; size: Size; onPress: () => void };

export function PageThumbnail({ page, pageNumber, size, onPress }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Touchable
      aria-label={t('paper.pages.open', { number: pageNumber })}
      onPress={onPress}
      style={[styles.thumbnail, size]}
    >
      <AnnotatedPage page={page} width={Math.min(size.width, size.height * getAspectRatio(page))} />
      <View style={styles.badge}>
        <Text variant="captionStrong" color="onPrimary" tabular>
          {pageNumber}
        </Text>
      </View>
    </Touchable>
  );
}

/** A sideways list of thumbnails that open the page viewer. It expects the screen's padding around it. */
export function PageStrip({ title, pages }: { title: string; pages: ViewablePage[] }) {
  const navigation = useNavigation();

  return (
    <FlatList
      horizontal
      data={pages}
      keyExtractor={(page) => page.uri}
      initialNumToRender={4}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={stripStyles.strip}
      contentContainerStyle={stripStyles.content}
      renderItem={({ item, index }) => (
        <PageThumbnail
          page={item}
          pageNumber={index + 1}
          size={STRIP_THUMBNAIL_SIZE}
          onPress={() => navigation.navigate('PageViewer', { title, pages, initialIndex: index })}
        />
      )}
    />
  );
}

const stripStyles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});

const useStyles = createThemedStyles((colors) => ({
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.tile,
    backgroundColor: colors.muted,
  },
  badge: {
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.sm,
    minWidth: 24,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
