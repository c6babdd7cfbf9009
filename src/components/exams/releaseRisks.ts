import type { Exam } from '../../lib/examsApi';
import { getModePreset, type ExamFormValues, type ModePreset, type ModeRules } from './examForm';

const PRESETS_BY_EARLIEST_RELEASE: (ModePreset | null)[] = ['practice', 'classTest', 'formal'];

type Allowance = Pick<ExamFormValues, 'closesAt' | 'maxAttempts'>;

export function isExtended(exam: Exam, values: Allowance): boolean {
  return new Date(values.closesAt) > new Date(exam.closesAt) || values.maxAttempts > exam.maxAttempts;
}

/** Whether `values` give more time or attempts on an exam whose key some candidates have already seen. */
export function isExtendedAfterRelease(exam: Exam | undefined, values: Allowance): boolean {
  return exam !== undefined && exam.hasReleasedAnswers && isExtended(exam, values);
}

function getReleaseRank(modeRules: ModeRules): number {
  return PRESETS_BY_EARLIEST_RELEASE.indexOf(getModePreset(modeRules));
}

/** Whether saving `values` can show a published exam's key to candidates sooner than its saved settings do. */
export function isReleasedSooner(
  exam: Exam,
  { modeRules, closesAt, maxAttempts }: Allowance & Pick<ExamFormValues, 'modeRules'>,
  nowMs: number,
): boolean {
  if (exam.status === 'draft') return false;
  const isClosedAfterSave = new Date(closesAt).getTime() <= nowMs;
  if (exam.status === 'closed' && isClosedAfterSave) {
    // Only learn mode shows the key to candidates who did not sit the exam.
    return exam.learnModeAvailability === 'never' && modeRules.learnModeAvailability !== 'never';
  }

  const hasEarlierPreset = getReleaseRank(modeRules) < getReleaseRank(exam);
  const endsRemainingAttempts =
    exam.isLocked && getModePreset(modeRules) === 'classTest' && maxAttempts < exam.maxAttempts;
  return isClosedAfterSave || hasEarlierPreset || endsRemainingAttempts;
}
