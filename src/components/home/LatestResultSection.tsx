import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLatestResult } from '../../hooks/useMyExams';
import { formatRelativeTime } from '../../utils/dates';
import { formatNumber } from '../../utils/numbers';
import { ListRow, ScoreRing, SectionHeading } from '../ui';

export function LatestResultSection(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const result = useLatestResult().data;
  if (!result) return null;

  const { id, kind, score, percent, totalMarks } = result;
  const outcome =
    score === null
      ? t('player.home.awaitingCorrection')
      : t('player.score', { score: formatNumber(score), total: formatNumber(totalMarks) });

  function openResult() {
    if (kind === 'paper') navigation.navigate('PaperResult', { sheetId: id });
    else navigation.navigate('AttemptResult', { attemptId: id });
  }

  return (
    <>
      <SectionHeading title={t('player.home.latestResult')} />
      <ListRow
        icon="paper"
        tone="warning"
        leading={percent === null ? undefined : <ScoreRing percent={percent} size={48} />}
        title={result.examTitle}
        subtitle={`${outcome} · ${formatRelativeTime(result.completedAt)}`}
        onPress={openResult}
      />
    </>
  );
}
