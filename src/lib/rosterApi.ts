import type { ApiClient } from './apiClient';
import type { Page, QueryParameters, Role, Schemas } from './apiTypes';
import { toMultipartContent, type ImportSource } from './importsApi';

// One transaction creates up to 20,000 members and their assignments.
const COMMIT_TIMEOUT_MS = 60_000;

export type RosterImport = Schemas['RosterImport'];
export type RosterRow = Schemas['RosterRow'];
export type RosterImportResult = Schemas['RosterImportResult'];

export type RosterInput = { source: ImportSource; defaultRole: Role; groupId?: string };

export function createRosterImport(
  apiClient: ApiClient,
  { source, defaultRole, groupId }: RosterInput,
  onProgress: (fraction: number) => void,
): Promise<RosterImport> {
  return apiClient.upload('post', '/roster-imports', {
    ...toMultipartContent(source, { defaultRole, ...(groupId && { groupId }) }),
    onProgress,
  });
}

export function listRosterRows(
  apiClient: ApiClient,
  id: string,
  query: QueryParameters<'listRosterImportRows'>,
): Promise<Page<RosterRow>> {
  return apiClient.get('/roster-imports/{id}/rows', { path: { id }, query });
}

export function commitRosterImport(apiClient: ApiClient, id: string): Promise<RosterImportResult> {
  return apiClient.post('/roster-imports/{id}/commit', { path: { id }, timeoutMs: COMMIT_TIMEOUT_MS });
}
