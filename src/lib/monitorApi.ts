import type { ApiClient } from './apiClient';
import type { Page, QueryParameters, Schemas } from './apiTypes';

export type LiveExam = Schemas['LiveExam'];
export type MonitoredExam = Schemas['MonitoredExam'];
export type MonitorSummary = Schemas['MonitorSummary'];
export type MonitoredCandidate = Schemas['MonitoredCandidate'];
export type MonitoredCandidateDetail = Schemas['MonitoredCandidateDetail'];
export type MonitorFlag = MonitoredCandidate['flags'][number];
export type TimelineEntry = Schemas['TimelineEntry'];
export type CandidateFilter = QueryParameters<'listMonitoredCandidates'>['filter'];
export type TimelineFilter = QueryParameters<'listTimelineEntries'>['filter'];

export type CandidateKey = { examId: string; memberId: string };

export function listLiveExams(apiClient: ApiClient, cursor: string | undefined): Promise<Page<LiveExam>> {
  return apiClient.get('/live-exams', { query: { cursor, limit: 5 } });
}

export function getMonitorSummary(apiClient: ApiClient, examId: string): Promise<MonitorSummary> {
  return apiClient.get('/exams/{id}/monitor', { path: { id: examId } });
}

export function listMonitoredCandidates(
  apiClient: ApiClient,
  examId: string,
  query: QueryParameters<'listMonitoredCandidates'>,
): Promise<Page<MonitoredCandidate>> {
  return apiClient.get('/exams/{id}/monitor/candidates', { path: { id: examId }, query });
}

export function getMonitoredCandidate(
  apiClient: ApiClient,
  { examId, memberId }: CandidateKey,
): Promise<MonitoredCandidateDetail> {
  return apiClient.get('/exams/{id}/monitor/candidates/{memberId}', { path: { id: examId, memberId } });
}

export function listTimelineEntries(
  apiClient: ApiClient,
  { examId, memberId }: CandidateKey,
  query: QueryParameters<'listTimelineEntries'>,
): Promise<Page<TimelineEntry>> {
  return apiClient.get('/exams/{id}/monitor/candidates/{memberId}/timeline', {
    path: { id: examId, memberId },
    query,
  });
}
