import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';

import type { Schemas } from '../lib/apiTypes';
import {
  commitQuestionImport,
  createQuestionImport,
  exportQuestions,
  getExportSummary,
  getImportTemplate,
  listImportItems,
  type ExportFilter,
  type ExportQuery,
  type ImportItem,
  type ImportItemFilter,
  type ImportRequest,
  type ImportResult,
  type QuestionImport,
} from '../lib/importsApi';
import { createCsvFile } from '../utils/csvFiles';
import { useApiClient, useDevice } from './useAppServices';
import { useAuthoringMutation, type AuthoringMutation } from './useAuthoringMutation';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

const ITEM_PAGE_SIZE = 20;

export function useImportUpload(): {
  upload: UseMutationResult<QuestionImport, Error, ImportRequest>;
  uploadProgress: number;
} {
  const apiClient = useApiClient();
  const [uploadProgress, setUploadProgress] = useState(0);
  const upload = useMutation({
    onMutate: () => setUploadProgress(0),
    mutationFn: (request: ImportRequest) => createQuestionImport(apiClient, request, setUploadProgress),
  });
  return { upload, uploadProgress };
}

export function useImportItems(importId: string, filter: ImportItemFilter): PagedQuery<ImportItem> {
  const apiClient = useApiClient();
  return usePagedQuery({
    queryKey: ['questionImports', importId, filter],
    fetchPage: (cursor, signal) =>
      listImportItems(apiClient, importId, { filter, cursor, limit: ITEM_PAGE_SIZE }, signal),
  });
}

export function useImportCommit(): AuthoringMutation<
  ImportResult,
  { id: string; topicId: string | undefined }
> {
  return useAuthoringMutation(commitQuestionImport);
}

export function useTemplateSharing(): UseMutationResult<void, Error, void> {
  const apiClient = useApiClient();
  const device = useDevice();
  return useMutation({
    mutationFn: async () =>
      device.shareText(createCsvFile(await getImportTemplate(apiClient), 'question-template.csv')),
  });
}

export function useExportSummary(filter: ExportFilter): UseQueryResult<Schemas['QuestionExportSummary']> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ['questions', 'exportSummary', filter],
    queryFn: ({ signal }) => getExportSummary(apiClient, filter, signal),
    placeholderData: keepPreviousData,
  });
}

export function useExportSharing(): UseMutationResult<void, Error, ExportQuery> {
  const apiClient = useApiClient();
  const device = useDevice();
  return useMutation({
    async mutationFn(query: ExportQuery) {
      const text = await exportQuestions(apiClient, query);
      const xmlFile = { text, name: 'questions.xml', type: 'application/xml' };
      await device.shareText(query.format === 'csv' ? createCsvFile(text, 'questions.csv') : xmlFile);
    },
  });
}
