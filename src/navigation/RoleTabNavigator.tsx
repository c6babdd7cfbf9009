import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType } from 'react';

import { useMember } from '../hooks/useSession';
import { AREAS } from './areas';
import { ROLE_TABS } from './roleTabs';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_SCREENS: Record<keyof TabParamList, ComponentType> = Object.assign(
  {},
  ...AREAS.map((area) => area.tabScreens),
);

export function RoleTabNavigator() {
  const tabs = ROLE_TABS[useMember().role];
  const routeNames = tabs.flatMap((tab) => tab.routeNames);

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} tabs={tabs} />}
    >
      {routeNames.map((name) => (
        <Tab.Screen key={name} name={name} component={TAB_SCREENS[name]} />
      ))}
    </Tab.Navigator>
  );
}
