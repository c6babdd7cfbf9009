import { getBackoffDelayMs } from './backoff';

afterEach(() => jest.restoreAllMocks());

it('doubles the delay up to maxMs', () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);

  const delays = [1, 2, 3, 2000].map((failureCount) => getBackoffDelayMs(failureCount));

  expect(delays).toEqual([1000, 2000, 4000, 30_000]);
});

it('shortens the delay by at most half', () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);

  expect(getBackoffDelayMs(3)).toBe(2000);
});
