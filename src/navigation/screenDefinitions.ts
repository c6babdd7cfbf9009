import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { Role } from '../lib/apiTypes';
import type { StackParamList, StackScreenProps, TabParamList, TabScreenProps } from './types';

type StackScreenDefinition<Name extends keyof StackParamList, Props> = {
  name: Name;
  component: ComponentType<Props>;
  /** The screen is not registered for any other role, so nothing can navigate to it. */
  roles: readonly Role[];
  options?: NativeStackNavigationOptions;
};

export type AnyStackScreen = StackScreenDefinition<keyof StackParamList, object>;

export type AreaScreens = {
  stackScreens: AnyStackScreen[];
  tabScreens?: { [Name in keyof TabParamList]?: ComponentType<TabScreenProps<Name>> };
};

/** Checks that `component` accepts the params of the route `name`, then erases that type for the list. */
export function defineStackScreen<Name extends keyof StackParamList>(
  definition: StackScreenDefinition<Name, StackScreenProps<Name>>,
): AnyStackScreen {
  return definition as AnyStackScreen;
}
