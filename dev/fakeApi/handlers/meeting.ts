import type { Meeting, MeetingParticipant } from '../../../src/lib/meetingsApi';
import { buildPage } from '../rows/institute';
import { buildMeeting } from '../rows/meeting';
import type { FakeHandlers, FakeSession } from '../types';

export function createMeetingHandlers(session: FakeSession): FakeHandlers {
  const participants = new Map<string, MeetingParticipant>();
  let meeting: Meeting | null = null;

  return {
    getLiveMeeting: () => ({ meeting }),
    startMeeting: ({ body }) => (meeting = buildMeeting(body)),
    endMeeting() {
      meeting = null;
    },
    joinMeeting() {
      const { member } = session.me;
      const { roomName, startedAt } = meeting ?? buildMeeting();
      if (member) participants.set(member.id, { ...member, joinedAt: startedAt });
      return { roomName, token: 'room-token' };
    },
    listMeetingParticipants: () => buildPage([...participants.values()]),
  };
}
