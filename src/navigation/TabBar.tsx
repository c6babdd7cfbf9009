import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable, useRegisterTabBar } from '../components/ui';
import { createThemedStyles, fonts, spacing } from '../theme';
import type { TabDefinition } from './roleTabs';

type Props = BottomTabBarProps & { tabs: TabDefinition[] };

export function TabBar({ tabs, state, navigation, insets }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  // Screens position their footers above the keyboard by this height.
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  useRegisterTabBar(useIsFocused());
  const activeRouteName = state.routes[state.index]?.name;

  return (
    <View
      role="tablist"
      testID="tab-bar"
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {tabs.map(({ label, icon, routeNames }) => {
        const isActive = routeNames.some((routeName) => routeName === activeRouteName);
        const color = isActive ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={label}
            role="tab"
            aria-selected={isActive}
            style={styles.tab}
            onPress={() => !isActive && navigation.navigate(routeNames[0])}
          >
            <Icon name={icon} size={22} color={color} />
            <Text
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={[styles.label, isActive && styles.activeLabel]}
            >
              {t(`navigation.tabs.${label}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  label: { fontFamily: fonts.medium, fontSize: 11.5, lineHeight: 15 },
  activeLabel: { fontFamily: fonts.semibold },
}));
