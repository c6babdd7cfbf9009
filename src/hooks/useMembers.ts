import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { ApiClient } from '../lib/apiClient';
import type { Member, RequestBody, Schemas } from '../lib/apiTypes';
import {
  countMembers,
  getMember,
  inviteMember,
  listMembers,
  removeMember,
  restoreMember,
  updateMember,
  type MemberFilter,
} from '../lib/membersApi';
import { useApiClient } from './useAppServices';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useMember, useSession } from './useSession';

export function useMembers(filter: MemberFilter = {}): PagedQuery<Member> {
  const apiClient = useApiClient();
  return usePagedQuery({
    queryKey: ['members', 'list', filter],
    fetchPage: (cursor, signal) => listMembers(apiClient, { ...filter, cursor }, signal),
    keepPreviousItems: true,
  });
}

export function useMemberCounts(): UseQueryResult<Schemas['MemberCounts']> {
  const apiClient = useApiClient();
  return useQuery({ queryKey: ['members', 'counts'], queryFn: () => countMembers(apiClient) });
}

export function useMemberDetail(memberId: string): UseQueryResult<Member> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ['members', 'detail', memberId],
    queryFn: () => getMember(apiClient, memberId),
  });
}

/** A mutation of members or groups. Each can change the other's lists, and who is assigned to an exam. */
export function useRosterMutation<Input, Output>(
  sendChange: (apiClient: ApiClient, input: Input) => Promise<Output>,
): UseMutationResult<Output, Error, Input> {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (input: Input) => sendChange(apiClient, input),
    onSuccess() {
      for (const resource of ['members', 'groups', 'exams'])
        void queryClient.invalidateQueries({ queryKey: [resource] });
    },
  });
}

export function useInviteMember(): UseMutationResult<Member, Error, RequestBody<'inviteMember'>> {
  return useRosterMutation(inviteMember);
}

function useMemberMutation<Input>(
  sendChange: (apiClient: ApiClient, input: Input) => Promise<Member>,
): UseMutationResult<Member, Error, Input> {
  const queryClient = useQueryClient();
  const ownMemberId = useMember().id;
  const refreshSession = useSession((state) => state.refresh);

  return useRosterMutation(async (apiClient, input: Input) => {
    const member = await sendChange(apiClient, input);
    queryClient.setQueryData(['members', 'detail', member.id], member);
    if (member.id === ownMemberId) await refreshSession();
    return member;
  });
}

export function useUpdateMember(
  memberId: string,
): UseMutationResult<Member, Error, RequestBody<'updateMember'>> {
  return useMemberMutation((apiClient, changes) => updateMember(apiClient, memberId, changes));
}

export function useRemoveMember(): UseMutationResult<Member, Error, string> {
  return useMemberMutation(removeMember);
}

export function useRestoreMember(): UseMutationResult<Member, Error, string> {
  return useMemberMutation(restoreMember);
}
