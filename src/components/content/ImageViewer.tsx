import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useHardwareBack } from '../../hooks/useHardwareBack';
import { createThemedStyles, lightColors, spacing } from '../../theme';
import { IconButton, Row, Text, ZoomView } from '../ui';

type Props = { uri: string | null; label: string; aspectRatio: number; onClose: () => void };

export function ImageViewer({ uri, label, aspectRatio, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  useHardwareBack(onClose);

  return (
    <Portal>
      <SafeAreaView
        role="dialog"
        aria-modal
        aria-label={label}
        style={[StyleSheet.absoluteFill, styles.viewer]}
      >
        <Row justify="space-between" style={styles.header}>
          <Text variant="caption" color="textSecondary">
            {t('content.image.zoomHint')}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </Row>
        <ZoomView style={styles.zoomArea}>
          <View style={styles.imageArea}>
            <Image
              source={uri}
              accessibilityLabel={label}
              cachePolicy="memory"
              contentFit="contain"
              allowDownscaling={false}
              style={[styles.image, { aspectRatio }]}
            />
          </View>
        </ZoomView>
        <Text color="textSecondary" align="center" numberOfLines={4} style={styles.caption}>
          {label}
        </Text>
      </SafeAreaView>
    </Portal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewer: { backgroundColor: colors.background },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingVertical: spacing.sm },
  zoomArea: { flex: 1 },
  imageArea: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  image: { width: '100%', maxHeight: '100%', backgroundColor: lightColors.surface },
  caption: { padding: spacing.lg },
}));
