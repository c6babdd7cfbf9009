import { NativeModules, Platform } from 'react-native';

import type * as ApiClientModule from '../lib/apiClient';
import { createNativeDeviceServices } from './createNativeDeviceServices';

type NativeRequest = { headers: Record<string, string>; data: { formData?: unknown[]; string?: string } };

// Jest has Node's globals. A phone has these, and axios selects its adapter when it is loaded.
Object.assign(globalThis, {
  FormData: jest.requireActual('react-native/Libraries/Network/FormData').default,
  XMLHttpRequest: jest.requireActual('react-native/Libraries/Network/XMLHttpRequest').default,
});
jest.requireActual('expo/src/winter/FormData').installFormDataPatch(FormData);
const { createApiClient } = jest.requireActual<typeof ApiClientModule>('../lib/apiClient');

const { api } = createNativeDeviceServices('https://api.test');
const apiClient = createApiClient({ ...api, getToken: () => 'token' });
const page = { uri: 'file:///uploads/0', name: 'page.jpeg', type: 'image/jpeg' };

/** Resolves to what the Swift or Kotlin side receives. No response ever arrives. */
function captureNativeRequest(sendRequest: () => Promise<unknown>): Promise<NativeRequest> {
  return new Promise((resolve, reject) => {
    NativeModules.Networking.sendRequest.mockImplementation((...args: never[]) => {
      const [iosRequest, , , headerPairs = [], data] = args;
      resolve(
        Platform.OS === 'ios' ? iosRequest! : { headers: Object.fromEntries(headerPairs), data: data! },
      );
    });
    sendRequest().catch(reject);
  });
}

function uploadPage(): Promise<unknown> {
  return apiClient.upload('post', '/answer-sheets', {
    fields: { id: 'sheet-1' },
    files: { pages: [page] },
    onProgress: jest.fn(),
  });
}

it('hands a file to the native side by its URI, after the fields', async () => {
  const { data } = await captureNativeRequest(uploadPage);

  expect(data.formData).toMatchObject([
    { fieldName: 'id', string: 'sheet-1' },
    { fieldName: 'pages', ...page },
  ]);
});

it('sends an upload with no content type that Android would refuse for multipart', async () => {
  const { headers } = await captureNativeRequest(uploadPage);

  expect([undefined, 'multipart/form-data']).toContain(headers['content-type']);
});

it('sends a JSON body with the content type that Android requires', async () => {
  const body = { email: 'asha@example.org' };

  const request = await captureNativeRequest(() => apiClient.post('/auth/code/request', { body }));

  expect(request).toMatchObject({
    headers: { 'content-type': 'application/json' },
    data: { string: JSON.stringify(body) },
  });
});
