import { useIsFocused } from '@react-navigation/native';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { RequestBody } from '../lib/apiTypes';
import {
  endMeeting,
  getLiveMeeting,
  joinMeeting,
  listMeetingParticipants,
  startMeeting,
  type Meeting,
  type MeetingParticipant,
  type RoomAccess,
} from '../lib/meetingsApi';
import { useApiClient } from './useAppServices';
import { useIdempotentMutation } from './useIdempotentMutation';
import { useJitteredInterval } from './useJitteredInterval';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

const LIVE_MEETING_KEY = ['meetings', 'live'];
const MIN_POLL_INTERVAL_MS = 15_000;
const MAX_POLL_INTERVAL_MS = 25_000;

export type MeetingDetails = Omit<RequestBody<'startMeeting'>, 'id'>;

/** Polls only while its screen is in front, because the home screen stays mounted under the player. */
export function useLiveMeeting(): UseQueryResult<Meeting | null> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: LIVE_MEETING_KEY,
    queryFn: ({ signal }) => getLiveMeeting(apiClient, signal),
    enabled: useIsFocused(),
    refetchInterval: useJitteredInterval(MIN_POLL_INTERVAL_MS, MAX_POLL_INTERVAL_MS),
  });
}

export function useStartMeeting(): UseMutationResult<void, Error, MeetingDetails> {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  return useIdempotentMutation(LIVE_MEETING_KEY, async (details: MeetingDetails, id) => {
    const meeting = await startMeeting(apiClient, { ...details, id });
    if (meeting.state === 'live') queryClient.setQueryData(LIVE_MEETING_KEY, meeting);
  });
}

export function useEndMeeting(): UseMutationResult<void, Error, string> {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (meetingId: string) => endMeeting(apiClient, meetingId),
    onSuccess: () => void queryClient.setQueryData(LIVE_MEETING_KEY, null),
  });
}

/** Joins the meeting, once per visit to the room. */
export function useRoomAccess(meetingId: string): UseQueryResult<RoomAccess> {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['meetings', meetingId, 'access'],
    // Joining changes the participant count, and a refusal means that the meeting has ended.
    queryFn: () =>
      joinMeeting(apiClient, meetingId).finally(
        () => void queryClient.invalidateQueries({ queryKey: LIVE_MEETING_KEY }),
      ),
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useMeetingParticipants(meetingId: string): PagedQuery<MeetingParticipant> {
  const apiClient = useApiClient();
  return usePagedQuery({
    queryKey: ['meetings', meetingId, 'participants'],
    fetchPage: (cursor) => listMeetingParticipants(apiClient, meetingId, cursor),
    refetchInterval: useJitteredInterval(MIN_POLL_INTERVAL_MS, MAX_POLL_INTERVAL_MS),
  });
}
