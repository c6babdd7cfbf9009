import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { GradebookEntry, GradebookSummary } from '../../lib/gradebookApi';
import type { Tone } from '../../theme';
import { formatNumber } from '../../utils/numbers';
import { Avatar, IconButton, ListRow, ScoreRing, StatusPill } from '../ui';

const UNSCORED_TONES: Partial<Record<GradebookEntry['state'], Tone>> = {
  absent: 'danger',
  inProgress: 'primary',
  awaitingCorrection: 'warning',
};

type Props = { entry: GradebookEntry; examKind: GradebookSummary['kind'] | undefined };

export function GradebookRow({ entry, examKind }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { candidate, state, resultId, score, totalMarks, percent, rank, isPassed } = entry;

  const details = [
    rank !== null && t('gradebook.rank', { rank }),
    score !== null &&
      t('results.scoreOfTotal', { score: formatNumber(score), total: formatNumber(totalMarks ?? 0) }),
    isPassed !== null && t(isPassed ? 'results.passed' : 'results.notPassed'),
    state === 'expired' && t('gradebook.states.expired'),
    candidate.rollNumber && t('gradebook.rollNumber', { rollNumber: candidate.rollNumber }),
  ];

  function openResult(id: string) {
    if (examKind === 'paper') navigation.navigate('PaperResult', { sheetId: id });
    else navigation.navigate('AttemptResult', { attemptId: id });
  }

  return (
    <ListRow
      title={candidate.displayName}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={
        percent === null ? (
          <Avatar name={candidate.displayName} size={48} />
        ) : (
          <ScoreRing percent={percent} size={48} tone={isPassed === false ? 'danger' : 'primary'} />
        )
      }
      onPress={resultId && examKind && score !== null ? () => openResult(resultId) : undefined}
      actions={
        <IconButton
          icon="trendUp"
          color="textSecondary"
          label={t('gradebook.openHistory', { name: candidate.displayName })}
          onPress={() => navigation.navigate('MemberResults', { memberId: candidate.id })}
        />
      }
    >
      {score === null && <StatusPill tone={UNSCORED_TONES[state]} label={t(`gradebook.states.${state}`)} />}
    </ListRow>
  );
}
