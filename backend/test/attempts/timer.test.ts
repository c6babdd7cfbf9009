import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  advanceTimer,
  capQuestionTimes,
  endTimer,
  extendTimer,
  getElapsedSec,
  getRemainingSec,
  pauseTimer,
  resumeTimer,
  startTimer,
  submitTimer,
} from '../../src/modules/attempts/timer.js';

const getInstant = (seconds: number) => new Date(Date.UTC(2030, 0, 1) + seconds * 1000);
const timer = startTimer(10, getInstant(0));

describe('the deadline', () => {
  it('expires the attempt without finalizing it', () => {
    expect(advanceTimer(timer, getInstant(600))).toMatchObject({
      state: 'expired',
      finalizedAt: null,
    });
  });

  it('keeps the attempt open for exactly 10 more minutes', () => {
    expect(advanceTimer(timer, getInstant(1200)).finalizedAt).toBeNull();
  });

  it('finalizes the attempt after the grace period', () => {
    expect(advanceTimer(timer, getInstant(1201)).finalizedAt).toEqual(getInstant(1200));
  });

  it('does not exist in learn mode', () => {
    const learnTimer = startTimer(null, getInstant(0));

    expect(advanceTimer(learnTimer, getInstant(1_000_000))).toBe(learnTimer);
  });
});

describe('a timeout submit', () => {
  it('finalizes with 5 seconds left', () => {
    expect(submitTimer(timer, 'timeout', getInstant(595)).state).toBe('expired');
  });

  it('changes nothing with 6 seconds left', () => {
    expect(submitTimer(timer, 'timeout', getInstant(594))).toBe(timer);
  });
});

describe('a pause', () => {
  const paused = pauseTimer(timer, getInstant(3600), getInstant(100));

  it('holds the remaining time', () => {
    expect(getRemainingSec(paused, getInstant(3000))).toBe(500);
  });

  it('ends by itself at resumesAt', () => {
    const now = getInstant(3700);

    expect(getRemainingSec(advanceTimer(paused, now), now)).toBe(400);
  });

  it('is not counted as elapsed time', () => {
    const now = getInstant(2020);
    const submitted = submitTimer(resumeTimer(paused, getInstant(2000)), 'manual', now);

    expect(getElapsedSec(submitted, now)).toBe(120);
  });

  it('never changes the total running time, however it is repeated', () => {
    const steps = fc.array(fc.record({ waitSec: fc.nat(200), isPause: fc.boolean() }));
    fc.assert(
      fc.property(steps, (sequence) => {
        let current = timer;
        let nowSec = 0;
        let runningSec = 0;
        for (const { waitSec, isPause } of sequence) {
          if (current.state !== 'paused') runningSec += waitSec;
          nowSec += waitSec;
          const now = getInstant(nowSec);
          current = advanceTimer(current, now);
          current = isPause ? pauseTimer(current, getInstant(1e6), now) : resumeTimer(current, now);

          expect(getRemainingSec(current, now)).toBe(Math.max(0, 600 - runningSec));
        }
      }),
      { seed: 1 },
    );
  });
});

describe('staff controls', () => {
  it('counts time added during the grace period from now', () => {
    const now = getInstant(900);

    expect(getRemainingSec(extendTimer(advanceTimer(timer, now), 60_000, now), now)).toBe(60);
  });

  it('adds no time to a finalized attempt', () => {
    const submitted = submitTimer(timer, 'manual', getInstant(10));

    expect(extendTimer(submitted, 60_000, getInstant(20))).toBe(submitted);
  });

  it('does not restart the grace period when an attempt is ended twice', () => {
    const ended = endTimer(timer, getInstant(10));

    expect(endTimer(ended, getInstant(500)).deadlineAt).toEqual(getInstant(10));
  });
});

it('scales time per question down to the elapsed time', () => {
  expect(capQuestionTimes([300, null, 100], 100)).toEqual([75, null, 25]);
});
