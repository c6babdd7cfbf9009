import { i18n } from '../../i18n';
import type { PaperFormValues } from '../../lib/paper/paperForm';
import { formatDateTimeWithZone } from '../../utils/dates';
import { createAudienceConflictSection } from '../exams/audience';
import type { ConflictSection } from '../ui';

export function listPaperConflictSections(): ConflictSection<PaperFormValues>[] {
  return [
    { label: i18n.t('exams.fields.title'), keys: ['title'], describe: ({ title }) => title },
    createAudienceConflictSection(),
    {
      label: i18n.t('exams.fields.opensAt'),
      keys: ['opensAt'],
      describe: ({ opensAt }) => formatDateTimeWithZone(opensAt),
    },
    {
      label: i18n.t('paper.import.due'),
      keys: ['closesAt'],
      describe: ({ closesAt }) => formatDateTimeWithZone(closesAt),
    },
    {
      label: i18n.t('paper.import.totalMarks'),
      keys: ['totalMarks'],
      describe: ({ totalMarks }) => String(totalMarks ?? ''),
    },
    {
      label: i18n.t('exams.fields.passPercent'),
      keys: ['passPercent'],
      describe: ({ passPercent }) => String(passPercent ?? ''),
    },
    {
      label: i18n.t('paper.hold.label'),
      keys: ['areResultsHeld'],
      describe: ({ areResultsHeld }) => i18n.t(areResultsHeld ? 'common.yes' : 'common.no'),
    },
    {
      label: i18n.t('paper.scheme.title'),
      keys: ['scheme', 'topicIds'],
      describe: ({ scheme, topicIds }) =>
        [
          i18n.t('paper.import.topicCount', { count: topicIds.length }),
          ...scheme.map(
            ({ label, maxMarks }) => `${label}: ${i18n.t('common.marks', { count: maxMarks ?? 0 })}`,
          ),
        ].join('\n'),
    },
  ];
}
