import type { ApiClient } from './apiClient';
import type { Page, QueryParameters, RequestBody, ResponseBody, Schemas } from './apiTypes';

export type Question = Schemas['Question'];
export type QuestionType = Question['type'];
export type QuestionInput = RequestBody<'saveQuestion'>;
export type QuestionSample = RequestBody<'sampleQuestions'>;
export type QuestionFilters = Pick<QueryParameters<'listQuestions'>, 'search' | 'topicId' | 'type'>;

export function listQuestions(
  apiClient: ApiClient,
  query: QueryParameters<'listQuestions'>,
  signal?: AbortSignal,
): Promise<Page<Question>> {
  return apiClient.get('/questions', { query, signal });
}

export function getQuestion(apiClient: ApiClient, id: string, signal?: AbortSignal): Promise<Question> {
  return apiClient.get('/questions/{id}', { path: { id }, signal });
}

export function saveQuestion(apiClient: ApiClient, id: string, body: QuestionInput): Promise<Question> {
  return apiClient.put('/questions/{id}', { path: { id }, body });
}

export function deleteQuestion(apiClient: ApiClient, id: string): Promise<void> {
  return apiClient.delete('/questions/{id}', { path: { id } });
}

export function deleteQuestions(
  apiClient: ApiClient,
  questionIds: string[],
): Promise<ResponseBody<'deleteQuestions'>> {
  return apiClient.post('/questions/delete', { body: { questionIds } });
}

export function moveQuestions(apiClient: ApiClient, body: RequestBody<'moveQuestions'>): Promise<void> {
  return apiClient.post('/questions/move', { body });
}

export async function sampleQuestions(apiClient: ApiClient, body: QuestionSample): Promise<Question[]> {
  return (await apiClient.post('/questions/sample', { body })).items;
}
