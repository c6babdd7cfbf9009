import { i18n } from '../../i18n';
import type { ExamSummary } from '../../lib/examsApi';
import type { IconName, Tone } from '../../theme';
import { formatDateTime } from '../../utils/dates';

export type ExamPhase = 'draft' | 'scheduled' | 'open' | 'closed';

export const PHASE_APPEARANCES: Record<ExamPhase, { tone: Tone; icon: IconName }> = {
  draft: { tone: 'warning', icon: 'edit' },
  scheduled: { tone: 'primary', icon: 'calendar' },
  open: { tone: 'success', icon: 'unlock' },
  closed: { tone: 'neutral', icon: 'lock' },
};

export function getExamPhase({ status, isOpen }: ExamSummary): ExamPhase {
  if (status !== 'published') return status;
  return isOpen ? 'open' : 'scheduled';
}

/** Names the end of the window that matters in the exam's current phase. */
export function describeSchedule(exam: ExamSummary): string {
  const phase = getExamPhase(exam);
  const instant = phase === 'open' || phase === 'closed' ? exam.closesAt : exam.opensAt;
  return i18n.t(`exams.schedule.${phase}`, { time: formatDateTime(instant) });
}
