import { useTranslation } from 'react-i18next';

import { describeRelease } from '../../lib/describeRelease';
import type { AttemptResult } from '../../lib/resultsApi';
import { formatDate } from '../../utils/dates';
import { formatNumber } from '../../utils/numbers';
import { Notice } from '../ui';

type Props = { result: AttemptResult; isOwnResult: boolean };

export function ResultNotices({ result: { release, lateChangeCount, scoreChanges }, isOwnResult }: Props) {
  const { t } = useTranslation();

  return (
    <>
      {isOwnResult && !release.isReleased && (
        <Notice icon="lock" title={t('results.release.title')} message={describeRelease(release)} />
      )}
      {lateChangeCount > 0 && (
        <Notice
          tone="warning"
          title={t('results.lateChanges.title', { count: lateChangeCount })}
          message={t('results.lateChanges.message')}
        />
      )}
      {scoreChanges.map(({ previousScore, score, cause, changedAt }, index) => (
        <Notice
          key={index}
          icon="history"
          title={t('results.scoreChange.title', {
            previous: formatNumber(previousScore),
            score: formatNumber(score),
          })}
          message={t(`results.scoreChange.${cause}`, { date: formatDate(changedAt) })}
        />
      ))}
    </>
  );
}
