import { createDeliveryScheduler } from './deliveryScheduler';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('waits longer after each failure, up to 15 seconds', async () => {
  const random = jest.spyOn(Math, 'random').mockReturnValue(1);
  const startMs = Date.now();
  const callSeconds: number[] = [];
  createDeliveryScheduler(async () => {
    callSeconds.push((Date.now() - startMs) / 1000);
    throw new Error('no response');
  }).start();

  await jest.advanceTimersByTimeAsync(45_000);
  random.mockRestore();

  expect(callSeconds).toEqual([0, 1, 3, 7, 15, 30, 45]);
});

it('delivers again when a change was scheduled during a delivery', async () => {
  const deliver = jest.fn(() => new Promise<void>((resolve) => setTimeout(resolve, 1000)));
  const scheduler = createDeliveryScheduler(deliver);
  scheduler.start();

  scheduler.schedule(100);
  await jest.advanceTimersByTimeAsync(5000);

  expect(deliver).toHaveBeenCalledTimes(2);
});

it('does not retry after it is stopped', async () => {
  const deliver = jest.fn(() => Promise.reject(new Error('no response')));
  const scheduler = createDeliveryScheduler(deliver);
  scheduler.start();

  scheduler.stop();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(deliver).toHaveBeenCalledTimes(1);
});
