import { createFakeApi } from '../../dev/fakeApi';
import { createTestPhone, type TestPhone } from '../../test/player/createTestPhone';
import { advanceSeconds, launchAttempt } from '../../test/player/launchAttempt';
import { stubAttempt } from '../../test/player/stubAttempt';

const HOUR_MS = 3_600_000;
const DURATION_SEC = 1800;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const getRemainingSec = (phone: TestPhone) => Math.round(phone.getState().getRemainingMs() / 1000);

describe('the device clock', () => {
  it.each([-HOUR_MS, HOUR_MS])(
    'has no effect when moved by %d ms in the foreground',
    async (differenceMs) => {
      const { phone } = await launchAttempt();
      await phone.setConnected(false);

      phone.moveWallClock(differenceMs);
      await advanceSeconds(10);

      expect(getRemainingSec(phone)).toBe(DURATION_SEC - 10);
    },
  );

  it('gains no time when moved back while the app is closed', async () => {
    const { phone } = await launchAttempt();
    await phone.setConnected(false);
    phone.kill();
    phone.moveWallClock(-HOUR_MS);
    await advanceSeconds(300);

    await phone.launch();

    expect(getRemainingSec(phone)).toBe(DURATION_SEC - 300);
  });

  it('gains no time when moved back across a forced reboot', async () => {
    const { phone } = await launchAttempt();
    await phone.setConnected(false);
    await advanceSeconds(300);
    phone.reboot();
    phone.moveWallClock(-HOUR_MS);

    await phone.launch();

    expect(getRemainingSec(phone)).toBe(DURATION_SEC - 300);
  });

  it('costs no time when moved forward in the background, once the server responds', async () => {
    const { fakeApi, server, phone } = await launchAttempt();
    fakeApi.setResponse('submitAttempt', ({ body }) => server.storeChanges(body));
    await phone.setConnected(false);
    await phone.setAppState('background');
    phone.moveWallClock(HOUR_MS);
    await phone.setAppState('active');

    await phone.setConnected(true);

    expect(phone.getState().phase).toBe('answering');
    expect(getRemainingSec(phone)).toBe(DURATION_SEC);
  });

  it('does not change the granted time when it is slow at the start', async () => {
    const fakeApi = createFakeApi();
    stubAttempt(fakeApi);
    const phone = createTestPhone(fakeApi);
    phone.moveWallClock(-300_000);

    await phone.launch();

    expect(getRemainingSec(phone)).toBe(DURATION_SEC);
  });
});

describe('time away from the app', () => {
  it('is deducted after 5 minutes of sleep in the background', async () => {
    const { phone } = await launchAttempt();
    await phone.setConnected(false);

    await phone.setAppState('background');
    phone.sleep(300_000);
    await phone.setAppState('active');

    expect(getRemainingSec(phone)).toBe(DURATION_SEC - 300);
  });

  it('is deducted after the app was killed for 5 minutes', async () => {
    const { phone } = await launchAttempt();
    await phone.setConnected(false);

    phone.kill();
    phone.sleep(300_000);
    await phone.launch();

    expect(getRemainingSec(phone)).toBe(DURATION_SEC - 300);
  });

  it('does not accrue to the question on screen', async () => {
    const { fakeApi, phone } = await launchAttempt();
    await advanceSeconds(4);
    await phone.setAppState('background');
    await advanceSeconds(20);
    await phone.setAppState('active');
    phone.getState().showQuestion(1);
    await advanceSeconds(3);

    phone.getState().submit();
    await advanceSeconds(1);

    const [request] = fakeApi.getRequests('submitAttempt');
    expect(request?.body.progress?.timePerQ).toEqual({ 'question-1': 4, 'question-2': 3 });
  });
});

describe('the deadline', () => {
  it('submits with the reason timeout', async () => {
    const { fakeApi } = await launchAttempt({ remainingSec: 10 });

    await advanceSeconds(11);

    expect(fakeApi.getRequests('submitAttempt').map(({ body }) => body.reason)).toEqual(['timeout']);
  });

  it('moves within 30 seconds when an administrator adds time', async () => {
    const { server, phone } = await launchAttempt();

    server.updateStatus({ remainingSec: DURATION_SEC + 600 });
    await advanceSeconds(30);

    expect(getRemainingSec(phone)).toBe(DURATION_SEC + 600 - 30);
  });

  it('unlocks a phone that reached zero offline when time was added', async () => {
    const { fakeApi, server, phone } = await launchAttempt({ remainingSec: 10 });
    fakeApi.setResponse('submitAttempt', ({ body }) => server.storeChanges(body));
    await phone.setConnected(false);
    await advanceSeconds(11);
    server.updateStatus({ remainingSec: 600 });

    await phone.setConnected(true);

    expect(phone.getState().phase).toBe('answering');
    expect(getRemainingSec(phone)).toBe(600);
  });

  it('submits within 30 seconds when an administrator ends the attempt', async () => {
    const { server, phone } = await launchAttempt();

    server.updateStatus({ state: 'expired', remainingSec: 0 });
    await advanceSeconds(30);

    expect(phone.getState().phase).toBe('finalized');
  });

  it('ignores a response with an older timerVersion', async () => {
    const { fakeApi, server, phone } = await launchAttempt();
    const oldStatus = server.getStatus();
    server.updateStatus({ remainingSec: 3600 });
    await advanceSeconds(30);
    fakeApi.setResponse('getAttemptStatus', () => ({ ...oldStatus, serverTime: new Date().toISOString() }));

    await advanceSeconds(30);

    expect(getRemainingSec(phone)).toBe(3600 - 60);
  });
});

describe('a pause', () => {
  it('stops the countdown', async () => {
    const { phone } = await launchAttempt({ allowPause: true });

    await phone.getState().pause();
    await advanceSeconds(60);

    expect(getRemainingSec(phone)).toBe(DURATION_SEC);
  });

  it('leaves the questions visible until the server confirms it', async () => {
    const { fakeApi, phone } = await launchAttempt({ allowPause: true });
    fakeApi.setResponse('pauseAttempt', () => new Promise(() => undefined));

    void phone.getState().pause();
    await advanceSeconds(1);

    expect(phone.getState().phase).toBe('answering');
  });

  it('shows the questions as soon as it is resumed', async () => {
    const { fakeApi, phone } = await launchAttempt({ allowPause: true });
    await phone.getState().pause();
    fakeApi.setResponse('resumeAttempt', () => new Promise(() => undefined));

    void phone.getState().resume();

    expect(phone.getState().phase).toBe('answering');
  });

  it('hides the questions again when resuming fails', async () => {
    const { fakeApi, phone } = await launchAttempt({ allowPause: true });
    await phone.getState().pause();
    fakeApi.setOffline(true);

    await expect(phone.getState().resume()).rejects.toThrow();

    expect(phone.getState().phase).toBe('paused');
  });

  it('keeps the questions hidden when it is resumed again after a failure', async () => {
    const { fakeApi, phone } = await launchAttempt({ allowPause: true });
    await phone.getState().pause();
    fakeApi.setOffline(true);
    await expect(phone.getState().resume()).rejects.toThrow();

    phone
      .getState()
      .resume()
      .catch(() => undefined);

    expect(phone.getState().phase).toBe('paused');
  });

  it('ends at resumesAt without a connection', async () => {
    const { fakeApi, server, phone } = await launchAttempt({ allowPause: true });
    const resumesAt = new Date(Date.now() + 20_000).toISOString();
    fakeApi.setResponse('pauseAttempt', () => server.updateStatus({ state: 'paused', resumesAt }));
    await phone.getState().pause();
    await phone.setConnected(false);

    await advanceSeconds(30);

    expect(phone.getState().phase).toBe('answering');
    expect(getRemainingSec(phone)).toBe(DURATION_SEC - 10);
  });
});
