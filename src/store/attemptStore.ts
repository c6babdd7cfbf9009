import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceServices } from '../device/types';
import {
  pauseAttempt,
  resumeAttempt,
  type Attempt,
  type AttemptQuestion,
  type AttemptStatus,
} from '../lib/attemptsApi';
import type { AnswerQueue } from '../sync/answerQueue';
import type { ChangeContent, Submission } from '../sync/attemptChanges';
import {
  getAttemptPhase,
  getRemainingGraceMs,
  getRemainingMs,
  type AttemptPhase,
} from '../sync/attemptTimer';
import { createQuestionTimeTracker } from '../sync/questionTimeTracker';
import type { ServerClock } from '../sync/serverClock';
import { startStatusPoll } from '../sync/statusPoll';
import { isAnswered, type Answer } from '../utils/answers';
import { toggleItem } from '../utils/arrays';
import type { AttemptSyncStore } from './attemptSyncStore';

const DEADLINE_CHECK_INTERVAL_MS = 250;
const CLOCK_CHECKPOINT_INTERVAL_MS = 5000;

/** `unstored`: an answer is neither on the server nor in the phone's storage. */
export type SaveState = 'saved' | 'saving' | 'offline' | 'unstored';

type SyncedState = {
  status: AttemptStatus;
  phase: AttemptPhase;
  saveState: SaveState;
  refusedQuestionIds: string[];
};

export type AttemptState = SyncedState & {
  /** The questions and settings. Its answers and progress are those at the time of loading. */
  attempt: Attempt;
  answers: Record<string, Answer | null>;
  bookmarks: string[];
  currentQuestionIndex: number;
  getRemainingMs: () => number;
  getRemainingGraceMs: () => number;
  setAnswer: (questionId: string, answer: Answer | null) => void;
  showQuestion: (questionIndex: number) => void;
  toggleBookmark: (questionId: string) => void;
  submit: () => void;
  pause: () => Promise<void>;
  resume: () => Promise<void>;
  /** Runs the deadline check, the status poll and time tracking. Returns a function that stops them. */
  activate: () => () => void;
};

export type AttemptStore = StoreApi<AttemptState>;

export function selectCurrentQuestion(state: AttemptState): AttemptQuestion | undefined {
  return state.attempt.questions[state.currentQuestionIndex];
}

export function selectAnsweredCount(state: AttemptState): number {
  return Object.values(state.answers).filter(isAnswered).length;
}

type Dependencies = {
  syncStore: AttemptSyncStore;
  queue: AnswerQueue;
  serverClock: ServerClock;
  clock: DeviceServices['clock'];
};

/** The state of the attempt on screen. syncStore must have loaded the attempt. */
export function createAttemptStore(attempt: Attempt, dependencies: Dependencies): AttemptStore {
  const { syncStore, queue, serverClock, clock } = dependencies;
  const sync = syncStore.getState();
  const deviceEpoch = sync.summaries[attempt.id]?.deviceEpoch ?? attempt.deviceEpoch;
  const timeTracker = createQuestionTimeTracker(attempt.timePerQ, clock.getMonotonicMs);
  let lastSequenceNumber = attempt.lastSequenceNumber;
  let lastStatus: AttemptStatus = attempt;
  // The expected status while a resume request is pending: the server's timer may already be running.
  let resumingStatus: AttemptStatus | undefined;

  function readSyncedState(): SyncedState {
    const { summaries, isServerReachable } = syncStore.getState();
    lastStatus = summaries[attempt.id]?.status ?? lastStatus;
    const status = resumingStatus?.timerVersion === lastStatus.timerVersion ? resumingStatus : lastStatus;
    const unsentKinds = queue.listUnsentChanges(attempt.id).map((change) => change.kind);
    const hasUnsentChanges = unsentKinds.includes('answer');
    const hasUnsentSubmission = unsentKinds.includes('submission');
    const serverTimeMs = serverClock.getTimeMs();
    const onlineState = hasUnsentChanges ? 'saving' : 'saved';
    const offlineState = queue.hasUnstoredChanges() ? 'unstored' : 'offline';
    return {
      status,
      phase: getAttemptPhase({ status, deviceEpoch, serverTimeMs, hasUnsentChanges, hasUnsentSubmission }),
      saveState: isServerReachable ? onlineState : offlineState,
      refusedQuestionIds: queue
        .listRefusedChanges(attempt.id)
        .flatMap((change) => (change.kind === 'answer' ? [change.questionId] : [])),
    };
  }

  function recordChange(content: ChangeContent) {
    lastSequenceNumber = Math.max(serverClock.getTimeMs(), lastSequenceNumber + 1);
    sync.recordChange({ ...content, attemptId: attempt.id, sequenceNumber: lastSequenceNumber });
  }

  return createStore<AttemptState>((set, get) => {
    let isSubmitting = false;

    const canAnswer = () => readSyncedState().phase === 'answering';
    const getTimerRequest = () => ({ deviceEpoch, timerVersion: lastStatus.timerVersion });

    function recordProgress() {
      const { currentQuestionIndex, bookmarks } = get();
      const timePerQ = timeTracker.getTimePerQuestion();
      recordChange({ kind: 'progress', progress: { currentQuestionIndex, bookmarks, timePerQ } });
    }

    function recordSubmission(reason: Submission['reason']) {
      // Recording notifies the queue's listeners, which would otherwise submit again.
      isSubmitting = true;
      recordProgress();
      const localSubmittedAt = new Date(serverClock.getTimeMs()).toISOString();
      recordChange({ kind: 'submission', submission: { deviceEpoch, reason, localSubmittedAt } });
      isSubmitting = false;
    }

    function trackCurrentQuestion() {
      const isVisible = get().phase === 'answering' && syncStore.getState().isForeground;
      timeTracker.setActiveQuestion(isVisible ? (selectCurrentQuestion(get())?.id ?? null) : null);
    }

    function refreshState() {
      set(readSyncedState());
      const { status, phase } = get();
      trackCurrentQuestion();
      const hasSubmission = queue
        .listUnsentChanges(attempt.id)
        .some((change) => change.kind === 'submission');
      const isTimeUp = phase === 'submitting' && !status.finalizedAt && !hasSubmission;
      if (isTimeUp && !isSubmitting && syncStore.getState().isForeground) recordSubmission('timeout');
    }

    async function changeTimer(request: typeof pauseAttempt) {
      try {
        await sync.requestStatus(attempt.id, (apiClient) =>
          request(apiClient, attempt.id, getTimerRequest()),
        );
      } catch (error) {
        // The server may have applied the request although its response was lost.
        void sync.refreshStatus(attempt.id);
        throw error;
      } finally {
        resumingStatus = undefined;
        refreshState();
      }
    }

    return {
      ...readSyncedState(),
      attempt,
      answers: attempt.answers,
      bookmarks: attempt.bookmarks,
      currentQuestionIndex: attempt.currentQuestionIndex,
      getRemainingMs: () => getRemainingMs(get().status, serverClock.getTimeMs()),
      getRemainingGraceMs: () => getRemainingGraceMs(get().status, serverClock.getTimeMs()),

      setAnswer(questionId, answer) {
        if (!canAnswer()) return;
        set({ answers: { ...get().answers, [questionId]: answer } });
        recordChange({ kind: 'answer', questionId, answer });
      },

      showQuestion(questionIndex) {
        if (!canAnswer() || !attempt.questions[questionIndex]) return;
        set({ currentQuestionIndex: questionIndex });
        trackCurrentQuestion();
        recordProgress();
      },

      toggleBookmark(questionId) {
        if (!canAnswer()) return;
        set({ bookmarks: toggleItem(get().bookmarks, questionId) });
        recordProgress();
      },

      submit() {
        if (canAnswer()) recordSubmission('manual');
      },

      pause() {
        recordProgress();
        return changeTimer(pauseAttempt);
      },

      resume() {
        // Otherwise each resume that times out would show the questions while the server's timer stands still.
        if (syncStore.getState().isServerReachable) {
          const serverTime = new Date(serverClock.getTimeMs()).toISOString();
          resumingStatus = { ...lastStatus, state: 'inProgress', serverTime };
          refreshState();
        }
        return changeTimer(resumeAttempt);
      },

      activate() {
        const deadlineInterval = setInterval(() => {
          if (readSyncedState().phase !== get().phase) refreshState();
        }, DEADLINE_CHECK_INTERVAL_MS);
        const checkpointInterval = setInterval(serverClock.recordCheckpoint, CLOCK_CHECKPOINT_INTERVAL_MS);
        const stopFunctions = [
          () => clearInterval(deadlineInterval),
          () => clearInterval(checkpointInterval),
          queue.subscribe(refreshState),
          syncStore.subscribe((state, previousState) => {
            refreshState();
            if (previousState.isForeground && !state.isForeground && canAnswer()) recordProgress();
          }),
          startStatusPoll(() => void sync.refreshStatus(attempt.id)),
        ];
        refreshState();

        return () => {
          stopFunctions.forEach((stop) => stop());
          timeTracker.setActiveQuestion(null);
          if (canAnswer()) recordProgress();
        };
      },
    };
  });
}
