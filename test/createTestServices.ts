import { createFakeApi, type FakeApi } from '../dev/fakeApi';
import { buildMe, FAKE_TOKEN } from '../dev/fakeApi/rows/auth';
import { createAppServices, type AppServices } from '../src/createAppServices';
import type { DeviceServices } from '../src/device/types';
import type { Me, Role } from '../src/lib/apiTypes';
import { writeSession } from '../src/store/sessionStorage';
import { createTestDevice } from './createTestDevice';

export type TestServicesOptions = {
  /** The signed-in member's role; null stores no session. Defaults to 'candidate'. */
  role?: Role | null;
  /** The whole `/me` response, for a case that `role` cannot express. */
  me?: Me;
  fakeApi?: FakeApi;
  device?: DeviceServices;
};

export type TestServices = { services: AppServices; fakeApi: FakeApi; device: DeviceServices };

const stopFunctions: (() => void)[] = [];

afterEach(() => {
  for (const stop of stopFunctions.splice(0)) stop();
});

/** Starts the app's services against the fake API. They stop when the test ends. */
export async function createTestServices(options: TestServicesOptions = {}): Promise<TestServices> {
  const { role = 'candidate', fakeApi = createFakeApi(), device = createTestDevice(fakeApi) } = options;
  if (role) {
    fakeApi.session.me = options.me ?? buildMe(role);
    await writeSession(device.tokenStorage, { token: FAKE_TOKEN, me: fakeApi.session.me });
  }

  const services = createAppServices(device);
  // A garbage-collection timer would keep the Jest process alive.
  const { queries, mutations } = services.queryClient.getDefaultOptions();
  services.queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
  await services.restore();
  stopFunctions.push(services.start());
  return { services, fakeApi, device };
}
