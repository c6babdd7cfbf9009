export type MonitorParamList = {
  ProctoringCheck: { examId: string; purpose: 'start' | 'rehearsal' };
  LiveMonitor: { examId: string };
  CandidateTimeline: { examId: string; memberId: string };
};
