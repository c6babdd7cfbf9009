import { i18n } from '../../i18n';
import { createDefaultWindow, MAX_TITLE_LENGTH } from '../../lib/examFields';
import type { Exam, ExamInput, ExamWithQuestions } from '../../lib/examsApi';
import type { Question } from '../../lib/questionsApi';
import { truncateText } from '../../utils/text';
import type { Audience } from './audience';

export type PickedQuestion = Pick<Question, 'id' | 'stem' | 'topicName' | 'marks'>;
export type ModeRules = Pick<Exam, 'answerRelease' | 'learnModeAvailability'>;

export type ExamFormValues = Pick<
  Exam,
  | 'title'
  | 'opensAt'
  | 'closesAt'
  | 'durationMin'
  | 'allowPause'
  | 'allowBookmark'
  | 'proctored'
  | 'maxAttempts'
  | 'shuffleQuestions'
  | 'shuffleOptions'
  | 'passPercent'
> & {
  questions: PickedQuestion[];
  audience: Audience;
  modeRules: ModeRules;
  negativeMarkPercent: number | null;
};

export const RULE_SWITCHES = [
  'allowPause',
  'allowBookmark',
  'proctored',
  'shuffleQuestions',
  'shuffleOptions',
] as const;

export const MODE_PRESETS = {
  formal: { answerRelease: 'afterClose', learnModeAvailability: 'afterRelease' },
  classTest: { answerRelease: 'afterSubmit', learnModeAvailability: 'afterRelease' },
  practice: { answerRelease: 'afterSubmit', learnModeAvailability: 'always' },
} satisfies Record<string, ModeRules>;

export type ModePreset = keyof typeof MODE_PRESETS;

/** Returns the preset that releases the key at the same moment as `modeRules`, or null if none is chosen. */
export function getModePreset({ answerRelease, learnModeAvailability }: ModeRules): ModePreset | null {
  if (answerRelease === null) return null;
  if (learnModeAvailability === 'always') return 'practice';
  return answerRelease === 'afterClose' ? 'formal' : 'classTest';
}

export function convertToPickedQuestion({ id, stem, topicName, marks }: Question): PickedQuestion {
  return { id, stem, topicName, marks };
}

export function createEmptyExamValues(nowMs: number): ExamFormValues {
  return {
    title: '',
    questions: [],
    audience: { candidateIds: [], groupIds: [] },
    // No default, so that no key is released unless the author chose it.
    modeRules: { answerRelease: null, learnModeAvailability: null },
    ...createDefaultWindow(nowMs),
    durationMin: 60,
    maxAttempts: 1,
    allowPause: false,
    allowBookmark: true,
    proctored: false,
    shuffleQuestions: false,
    shuffleOptions: false,
    passPercent: null,
    negativeMarkPercent: null,
  };
}

export function convertToExamValues({ exam, questions }: ExamWithQuestions): ExamFormValues {
  return {
    title: exam.title,
    questions: questions.map(convertToPickedQuestion),
    audience: { candidateIds: exam.candidateIds, groupIds: exam.groupIds },
    modeRules: { answerRelease: exam.answerRelease, learnModeAvailability: exam.learnModeAvailability },
    opensAt: exam.opensAt,
    closesAt: exam.closesAt,
    durationMin: exam.durationMin,
    maxAttempts: exam.maxAttempts,
    allowPause: exam.allowPause,
    allowBookmark: exam.allowBookmark,
    proctored: exam.proctored,
    shuffleQuestions: exam.shuffleQuestions,
    shuffleOptions: exam.shuffleOptions,
    passPercent: exam.passPercent,
    negativeMarkPercent: exam.negativeMarkPercent || null,
  };
}

export function buildExamInput(values: ExamFormValues, version: number): ExamInput {
  const { questions, audience, modeRules, negativeMarkPercent, ...settings } = values;
  return {
    ...settings,
    ...audience,
    ...modeRules,
    version,
    kind: 'online',
    questionIds: questions.map((question) => question.id),
    negativeMarkPercent: negativeMarkPercent ?? 0,
  };
}

export function createCopyTitle(title: string): string {
  return truncateText(i18n.t('exams.builder.copyTitle', { title }), MAX_TITLE_LENGTH - 1);
}
