import {
  createNavigationContainerRef,
  NavigationContainer,
  type NavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderAsync } from '@testing-library/react-native';
import type { ComponentType, ReactElement } from 'react';

import { AppProviders } from '../src/AppProviders';
import { readRouteNames } from './readRouteNames';
import { createTestServices, type TestServices, type TestServicesOptions } from './createTestServices';

type RenderOptions = TestServicesOptions & { params?: object; routeName?: string };
type RenderResult = TestServices & { navigation: NavigationContainerRef<ParamListBase> };

const Stack = createNativeStackNavigator();

const PREVIOUS_ROUTE_NAME = 'Previous';

function EmptyScreen() {
  return null;
}

/**
 * Renders one screen on top of a route named 'Previous'. A navigation to any other route succeeds and
 * shows an empty screen, so `navigation.getCurrentRoute()` tells where the screen went.
 */
export async function renderScreen<Props>(
  Screen: ComponentType<Props>,
  options: RenderOptions = {},
): Promise<RenderResult> {
  const { params, routeName = 'ScreenUnderTest' } = options;
  const testServices = await createTestServices(options);
  const navigation = createNavigationContainerRef<ParamListBase>();

  await renderAsync(
    <AppProviders services={testServices.services}>
      <NavigationContainer
        ref={navigation}
        initialState={{ routes: [{ name: PREVIOUS_ROUTE_NAME }, { name: routeName, params }] }}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {[PREVIOUS_ROUTE_NAME, ...readRouteNames()]
            .filter((name) => name !== routeName)
            .map((name) => (
              <Stack.Screen key={name} name={name} component={EmptyScreen} />
            ))}
          <Stack.Screen name={routeName} component={Screen as ComponentType} />
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  return { ...testServices, navigation };
}

export function renderWithServices(
  element: ReactElement,
  options: RenderOptions = {},
): Promise<RenderResult> {
  return renderScreen(() => element, options);
}
