import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { i18n } from '../i18n';
import {
  exportGradebook,
  exportTermRecord,
  getGradebookSummary,
  listGradebookEntries,
  type GradebookEntry,
  type GradebookQuery,
  type GradebookSummary,
  type TermRecordQuery,
} from '../lib/gradebookApi';
import { createCsvFile } from '../utils/csvFiles';
import { useApiClient, useDevice } from './useAppServices';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { RESULTS_QUERY_KEY } from './useResults';

export function useGradebookEntries(examId: string, query: GradebookQuery): PagedQuery<GradebookEntry> {
  const apiClient = useApiClient();
  return usePagedQuery({
    queryKey: [...RESULTS_QUERY_KEY, 'gradebook', examId, query],
    fetchPage: (cursor, signal) => listGradebookEntries(apiClient, examId, { ...query, cursor }, signal),
    keepPreviousItems: true,
  });
}

export function useGradebookSummary(
  examId: string,
  groupId: string | undefined,
): UseQueryResult<GradebookSummary> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: [...RESULTS_QUERY_KEY, 'gradebookSummary', examId, groupId],
    queryFn: ({ signal }) => getGradebookSummary(apiClient, examId, groupId, signal),
    placeholderData: keepPreviousData,
  });
}

export function useGradebookExport(
  groupId: string | undefined,
): UseMutationResult<void, Error, GradebookSummary> {
  const apiClient = useApiClient();
  const device = useDevice();
  return useMutation({
    mutationFn: async ({ examId, examTitle }: GradebookSummary) =>
      device.shareText(createCsvFile(await exportGradebook(apiClient, examId, groupId), `${examTitle}.csv`)),
  });
}

export function useTermRecordExport(group: {
  id: string;
  name: string;
}): UseMutationResult<void, Error, TermRecordQuery> {
  const apiClient = useApiClient();
  const device = useDevice();
  const fileName = `${group.name} - ${i18n.t('gradebook.termRecord.title')}.csv`;
  return useMutation({
    mutationFn: async (query: TermRecordQuery) =>
      device.shareText(createCsvFile(await exportTermRecord(apiClient, group.id, query), fileName)),
  });
}
