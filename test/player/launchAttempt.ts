import { createFakeApi, type FakeApi } from '../../dev/fakeApi';
import type { Attempt } from '../../src/lib/attemptsApi';
import { createTestPhone, type TestPhone } from './createTestPhone';
import { stubAttempt, type AttemptStub } from './stubAttempt';

type LaunchedAttempt = { fakeApi: FakeApi; server: AttemptStub; phone: TestPhone };

/** Opens a 30-minute attempt of three questions on a new phone. Needs fake timers. */
export async function launchAttempt(overrides: Partial<Attempt> = {}): Promise<LaunchedAttempt> {
  const fakeApi = createFakeApi();
  const server = stubAttempt(fakeApi, overrides);
  const phone = createTestPhone(fakeApi);
  await phone.launch();
  return { fakeApi, server, phone };
}

export function advanceSeconds(seconds: number): Promise<void> {
  return jest.advanceTimersByTimeAsync(seconds * 1000);
}
