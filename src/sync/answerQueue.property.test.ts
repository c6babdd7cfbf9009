import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import { createFakeApi } from '../../dev/fakeApi';
import { stubAttempt } from '../../test/player/stubAttempt';
import { createTestDevice } from '../../test/createTestDevice';
import { createApiClient } from '../lib/apiClient';
import { ApiError } from '../lib/apiError';
import { createAttemptStore, type AttemptStore } from '../store/attemptStore';
import { createAttemptSyncStore } from '../store/attemptSyncStore';
import { createAnswerQueue } from './answerQueue';
import { createAttemptStorage } from './attemptStorage';
import { removeRecords } from './jsonStorage';
import { createServerClock } from './serverClock';

const PHONE_NAMES = ['first', 'second'] as const;
const RESPONSE_DELAY_MS = 400;

type NetworkMode = 'reliable' | 'requestLost' | 'responseLost' | 'duplicated' | 'reordered';

const stepArbitrary = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.record({
      action: fc.constant('answer' as const),
      questionId: fc.constantFrom('question-1', 'question-2', 'question-3'),
      answer: fc.option(fc.nat(2)),
    }),
  },
  { weight: 3, arbitrary: fc.record({ action: fc.constant('wait' as const), durationMs: fc.nat(1500) }) },
  {
    weight: 2,
    arbitrary: fc.record({
      action: fc.constant('network' as const),
      mode: fc.constantFrom<NetworkMode>(
        'reliable',
        'requestLost',
        'responseLost',
        'duplicated',
        'reordered',
      ),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({ action: fc.constantFrom(...(['restart', 'reinstall', 'switchPhone'] as const)) }),
  },
);

/** Two phones that run the real queue and stores. Each has its own storage keys, as if it were another member. */
function createSimulation() {
  const fakeApi = createFakeApi();
  const server = stubAttempt(fakeApi);
  const heldRequests: (() => void)[] = [];
  const network = { mode: 'reliable' as NetworkMode, releaseHeldRequests };

  function releaseHeldRequests() {
    heldRequests
      .splice(0)
      .reverse()
      .forEach((storeRequest) => storeRequest());
  }

  fakeApi.setResponse('saveAttemptChanges', async ({ body }) => {
    const { mode } = network;
    const storeRequest = () => void server.storeChanges(body);
    if (mode === 'duplicated' || mode === 'reordered') heldRequests.push(storeRequest);
    if (mode !== 'requestLost' && mode !== 'reordered') storeRequest();
    await new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS));
    if (mode !== 'reliable' && mode !== 'duplicated') throw new ApiError(null, { code: 'network_error' });
    return server.getStatus();
  });

  function createPhone(name: string) {
    const { api, clock, files } = createTestDevice(fakeApi);
    const storage = createAttemptStorage(name, files);
    let app: { store: AttemptStore; kill: () => void } | undefined;

    async function restart() {
      app?.kill();
      let isAlive = true;
      // A killed process never handles the responses that were on their way.
      const adapter: typeof fakeApi.adapter = (config) =>
        fakeApi.adapter(config).finally(() => (isAlive ? undefined : new Promise(() => undefined)));
      const apiClient = createApiClient({ ...api, adapter, getToken: () => 'token' });
      const queue = createAnswerQueue(name);
      const serverClock = createServerClock(clock);
      const syncStore = createAttemptSyncStore({ queue, storage, serverClock, apiClient });
      await syncStore.getState().start();
      const attempt = await syncStore.getState().loadAttempt('attempt-1');
      app = {
        store: createAttemptStore(attempt, { queue, syncStore, serverClock, clock }),
        kill() {
          isAlive = false;
          syncStore.getState().stop();
        },
      };
    }

    return {
      restart,
      getStore: () => app?.store,
      async reinstall() {
        await storage.removeAllAttempts();
        await removeRecords(`answerQueue/${name}/`);
        await restart();
      },
    };
  }

  async function deliverEverything() {
    network.mode = 'reliable';
    await jest.advanceTimersByTimeAsync(20_000);
  }

  return { server, network, phones: PHONE_NAMES.map(createPhone), deliverEverything };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("delivers the candidate's last answers through any sequence of faults", async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 20, maxLength: 50 }),
    async (steps) => {
      jest.clearAllTimers();
      await AsyncStorage.clear();
      const { server, network, phones, deliverEverything } = createSimulation();
      const expectedAnswers: Record<string, number> = {};
      for (const phone of phones) await phone.restart();

      for (const step of steps) {
        const [phone] = phones;
        if (step.action === 'answer') {
          phone?.getStore()?.getState().setAnswer(step.questionId, step.answer);
          if (step.answer === null) delete expectedAnswers[step.questionId];
          else expectedAnswers[step.questionId] = step.answer;
        } else if (step.action === 'wait') {
          await jest.advanceTimersByTimeAsync(step.durationMs);
        } else if (step.action === 'network') {
          network.mode = step.mode;
        } else if (step.action === 'restart') {
          await phone?.restart();
        } else if (step.action === 'reinstall') {
          // Uninstalling deletes the queue, so only delivered answers can survive it.
          await deliverEverything();
          await phone?.reinstall();
        } else {
          phones.reverse();
        }
        await jest.advanceTimersByTimeAsync(1);
      }
      await deliverEverything();
      network.releaseHeldRequests();

      expect(server.getAnswers()).toEqual(expectedAnswers);
    },
  );

  await fc.assert(property, { seed: 20_270_110, numRuns: 60 });
}, 60_000);
