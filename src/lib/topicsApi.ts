import type { ApiClient } from './apiClient';
import type { Schemas } from './apiTypes';

export type Topic = Schemas['Topic'];

const MAX_PAGE_SIZE = 200;

/** Pickers and filters need every topic, so this follows the cursor to the last page. */
export async function listAllTopics(apiClient: ApiClient, signal?: AbortSignal): Promise<Topic[]> {
  const topics: Topic[] = [];
  let cursor: string | undefined;
  do {
    const page = await apiClient.get('/topics', { query: { cursor, limit: MAX_PAGE_SIZE }, signal });
    topics.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return topics;
}

export function saveTopic(apiClient: ApiClient, id: string, name: string): Promise<Topic> {
  return apiClient.put('/topics/{id}', { path: { id }, body: { name } });
}

export function deleteTopic(apiClient: ApiClient, id: string): Promise<void> {
  return apiClient.delete('/topics/{id}', { path: { id } });
}
