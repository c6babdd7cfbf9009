import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useImageUri } from '../../hooks/useContentImages';
import { useIsOffline } from '../../hooks/useIsOffline';
import { type ContentImage, findImage } from '../../lib/richText/contentAssets';
import type { ImageNode } from '../../lib/richText/document';
import { createThemedStyles, lightColors, MIN_TOUCH_SIZE, radius, spacing } from '../../theme';
import { Button, Icon, Text, Touchable } from '../ui';
import { ImageViewer } from './ImageViewer';
import { useRichTextOptions } from './RichTextContext';

const MAX_IMAGE_HEIGHT = 320;
const MAX_OPTION_IMAGE_HEIGHT = 160;

function MissingImage({ altText, onRetry }: { altText: string; onRetry?: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.missingImage}>
      <Icon name="image" color="textSecondary" />
      <Text variant="caption" color="textSecondary" align="center">
        {altText || t('content.image.fallbackLabel')}
      </Text>
      {onRetry && <Button label={t('content.image.reload')} variant="text" compact onPress={onRetry} />}
    </View>
  );
}

function LoadableImage({ image, altText }: { image: ContentImage; altText: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { variant } = useRichTextOptions();
  const { uri, refresh } = useImageUri(image);
  // A failure is remembered per source and connection state, so either change loads the image again.
  const loadKey = `${uri} ${useIsOffline()}`;
  const [failedLoadKey, setFailedLoadKey] = useState<string | null>(null);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const label = altText || t('content.image.fallbackLabel');
  const aspectRatio = image.width / image.height;
  const maxHeight = variant === 'option' ? MAX_OPTION_IMAGE_HEIGHT : MAX_IMAGE_HEIGHT;

  if (failedLoadKey === loadKey) {
    return (
      <MissingImage altText={altText} onRetry={() => void refresh().then(() => setFailedLoadKey(null))} />
    );
  }

  function handleLoadError() {
    setFailedLoadKey(loadKey);
    // A background download may have stored the image since the lookup.
    void refresh();
  }

  const openViewer = () => setIsViewerOpen(true);
  const picture = (
    <View style={[styles.frame, { maxWidth: Math.min(image.width, maxHeight * aspectRatio) }]}>
      {/* The disk cache would outlive sign-out on a shared phone. */}
      <Image
        source={uri}
        accessibilityLabel={label}
        cachePolicy="memory"
        contentFit="contain"
        style={{ width: '100%', aspectRatio }}
        onError={handleLoadError}
      />
    </View>
  );

  return (
    <>
      {variant === 'option' ? (
        // Tapping the picture chooses the option, which a screen reader treats as one control.
        <View style={styles.optionImage}>
          {picture}
          <Touchable
            role="none"
            accessible={false}
            tabIndex={-1}
            onPress={openViewer}
            style={styles.zoomButton}
          >
            <Icon name="zoom" color="textSecondary" />
          </Touchable>
        </View>
      ) : (
        <Touchable
          aria-label={t('content.image.enlarge', { label })}
          onPress={openViewer}
          style={styles.centeredImage}
        >
          {picture}
        </Touchable>
      )}
      {isViewerOpen && (
        <ImageViewer
          uri={uri}
          label={label}
          aspectRatio={aspectRatio}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}

export function RichImage({ node: { imageId, altText } }: { node: ImageNode }): ReactNode {
  const image = findImage(useRichTextOptions().assets, imageId);
  return image ? <LoadableImage image={image} altText={altText} /> : <MissingImage altText={altText} />;
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    width: '100%',
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radius.tile,
    // Diagrams are often black lines on a transparent background.
    backgroundColor: lightColors.surface,
  },
  centeredImage: { alignItems: 'center' },
  optionImage: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  zoomButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  missingImage: {
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radius.tile,
    backgroundColor: colors.muted,
  },
}));
