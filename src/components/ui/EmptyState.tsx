import { useWindowDimensions, View } from 'react-native';

import {
  createThemedStyles,
  radius,
  spacing,
  toneColorNames,
  useToneColors,
  type IconName,
  type Tone,
} from '../../theme';
import { Button, type Action } from './Button';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Stack } from './Layout';
import { Text } from './Text';

// Below this window height, the full-size picture pushes the message and its action off the screen.
const COMPACT_MAX_HEIGHT = 640;
const CONTENT_MAX_WIDTH = 260;

type Props = {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** Omits the picture in a short window, so that `action` stays visible below a list's filters. */
  isPictureOptional?: boolean;
  action?: Action & { variant?: 'tonal' };
  secondaryAction?: Action;
};

export function EmptyState({
  icon,
  title,
  message,
  tone = 'primary',
  isPictureOptional,
  action,
  secondaryAction,
}: Props) {
  const styles = useStyles();
  const { background } = useToneColors(tone);

  const isCompact = useWindowDimensions().height < COMPACT_MAX_HEIGHT;

  return (
    <Stack gap="sm" style={[styles.container, isCompact && styles.compactContainer]}>
      {isCompact && !isPictureOptional && <IconTile icon={icon} tone={tone} size={56} />}
      {!isCompact && (
        <View style={[styles.circle, { backgroundColor: background }]}>
          <View style={styles.tile}>
            <Icon name={icon} size={40} color={toneColorNames[tone].foreground} />
          </View>
        </View>
      )}
      <Text variant="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {(action || secondaryAction) && (
        <Stack gap="sm" style={styles.actions}>
          {action && <Button {...action} />}
          {secondaryAction && <Button {...secondaryAction} variant="secondary" />}
        </Stack>
      )}
    </Stack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  compactContainer: { paddingVertical: spacing.sm },
  circle: {
    width: 132,
    height: 132,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: radius.pill,
  },
  tile: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: '0 8px 20px rgba(20, 23, 43, 0.12)',
    transform: [{ rotate: '-6deg' }],
  },
  message: { maxWidth: CONTENT_MAX_WIDTH },
  actions: { width: '100%', maxWidth: CONTENT_MAX_WIDTH, marginTop: spacing.lg },
}));
