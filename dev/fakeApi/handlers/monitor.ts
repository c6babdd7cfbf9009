import type { Announcement } from '../../../src/lib/examControlsApi';
import { buildPage } from '../rows/institute';
import {
  buildAnnouncement,
  buildCandidateDetail,
  buildMonitoredCandidate,
  buildMonitorSummary,
} from '../rows/monitor';
import type { FakeHandlers } from '../types';

export function createMonitorHandlers(): FakeHandlers {
  const announcements: Announcement[] = [];
  let candidate = buildMonitoredCandidate();

  return {
    createProctorEvent: () => undefined,
    uploadProctorSnapshot: () => undefined,

    listLiveExams: () => buildPage([]),
    getMonitorSummary: () => buildMonitorSummary(),
    listMonitoredCandidates: () => buildPage([candidate]),
    getMonitoredCandidate: () => buildCandidateDetail({ candidate }),
    listTimelineEntries: () => buildPage([]),

    saveAccommodation({ body }) {
      candidate = { ...candidate, ...body };
    },
    addExamTime: () => ({ attemptCount: 1 }),
    grantAttempt: () => ({ wasKeyReleased: false }),
    endAttempt: () => undefined,
    listLateChanges: () => ({ items: [] }),
    acceptLateChanges: () => ({ attemptCount: 1 }),

    createAnnouncement: ({ body }) => void announcements.unshift(buildAnnouncement(body)),
    listExamAnnouncements: () => ({ items: announcements }),
    listAttemptAnnouncements: () => ({ items: announcements }),
  };
}
