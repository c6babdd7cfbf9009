import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import type { RequestBody } from '../lib/apiTypes';
import {
  changeGroupMembers,
  deleteGroup,
  getGroup,
  listGroups,
  saveGroup,
  type Group,
} from '../lib/groupsApi';
import { listCandidateIds } from '../lib/membersApi';
import { useApiClient } from './useAppServices';
import { useRosterMutation } from './useMembers';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export function useGroups(): PagedQuery<Group> {
  const apiClient = useApiClient();
  return usePagedQuery({
    queryKey: ['groups', 'list'],
    fetchPage: (cursor, signal) => listGroups(apiClient, { cursor }, signal),
  });
}

export function useGroup(groupId: string): UseQueryResult<Group> {
  const apiClient = useApiClient();
  return useQuery({ queryKey: ['groups', 'detail', groupId], queryFn: () => getGroup(apiClient, groupId) });
}

export function useGroupMemberIds(groupId: string): UseQueryResult<Set<string>> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ['groups', 'memberIds', groupId],
    queryFn: async () => new Set(await listCandidateIds(apiClient, { groupId })),
  });
}

export function useSaveGroup(): UseMutationResult<Group, Error, Pick<Group, 'id' | 'name'>> {
  return useRosterMutation(saveGroup);
}

export function useChangeGroupMembers(
  groupId: string,
): UseMutationResult<Group, Error, RequestBody<'changeGroupMembers'>> {
  return useRosterMutation((apiClient, changes) => changeGroupMembers(apiClient, groupId, changes));
}

export function useDeleteGroup(): UseMutationResult<void, Error, string> {
  return useRosterMutation(deleteGroup);
}
