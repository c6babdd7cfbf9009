import type { Meeting } from '../../../src/lib/meetingsApi';

export function buildMeeting(overrides: Partial<Meeting> = {}): Meeting {
  return {
    id: 'meeting-1',
    roomName: 'room-1a2b3c',
    title: null,
    meetingUrl: null,
    state: 'live',
    startedBy: 'member-admin',
    startedByName: 'Helen Carter',
    startedAt: '2030-03-04T09:00:00.000Z',
    participantCount: 1,
    ...overrides,
  };
}
