import type { Announcement, LateChange } from '../../../src/lib/examControlsApi';
import type {
  MonitoredCandidate,
  MonitoredCandidateDetail,
  MonitoredExam,
  MonitorSummary,
  TimelineEntry,
} from '../../../src/lib/monitorApi';

const SERVER_TIME = '2030-03-04T09:30:00.000Z';

const MONITORED_EXAM: MonitoredExam = {
  id: 'exam-1',
  title: 'Biology midterm',
  opensAt: '2030-03-04T09:00:00.000Z',
  closesAt: '2030-03-04T16:00:00.000Z',
  durationMin: 60,
  proctored: true,
};

type MonitoredAttempt = NonNullable<MonitoredCandidate['attempt']>;

export function buildMonitorSummary(counts: Partial<MonitorSummary['counts']> = {}): MonitorSummary {
  return {
    exam: MONITORED_EXAM,
    serverTime: SERVER_TIME,
    counts: {
      assigned: 55,
      flagged: 2,
      inProgress: 42,
      notStarted: 2,
      submitted: 11,
      accommodated: 0,
      withOpenAttempt: 42,
      withLateChanges: 0,
      ...counts,
    },
  };
}

function buildMonitoredAttempt(overrides: Partial<MonitoredAttempt> = {}): MonitoredAttempt {
  return {
    id: 'attempt-1',
    state: 'inProgress',
    isProctored: true,
    questionNumber: 9,
    questionCount: 20,
    remainingSec: 1320,
    lastSeenAt: SERVER_TIME,
    finalizedAt: null,
    ...overrides,
  };
}

export function buildMonitoredCandidate(overrides: Partial<MonitoredCandidate> = {}): MonitoredCandidate {
  return {
    id: 'member-tomas',
    displayName: 'Tomas Lind',
    rollNumber: '1102',
    extraTimeMin: 0,
    isProctoringWaived: false,
    flags: [],
    appExitCount: 0,
    lateChangeCount: 0,
    attempt: buildMonitoredAttempt(),
    lastLocation: { lat: 59.3293, lng: 18.0686, at: '2030-03-04T09:24:00.000Z' },
    lastSnapshot: { imageUrl: '/files/snapshot.jpg', at: '2030-03-04T09:24:00.000Z' },
    ...overrides,
  };
}

export function buildCandidateDetail(
  overrides: Partial<MonitoredCandidateDetail> = {},
): MonitoredCandidateDetail {
  return {
    exam: MONITORED_EXAM,
    candidate: buildMonitoredCandidate(),
    lateChangeAttemptId: null,
    isKeyReleased: false,
    serverTime: SERVER_TIME,
    ...overrides,
  };
}

export function buildTimelineEntry(overrides: Partial<TimelineEntry> = {}): TimelineEntry {
  return { id: 'entry-1', kind: 'started', at: SERVER_TIME, ...overrides };
}

export function buildAnnouncement(overrides: Partial<Announcement> = {}): Announcement {
  return {
    id: 'announcement-1',
    message: 'Question 4 should read "cell wall".',
    createdAt: SERVER_TIME,
    ...overrides,
  };
}

export function buildLateChange(overrides: Partial<LateChange> = {}): LateChange {
  return {
    questionId: 'question-1',
    questionNumber: 1,
    stem: 'Which organelle produces most ATP?',
    answerTexts: ['Mitochondrion'],
    receivedAt: SERVER_TIME,
    wasKeyReleased: false,
    acceptedAt: null,
    ...overrides,
  };
}
