import { NavigationContainer, type InitialState } from '@react-navigation/native';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';

import { useSession } from '../hooks/useSession';
import type { Role } from '../lib/apiTypes';
import { useTheme } from '../theme';
import { EntryNavigator } from './EntryNavigator';
import { MemberNavigator } from './MemberNavigator';
import { ROLE_TABS } from './roleTabs';
import type { StackParamList, TabParamList } from './types';

export type InitialRoute = { name: keyof StackParamList | keyof TabParamList; params?: object };

type Props = { initialRoute?: InitialRoute };

function buildInitialState(route: InitialRoute, role: Role): InitialState {
  const isTab = ROLE_TABS[role].some((tab) => tab.routeNames.some((name) => name === route.name));
  return { routes: isTab ? [{ name: 'Tabs', state: { routes: [route] } }] : [{ name: 'Tabs' }, route] };
}

/** The session selects the navigator. A change of member or role discards all navigation state. */
export function SessionNavigator({ initialRoute }: Props) {
  const { navigationTheme, isDark } = useTheme();
  const isSignedIn = useSession((state) => state.status === 'signedIn');
  const member = useSession((state) => state.me?.member);
  const sessionKey = member ? `${member.id}/${member.role}` : 'entry';
  const [initialSessionKey] = useState(sessionKey);
  const initialState =
    initialRoute && member && sessionKey === initialSessionKey
      ? buildInitialState(initialRoute, member.role)
      : undefined;

  return (
    <NavigationContainer
      key={sessionKey}
      theme={navigationTheme}
      initialState={initialState}
      documentTitle={{ enabled: false }}
    >
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <NavigationBar style={isDark ? 'light' : 'dark'} />
      {member ? <MemberNavigator role={member.role} /> : <EntryNavigator isSignedIn={isSignedIn} />}
    </NavigationContainer>
  );
}
