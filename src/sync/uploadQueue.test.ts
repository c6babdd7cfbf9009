import AsyncStorage from '@react-native-async-storage/async-storage';

import { createTestDevice } from '../../test/createTestDevice';
import type { ApiClient } from '../lib/apiClient';
import { ApiError } from '../lib/apiError';
import { createUploadQueue } from './uploadQueue';

const MEMBER_ID = 'member-1';
const FILE = { uri: 'file:///cache/photo.jpg', name: 'page.jpg', type: 'image/jpeg' };
const NETWORK_ERROR = new ApiError(null, { code: 'network_error' });
const REFUSAL = new ApiError(409, { code: 'paper_closed' });

function startQueue({ device = createTestDevice(), keepsRefusedUploads = true, memberId = MEMBER_ID } = {}) {
  const send = jest.fn().mockResolvedValue(undefined);
  const queue = createUploadQueue<string>(
    { device, getMemberApiClient: () => ({}) as ApiClient },
    { name: 'test', keepsRefusedUploads, send },
  );
  const listSentPayloads = () => send.mock.calls.map(([, upload]) => upload.payload);
  return { queue, device, send, listSentPayloads, stop: queue.memberData.start(memberId) };
}

/** Queues uploads while the server is unreachable, and stops the app. Resolves to the device that holds them. */
async function storeUploads(uploads: { id: string; payload: string; files?: (typeof FILE)[] }[]) {
  const { queue, device, send, stop } = startQueue();
  send.mockRejectedValue(NETWORK_ERROR);
  for (const upload of uploads) await queue.enqueue(upload);
  await jest.advanceTimersByTimeAsync(0);
  stop();
  return device;
}

const TWO_UPLOADS = [
  { id: 'b', payload: 'first' },
  { id: 'a', payload: 'second' },
];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('sends stored uploads oldest first after a restart', async () => {
  const { listSentPayloads } = startQueue({ device: await storeUploads(TWO_UPLOADS) });

  await jest.runAllTimersAsync();

  expect(listSentPayloads()).toEqual(['first', 'second']);
});

it('sends its own copy of a file, and deletes the copy afterwards', async () => {
  const { device, send } = startQueue({
    device: await storeUploads([{ id: 'a', payload: '', files: [FILE] }]),
  });

  await jest.runAllTimersAsync();

  const [[, copyPath]] = jest.mocked(device.files.importFile).mock.calls;
  expect(send.mock.calls[0][1].files).toEqual([{ ...FILE, uri: expect.stringContaining(copyPath) }]);
  expect(await device.files.getUri(copyPath)).toBeNull();
});

describe('a payload over the 2 MB limit of an AsyncStorage row', () => {
  const payload = 'x'.repeat(3_000_000);

  it('is not written to the row', async () => {
    await storeUploads([{ id: 'a', payload }]);

    const row = await AsyncStorage.getItem(`uploads/test/${MEMBER_ID}/a`);

    expect(row.length).toBeLessThan(1000);
  });

  it('is sent after a restart', async () => {
    const { listSentPayloads } = startQueue({ device: await storeUploads([{ id: 'a', payload }]) });

    await jest.runAllTimersAsync();

    expect(listSentPayloads()).toEqual([payload]);
  });

  it('is deleted after its delivery', async () => {
    const { device } = startQueue({ device: await storeUploads([{ id: 'a', payload }]) });

    await jest.runAllTimersAsync();

    const [[payloadPath]] = jest.mocked(device.files.writeText).mock.calls;
    expect(await device.files.getUri(payloadPath)).toBeNull();
  });
});

it("does not send one member's uploads for the next", async () => {
  const { send } = startQueue({ device: await storeUploads(TWO_UPLOADS), memberId: 'member-2' });

  await jest.runAllTimersAsync();

  expect(send).not.toHaveBeenCalled();
});

it.each([null, 401, 429, 503])('retries after status %s', async (status) => {
  const { send, listSentPayloads } = startQueue({ device: await storeUploads(TWO_UPLOADS) });
  send.mockRejectedValueOnce(new ApiError(status, {}));

  await jest.runAllTimersAsync();

  expect(listSentPayloads()).toEqual(['first', 'first', 'second']);
});

it('keeps a refused upload with its cause, and sends the next', async () => {
  const { queue, send } = startQueue({ device: await storeUploads(TWO_UPLOADS) });
  send.mockRejectedValueOnce(REFUSAL);

  await jest.runAllTimersAsync();

  expect(await queue.list()).toMatchObject([
    { payload: 'first', status: 'refused', refusal: { body: REFUSAL.body } },
  ]);
});

it('drops a refused upload when it is configured to', async () => {
  const { queue, send } = startQueue({ device: await storeUploads(TWO_UPLOADS), keepsRefusedUploads: false });
  send.mockRejectedValue(REFUSAL);

  await jest.runAllTimersAsync();

  expect(await queue.list()).toEqual([]);
});

it('sends a replacement that was queued during the transfer of the previous version', async () => {
  const { queue, send, listSentPayloads } = startQueue();
  send.mockImplementationOnce(() => queue.enqueue({ id: 'a', payload: 'newer' }));

  await queue.enqueue({ id: 'a', payload: 'older' });
  await jest.runAllTimersAsync();

  expect(listSentPayloads()).toEqual(['older', 'newer']);
});

it('aborts the transfer of a removed upload', async () => {
  const { queue, send } = startQueue();
  send.mockReturnValue(new Promise(() => undefined));
  await queue.enqueue({ id: 'a', payload: '' });
  await jest.runAllTimersAsync();

  await queue.remove('a');

  expect(send.mock.calls[0][2].signal.aborted).toBe(true);
});

it('queues nothing when a file cannot be copied', async () => {
  const { queue, device } = startQueue();
  jest.mocked(device.files.importFile).mockRejectedValue(new Error('disk full'));

  await expect(queue.enqueue({ id: 'a', payload: '', files: [FILE] })).rejects.toThrow('disk full');

  expect(await queue.memberData.countUnsentItems(MEMBER_ID)).toBe(0);
});
