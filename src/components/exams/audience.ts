import { i18n } from '../../i18n';
import type { Exam } from '../../lib/examsApi';

/** The candidates and groups that an exam is assigned to. */
export type Audience = Pick<Exam, 'candidateIds' | 'groupIds'>;

/** Returns an empty string when nobody is selected. */
export function describeAudience({ candidateIds, groupIds }: Audience): string {
  return [
    ...(groupIds.length > 0 ? [i18n.t('exams.audience.groupCount', { count: groupIds.length })] : []),
    ...(candidateIds.length > 0 ? [i18n.t('common.candidates', { count: candidateIds.length })] : []),
  ].join(' + ');
}
