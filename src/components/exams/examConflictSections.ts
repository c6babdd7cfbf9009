import { i18n } from '../../i18n';
import { summarizeRichText } from '../../lib/richText/summarizeRichText';
import { formatDateTimeWithZone } from '../../utils/dates';
import type { ConflictSection } from '../ui';
import { createAudienceConflictSection } from './audience';
import { RULE_SWITCHES, type ExamFormValues } from './examForm';

function describeModeRules({ modeRules: { answerRelease, learnModeAvailability } }: ExamFormValues): string {
  if (!answerRelease || !learnModeAvailability) return '';
  return [
    `${i18n.t('exams.fields.answerRelease')}: ${i18n.t(`exams.answerRelease.${answerRelease}`)}`,
    `${i18n.t('exams.fields.learnMode')}: ${i18n.t(`exams.learnMode.${learnModeAvailability}`)}`,
  ].join('\n');
}

export function listExamConflictSections(): ConflictSection<ExamFormValues>[] {
  const numberFields = ['durationMin', 'maxAttempts', 'passPercent', 'negativeMarkPercent'] as const;

  return [
    { label: i18n.t('exams.fields.title'), keys: ['title'], describe: ({ title }) => title },
    {
      label: i18n.t('exams.sections.questions'),
      keys: ['questions'],
      describe: ({ questions }) =>
        questions.map(({ stem }, index) => `${index + 1}. ${summarizeRichText(stem)}`).join('\n'),
    },
    createAudienceConflictSection(),
    { label: i18n.t('exams.sections.modeRules'), keys: ['modeRules'], describe: describeModeRules },
    {
      label: i18n.t('exams.sections.schedule'),
      keys: ['opensAt', 'closesAt'],
      describe: ({ opensAt, closesAt }) =>
        `${formatDateTimeWithZone(opensAt)} – ${formatDateTimeWithZone(closesAt)}`,
    },
    ...numberFields.map((key) => ({
      label: i18n.t(`exams.fields.${key}`),
      keys: [key],
      describe: (values: ExamFormValues) => String(values[key] ?? ''),
    })),
    ...RULE_SWITCHES.map((key) => ({
      label: i18n.t(`exams.fields.${key}`),
      keys: [key],
      describe: (values: ExamFormValues) => i18n.t(values[key] ? 'common.yes' : 'common.no'),
    })),
  ];
}
