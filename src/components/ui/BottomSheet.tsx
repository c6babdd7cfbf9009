import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHardwareBack } from '../../hooks/useHardwareBack';
import { createThemedStyles, radius, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { useRegisterModal } from './ModalBackground';
import { Text } from './Text';

const ENTER_DURATION_MS = 200;

type Props = {
  visible: boolean;
  onClose: () => void;
  title: string;
  /** Laid out as a row and pinned above the keyboard. */
  footer?: ReactNode;
  /** Pass false for a tall sheet whose `children` is a list that scrolls itself. */
  scroll?: boolean;
  children: ReactNode;
};

/**
 * Uses a portal instead of a native modal: iOS cannot present a picker or a second modal while one is
 * being dismissed. The portal host is outside the navigator, so the navigation contexts are passed on.
 */
export function BottomSheet({ visible, ...sheetProps }: Props) {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  useRegisterModal(visible);
  if (!visible) return null;

  return (
    <Portal>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <SheetOverlay {...sheetProps} />
        </NavigationRouteContext>
      </NavigationContext>
    </Portal>
  );
}

/**
 * An `entering` animation ends at the position that the view had when it was mounted. That would misplace
 * a sheet which the keyboard moves, or whose content arrives, while it slides in.
 */
function useEnterStyles() {
  const { height } = useWindowDimensions();
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: ENTER_DURATION_MS }));
  }, [progress]);

  return {
    fadeStyle: useAnimatedStyle(() => ({ opacity: progress.get() })),
    slideStyle: useAnimatedStyle(() => ({ transform: [{ translateY: height * (1 - progress.get()) }] })),
  };
}

function SheetOverlay({ onClose, title, footer, scroll = true, children }: Omit<Props, 'visible'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { fadeStyle, slideStyle } = useEnterStyles();
  useHardwareBack(onClose);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, fadeStyle]}>
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.fill} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        pointerEvents="box-none"
        style={[styles.container, { paddingTop: insets.top + spacing.xl }]}
      >
        <Animated.View
          style={[styles.sheet, !scroll && styles.tall, { paddingBottom: insets.bottom }, slideStyle]}
        >
          <Row style={styles.header}>
            <Text variant="heading" style={styles.fill}>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          {scroll ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              style={styles.scroller}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {footer ? <Row style={styles.footer}>{footer}</Row> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  backdrop: { backgroundColor: colors.backdrop },
  container: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  tall: { height: 680 },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingVertical: spacing.sm },
  scroller: { flexGrow: 0 },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
