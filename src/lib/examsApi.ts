import type { ApiClient } from './apiClient';
import type { Page, QueryParameters, RequestBody, ResponseBody, Schemas } from './apiTypes';
import type { Question } from './questionsApi';

export type Exam = Schemas['Exam'];
export type ExamSummary = Schemas['ExamSummary'];
export type ExamInput = RequestBody<'saveExam'>;
export type ExamFilters = Pick<QueryParameters<'listExams'>, 'search' | 'status' | 'kind'>;
export type ExamWithQuestions = { exam: Exam; questions: Question[] };
export type ExposureQuery = Required<RequestBody<'listExposedQuestions'>>;
export type ExposedQuestion = ResponseBody<'listExposedQuestions'>['items'][number];
export type ExamOverlap = Schemas['ExamOverlap'];
export type PublishBlocker = Exam['publishBlockers'][number];

export const MAX_EXAM_QUESTION_COUNT = 500;

export function listExams(
  apiClient: ApiClient,
  query: QueryParameters<'listExams'>,
  signal?: AbortSignal,
): Promise<Page<ExamSummary>> {
  return apiClient.get('/exams', { query, signal });
}

export function getExam(apiClient: ApiClient, id: string, signal?: AbortSignal): Promise<Exam> {
  return apiClient.get('/exams/{id}', { path: { id }, signal });
}

/** Reads the exam first: an edit between the two requests then shows up as a version conflict on save. */
export async function getExamWithQuestions(
  apiClient: ApiClient,
  id: string,
  signal?: AbortSignal,
): Promise<ExamWithQuestions> {
  const exam = await getExam(apiClient, id, signal);
  const { items } = await apiClient.get('/exams/{id}/questions', { path: { id }, signal });
  return { exam, questions: items };
}

export async function listExposedQuestions(
  apiClient: ApiClient,
  body: ExposureQuery,
  signal?: AbortSignal,
): Promise<ExposedQuestion[]> {
  return (await apiClient.post('/exams/exposed-questions', { body, signal })).items;
}

export async function listExamOverlaps(
  apiClient: ApiClient,
  id: string,
  signal?: AbortSignal,
): Promise<ExamOverlap[]> {
  return (await apiClient.get('/exams/{id}/overlaps', { path: { id }, signal })).items;
}

export function saveExam(apiClient: ApiClient, id: string, body: ExamInput): Promise<Exam> {
  return apiClient.put('/exams/{id}', { path: { id }, body });
}

export function addExamQuestions(apiClient: ApiClient, id: string, questionIds: string[]): Promise<Exam> {
  return apiClient.post('/exams/{id}/questions', { path: { id }, body: { questionIds } });
}

export function publishExam(apiClient: ApiClient, id: string): Promise<Exam> {
  return apiClient.post('/exams/{id}/publish', { path: { id } });
}

export function closeExam(apiClient: ApiClient, id: string): Promise<Exam> {
  return apiClient.post('/exams/{id}/close', { path: { id } });
}

export function deleteExam(apiClient: ApiClient, id: string): Promise<void> {
  return apiClient.delete('/exams/{id}', { path: { id } });
}
