import type { ApiClient } from './apiClient';
import type { Page, QueryParameters, RequestBody, Schemas } from './apiTypes';

export type Lesson = Schemas['Lesson'];
export type LessonSection = Schemas['LessonSection'];
export type LessonSummary = Schemas['LessonSummary'];
export type LessonInput = RequestBody<'saveLesson'>;
export type LessonQuery = QueryParameters<'listLessons'>;

// The server allows as many imports as fit in one page.
const MAX_IMPORT_COUNT = 200;

export function listLessons(
  apiClient: ApiClient,
  query: LessonQuery,
  signal?: AbortSignal,
): Promise<Page<LessonSummary>> {
  return apiClient.get('/lessons', { query, signal });
}

export function getLesson(apiClient: ApiClient, id: string, signal?: AbortSignal): Promise<Lesson> {
  return apiClient.get('/lessons/{id}', { path: { id }, signal });
}

export function saveLesson(apiClient: ApiClient, id: string, body: LessonInput): Promise<Lesson> {
  return apiClient.put('/lessons/{id}', { path: { id }, body });
}

export async function deleteLesson(apiClient: ApiClient, id: string): Promise<void> {
  await apiClient.delete('/lessons/{id}', { path: { id } });
}

export async function listMyLessons(apiClient: ApiClient): Promise<LessonSummary[]> {
  const page = await apiClient.get('/my/lessons', {
    query: { limit: MAX_IMPORT_COUNT },
    isRetryEnabled: false,
  });
  return page.items;
}

export function importLesson(apiClient: ApiClient, id: string): Promise<Lesson> {
  return apiClient.put('/my/lessons/{id}', { path: { id } });
}

export async function removeMyLesson(apiClient: ApiClient, id: string): Promise<void> {
  await apiClient.delete('/my/lessons/{id}', { path: { id } });
}
