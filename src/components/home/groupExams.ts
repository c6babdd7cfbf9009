import type { CandidateExam } from '../../lib/attemptsApi';

export type ExamGroups = {
  /** The most urgent online exam that can be started or resumed. */
  featured: CandidateExam | undefined;
  open: CandidateExam[];
  upcoming: CandidateExam[];
  past: CandidateExam[];
};

/** Keeps the server's order, which lists the most urgent exam first. */
export function groupExams(exams: CandidateExam[]): ExamGroups {
  const pendingExams = exams.filter(isPending);
  const featured = pendingExams.find((exam) => exam.kind === 'online');
  return {
    featured,
    open: pendingExams.filter((exam) => exam !== featured),
    upcoming: exams.filter((exam) => exam.availability === 'upcoming'),
    past: exams.filter((exam) => exam.availability !== 'upcoming' && !isPending(exam)),
  };
}

function isPending(exam: CandidateExam): boolean {
  if (exam.kind === 'paper') return exam.availability === 'open' && !exam.sheet;
  return exam.canStart || exam.openAttemptId !== null;
}
