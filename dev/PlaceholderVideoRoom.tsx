import { View } from 'react-native';

import { Avatar, Text } from '../src/components/ui';
import type { VideoRoomProps } from '../src/device/types';
import { createThemedStyles, radius, spacing } from '../src/theme';

/** Stands in for a video provider's room. */
export function PlaceholderVideoRoom({ roomName, displayName }: VideoRoomProps) {
  const styles = useStyles();

  return (
    <View style={styles.room}>
      <Avatar name={displayName} size={88} />
      <Text variant="label">{displayName}</Text>
      <Text variant="caption" color="textSecondary" align="center">
        Placeholder video room {roomName}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  room: {
    flexGrow: 1,
    minHeight: 220,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.sheet,
    backgroundColor: colors.muted,
  },
}));
