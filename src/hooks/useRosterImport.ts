import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import {
  commitRosterImport,
  createRosterImport,
  listRosterRows,
  type RosterImport,
  type RosterImportResult,
  type RosterInput,
  type RosterRow,
} from '../lib/rosterApi';
import { useApiClient } from './useAppServices';
import { useRosterMutation } from './useMembers';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export function useCreateRosterImport(
  onProgress: (fraction: number) => void,
): UseMutationResult<RosterImport, Error, RosterInput> {
  const apiClient = useApiClient();
  return useMutation({
    mutationFn: (input: RosterInput) => createRosterImport(apiClient, input, onProgress),
  });
}

export function useRosterRows(importId: string, status: RosterRow['status']): PagedQuery<RosterRow> {
  const apiClient = useApiClient();
  return usePagedQuery({
    queryKey: ['rosterImports', importId, status],
    fetchPage: (cursor) => listRosterRows(apiClient, importId, { status, cursor }),
  });
}

export function useCommitRosterImport(): UseMutationResult<RosterImportResult, Error, string> {
  return useRosterMutation(commitRosterImport);
}
