import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildAttemptQuestions } from '../../dev/fakeApi/rows/player';
import { advanceSeconds, launchAttempt } from '../../test/player/launchAttempt';
import { ApiError } from '../lib/apiError';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function listStorageKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

describe('answers', () => {
  it('stores an answer on the phone before it sends a request', async () => {
    const { fakeApi, server, phone } = await launchAttempt();
    let queueKeysAtRequest: string[] = [];
    fakeApi.setResponse('saveAttemptChanges', async ({ body }) => {
      queueKeysAtRequest = await listStorageKeys('answerQueue/');
      return server.storeChanges(body);
    });

    phone.getState().setAnswer('question-1', 1);
    await advanceSeconds(1);

    expect(queueKeysAtRequest).toEqual([expect.stringContaining('question-1')]);
  });

  it('reports saving until the server confirms, then saved', async () => {
    const { phone } = await launchAttempt();

    phone.getState().setAnswer('question-1', 1);
    const stateBeforeDelivery = phone.getState().saveState;
    await advanceSeconds(1);

    expect([stateBeforeDelivery, phone.getState().saveState]).toEqual(['saving', 'saved']);
  });

  it('delivers every answer given offline, before and after a restart', async () => {
    const { server, phone } = await launchAttempt();
    await phone.setConnected(false);
    phone.getState().setAnswer('question-1', 1);
    await advanceSeconds(1);
    phone.kill();
    await phone.launch();
    await phone.setConnected(false);
    phone.getState().setAnswer('question-2', 2);

    await phone.setConnected(true);

    expect(server.getAnswers()).toEqual({ 'question-1': 1, 'question-2': 2 });
  });

  it('restores answers, bookmarks and the current question after an offline restart', async () => {
    const { phone } = await launchAttempt({ allowBookmark: true });
    phone.getState().setAnswer('question-1', 1);
    phone.getState().toggleBookmark('question-1');
    phone.getState().showQuestion(2);
    await advanceSeconds(1);
    await phone.setConnected(false);
    phone.kill();

    await phone.launch();

    expect(phone.getState()).toMatchObject({
      answers: { 'question-1': 1 },
      bookmarks: ['question-1'],
      currentQuestionIndex: 2,
    });
  });

  it('delivers the queue after signing in again when the session was revoked', async () => {
    const { fakeApi, server, phone } = await launchAttempt();
    fakeApi.setError('saveAttemptChanges', { status: 401, code: 'invalid_session' });
    phone.getState().setAnswer('question-1', 1);
    await advanceSeconds(1);
    phone.kill();
    fakeApi.setResponse('saveAttemptChanges', ({ body }) => server.storeChanges(body));

    await phone.launch();

    expect(server.getAnswers()).toEqual({ 'question-1': 1 });
  });

  it('keeps an answer when a Wi-Fi login page responds with 200', async () => {
    const { fakeApi, phone } = await launchAttempt();
    fakeApi.setResponse('saveAttemptChanges', '<html>Sign in to Wi-Fi</html>' as never);

    phone.getState().setAnswer('question-1', 1);
    await advanceSeconds(1);

    expect(await listStorageKeys('answerQueue/')).toHaveLength(1);
  });

  it('numbers a change above the highest number that the server holds', async () => {
    const lastSequenceNumber = Date.now() + 3_600_000;
    const { fakeApi, phone } = await launchAttempt({ lastSequenceNumber });

    phone.getState().setAnswer('question-1', 1);
    await advanceSeconds(1);

    const [request] = fakeApi.getRequests('saveAttemptChanges');
    expect(request?.body.answers[0]?.sequenceNumber).toBe(lastSequenceNumber + 1);
  });

  it('writes only the changed answer to storage in an exam of 200 questions', async () => {
    const { phone } = await launchAttempt({ questions: buildAttemptQuestions(200) });
    const writeText = jest.mocked(phone.getServices().device.files.writeText).mockClear();
    const setItem = jest.mocked(AsyncStorage.setItem).mockClear();

    phone.getState().setAnswer('question-100', 1);
    await advanceSeconds(1);

    const writtenKeys = setItem.mock.calls.map(([key]) => key);
    expect(writtenKeys).toEqual([
      expect.stringMatching(/question-100$/),
      expect.stringMatching(/question-100$/),
    ]);
    expect(writeText).not.toHaveBeenCalled();
  });

  it('reports an answer that neither the phone nor the server could store', async () => {
    const { phone } = await launchAttempt();
    await phone.setConnected(false);
    jest
      .mocked(AsyncStorage.setItem)
      .mockRejectedValueOnce(new Error('disk full'))
      .mockRejectedValueOnce(new Error('disk full'));

    phone.getState().setAnswer('question-1', 1);
    await advanceSeconds(1);

    expect(phone.getState().saveState).toBe('unstored');
  });
});

describe('an answer that the server refuses', () => {
  async function launchWithRefusedAnswer() {
    const launched = await launchAttempt();
    launched.fakeApi.setResponse('saveAttemptChanges', ({ body }) => {
      const isInvalid = body.answers.some(({ answer }) => answer === 99);
      if (isInvalid) throw new ApiError(400, { code: 'invalid_answer' });
      return launched.server.storeChanges(body);
    });
    [1, 99, 2].forEach((answer, index) =>
      launched.phone.getState().setAnswer(`question-${index + 1}`, answer),
    );
    await advanceSeconds(1);
    return launched;
  }

  it('blocks no other answer', async () => {
    const { server } = await launchWithRefusedAnswer();

    expect(server.getAnswers()).toEqual({ 'question-1': 1, 'question-3': 2 });
  });

  it('is still reported after a restart', async () => {
    const { phone } = await launchWithRefusedAnswer();
    phone.kill();

    await phone.launch();

    expect(phone.getState().refusedQuestionIds).toEqual(['question-2']);
  });

  it('is no longer reported once the question is answered again', async () => {
    const { phone } = await launchWithRefusedAnswer();

    phone.getState().setAnswer('question-2', 0);

    expect(phone.getState().refusedQuestionIds).toEqual([]);
  });
});

describe('submission', () => {
  it('sends one request for two taps', async () => {
    const { fakeApi, phone } = await launchAttempt();

    phone.getState().submit();
    phone.getState().submit();
    await advanceSeconds(1);

    expect(fakeApi.getRequests('submitAttempt')).toHaveLength(1);
  });

  it('carries the answers that are still unsent', async () => {
    const { fakeApi, phone } = await launchAttempt();

    phone.getState().setAnswer('question-1', 1);
    phone.getState().submit();
    await advanceSeconds(1);

    expect(fakeApi.getRequests('submitAttempt')[0]?.body.answers).toMatchObject([
      { questionId: 'question-1', answer: 1 },
    ]);
  });

  it('stays locked after an offline restart', async () => {
    const { phone } = await launchAttempt();
    await phone.setConnected(false);
    phone.getState().submit();
    await advanceSeconds(1);
    phone.kill();

    await phone.launch();

    expect(phone.getState().phase).toBe('submitting');
  });

  it('is delivered with the answers when the network dropped unnoticed before the deadline', async () => {
    const { fakeApi, server, phone } = await launchAttempt({ remainingSec: 10 });
    fakeApi.setOffline(true);
    phone.getState().setAnswer('question-1', 1);
    await advanceSeconds(20);
    expect(phone.getState()).toMatchObject({ phase: 'submitting', saveState: 'offline' });

    fakeApi.setOffline(false);
    await advanceSeconds(20);

    expect(phone.getState().phase).toBe('finalized');
    expect(server.getAnswers()).toEqual({ 'question-1': 1 });
  });
});

describe('a second phone', () => {
  it('stops this phone when the attempt was submitted there', async () => {
    const { server, phone } = await launchAttempt();
    server.updateStatus({ state: 'submitted', finalizedAt: new Date().toISOString(), deviceEpoch: 2 });
    phone.getState().setAnswer('question-1', 1);
    await advanceSeconds(1);

    phone.getState().setAnswer('question-2', 1);

    expect(phone.getState().phase).toBe('finalized');
    expect(phone.getState().answers).not.toHaveProperty('question-2');
  });

  it('supersedes this phone, which still sends its queue', async () => {
    const { server, phone } = await launchAttempt();
    await phone.setConnected(false);
    phone.getState().setAnswer('question-1', 1);
    server.updateStatus({ deviceEpoch: 2 });

    await phone.setConnected(true);

    expect(phone.getState().phase).toBe('superseded');
    expect(server.getAnswers()).toEqual({ 'question-1': 1 });
  });

  it('makes this phone give up a submission that the server refuses', async () => {
    const { fakeApi, server, phone } = await launchAttempt();
    server.updateStatus({ deviceEpoch: 2 });
    fakeApi.setError('submitAttempt', { status: 409, code: 'device_superseded' });

    phone.getState().submit();
    await advanceSeconds(30);

    expect(fakeApi.getRequests('submitAttempt')).toHaveLength(1);
  });
});

describe('sign-out', () => {
  it('removes the stored questions and answers', async () => {
    const { phone } = await launchAttempt();
    phone.getState().setAnswer('question-1', 1);
    await advanceSeconds(1);

    await phone.getServices().sessionStore.getState().signOut();

    expect(await listStorageKeys('attempts/')).toEqual([]);
  });

  it('still delivers the answers that were unsent', async () => {
    const { server, phone } = await launchAttempt();
    await phone.setConnected(false);
    phone.getState().setAnswer('question-1', 1);
    await phone.getServices().sessionStore.getState().signOut();

    await phone.setConnected(true);
    await advanceSeconds(60);

    expect(server.getAnswers()).toEqual({ 'question-1': 1 });
  });
});
