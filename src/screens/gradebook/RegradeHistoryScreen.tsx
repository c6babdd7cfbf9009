import { useTranslation } from 'react-i18next';

import { EmptyState, ListRow, QueryList, ScreenLayout, Text } from '../../components/ui';
import { useCorrections, useExamAnalysis } from '../../hooks/useRegrades';
import type { CorrectionRecord } from '../../lib/regradesApi';
import { summarizeRichText } from '../../lib/richText/summarizeRichText';
import type { StackScreenProps } from '../../navigation/types';
import { formatDateTime } from '../../utils/dates';
import { formatNumber } from '../../utils/numbers';

export function RegradeHistoryScreen({ route }: StackScreenProps<'RegradeHistory'>) {
  const { t } = useTranslation();
  const correctionsQuery = useCorrections(route.params.examId);
  const questions = useExamAnalysis(route.params.examId).data?.questions;

  function renderRecord(record: CorrectionRecord) {
    const question = questions?.find(({ questionId }) => questionId === record.questionId);
    const details = [
      question && t('results.questionNumber', { number: question.questionNumber }),
      t('gradebook.changedScores', { count: record.changedCount }),
    ];
    const attribution = [record.createdByName, formatDateTime(record.createdAt)];
    const values = {
      answer: record.answerTexts.map(summarizeRichText).join(', '),
      name: record.candidateName,
      marks: formatNumber(record.marks ?? 0),
    };

    return (
      <ListRow
        icon={record.kind === 'override' ? 'profile' : 'history'}
        title={t(`gradebook.history.kinds.${record.kind}`, values)}
        subtitle={details.filter(Boolean).join(' · ')}
      >
        <Text variant="caption" color="textSecondary">
          {attribution.filter(Boolean).join(' · ')}
        </Text>
        {record.reason ? <Text variant="caption">{record.reason}</Text> : null}
      </ListRow>
    );
  }

  return (
    <ScreenLayout scroll={false} headerTitle={t('gradebook.history.title')}>
      <QueryList
        query={correctionsQuery}
        extraData={questions}
        renderItem={renderRecord}
        emptyState={
          <EmptyState
            icon="history"
            title={t('gradebook.history.empty')}
            message={t('gradebook.history.emptyMessage')}
          />
        }
      />
    </ScreenLayout>
  );
}
