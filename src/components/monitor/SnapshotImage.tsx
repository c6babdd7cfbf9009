import { Image, type ImageContentFit } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useApiClient } from '../../hooks/useAppServices';
import { createThemedStyles, radius } from '../../theme';
import { Icon } from '../ui';

type Props = {
  imageUrl: string | undefined;
  label: string;
  /** Clears the picture when a list reuses this view for another row. */
  recyclingKey: string;
  contentFit?: ImageContentFit;
  style: StyleProp<ViewStyle>;
};

export function SnapshotImage({ imageUrl, label, recyclingKey, contentFit = 'cover', style }: Props) {
  const styles = useStyles();
  const apiClient = useApiClient();

  return (
    <View style={[styles.frame, style]}>
      <Icon name="profile" size={26} color="textSecondary" />
      {imageUrl && (
        <Image
          source={{ uri: apiClient.resolveFileUrl(imageUrl) }}
          accessible
          accessibilityLabel={label}
          recyclingKey={recyclingKey}
          contentFit={contentFit}
          // A copy on disk would outlive the institute's retention period.
          cachePolicy="memory"
          transition={150}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    backgroundColor: colors.muted,
    overflow: 'hidden',
  },
}));
