import { i18n } from '../../i18n';
import { formatDateTime } from '../../utils/dates';
import { formatNumber } from '../../utils/numbers';
import type { SheetMarks } from '../sheetsApi';
import { formatRowTitle } from './formatRowTitle';

export function describeAmendment(amendment: SheetMarks['amendments'][number]): {
  title: string;
  message: string;
} {
  const { previousScore, previousMarks, score, reason, amendedByName, amendedAt } = amendment;
  const marks = previousMarks.map(
    (mark) => `${formatRowTitle(mark.label, 'shortQuestion')}: ${formatNumber(mark.score)}`,
  );

  return {
    title:
      previousScore === score
        ? i18n.t('paper.amend.sameTotal')
        : i18n.t('paper.amend.changedTotal', {
            previous: formatNumber(previousScore),
            score: formatNumber(score),
          }),
    message: i18n.t('paper.amend.details', {
      reason,
      name: amendedByName,
      time: formatDateTime(amendedAt),
      marks: marks.join(', '),
    }),
  };
}
