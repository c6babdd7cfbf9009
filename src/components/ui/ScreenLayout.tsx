import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOffline } from '../../hooks/useIsOffline';
import { createThemedStyles, spacing } from '../../theme';
import { Fact } from './Fact';
import { HeaderBar, type HeaderBarProps } from './HeaderBar';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { usePullToRefresh } from './usePullToRefresh';

type Props = HeaderBarProps & {
  title?: string;
  subtitle?: string;
  belowHeader?: ReactNode;
  /** Laid out as a row and pinned above the keyboard. */
  footer?: ReactNode;
  /** Pass false when `children` is a list that scrolls itself. */
  scroll?: boolean;
  onRefresh?: () => unknown;
  hideOfflineNotice?: boolean;
  children?: ReactNode;
};

export function ScreenLayout({
  title,
  subtitle,
  belowHeader,
  footer,
  scroll = true,
  onRefresh,
  hideOfflineNotice,
  children,
  ...headerProps
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  const isOffline = useIsOffline();
  const refreshControl = usePullToRefresh(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);

  const bottomInset = tabBarHeight > 0 ? 0 : insets.bottom;
  const contentBottomInset = footer ? 0 : bottomInset;
  const heightAboveKeyboard = footer ? footerHeight - bottomInset : 0;

  const heading = title ? (
    <View style={!scroll && styles.fixedHeading}>
      <Text variant="title">{title}</Text>
      {subtitle ? (
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      ) : null}
    </View>
  ) : null;

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <HeaderBar {...headerProps} />
      {isOffline && !hideOfflineNotice && (
        <View role="alert" style={styles.offlineNotice}>
          <Fact icon="offline" label={t('common.offline')} color="warning" />
        </View>
      )}
      {!scroll && heading}
      {belowHeader ? (
        <Stack gap="sm" style={styles.belowHeader}>
          {belowHeader}
        </Stack>
      ) : null}

      {scroll ? (
        <KeyboardAwareScrollView
          bottomOffset={heightAboveKeyboard + spacing.xl}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          style={styles.fill}
          contentContainerStyle={[styles.scrollContent, { paddingBottom: contentBottomInset + spacing.xl }]}
        >
          {heading}
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.fill, { paddingBottom: contentBottomInset }]}>{children}</View>
      )}

      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset + tabBarHeight }}>
          <Row
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
          >
            {footer}
          </Row>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  offlineNotice: {
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.warningTint,
  },
  fixedHeading: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  belowHeader: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  scrollContent: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
