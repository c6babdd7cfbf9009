import { renderAsync } from '@testing-library/react-native';

import { AppProviders } from '../src/AppProviders';
import { SessionNavigator, type InitialRoute } from '../src/navigation/SessionNavigator';
import { createTestServices, type TestServices, type TestServicesOptions } from './createTestServices';

type RenderAppOptions = TestServicesOptions & { screen?: InitialRoute['name']; params?: object };

/** Renders the real navigators with every screen. Prefer `renderScreen` for the behaviour of one screen. */
export async function renderApp({
  screen,
  params,
  ...options
}: RenderAppOptions = {}): Promise<TestServices> {
  const testServices = await createTestServices(options);
  await renderAsync(
    <AppProviders services={testServices.services}>
      <SessionNavigator initialRoute={screen && { name: screen, params }} />
    </AppProviders>,
  );
  return testServices;
}
