import { useTranslation } from 'react-i18next';

import { AnalysisList } from '../../components/analysis/AnalysisList';
import { EmptyState, IconButton, QueryView, ScreenLayout } from '../../components/ui';
import { useExamAnalysis } from '../../hooks/useRegrades';
import type { StackScreenProps } from '../../navigation/types';

export function QuestionAnalysisScreen({ navigation, route }: StackScreenProps<'QuestionAnalysis'>) {
  const { t } = useTranslation();
  const { examId } = route.params;
  const analysisQuery = useExamAnalysis(examId);
  const attemptCount = analysisQuery.data?.attemptCount ?? 0;

  return (
    <ScreenLayout
      scroll={attemptCount === 0}
      onRefresh={analysisQuery.refetch}
      headerTitle={t('gradebook.analysis.title')}
      headerRight={
        <IconButton
          icon="history"
          label={t('gradebook.history.title')}
          onPress={() => navigation.navigate('RegradeHistory', { examId })}
        />
      }
      title={analysisQuery.data?.examTitle}
      subtitle={attemptCount > 0 ? t('gradebook.analysis.basis', { count: attemptCount }) : undefined}
    >
      <QueryView query={analysisQuery}>
        {(analysis) =>
          attemptCount === 0 ? (
            <EmptyState
              icon="analysis"
              title={t('gradebook.analysis.empty')}
              message={t('gradebook.analysis.emptyMessage')}
              action={{
                label: t('gradebook.analysis.checkAgain'),
                icon: 'refresh',
                onPress: analysisQuery.refetch,
              }}
            />
          ) : (
            <AnalysisList analysis={analysis} onRefresh={analysisQuery.refetch} />
          )
        }
      </QueryView>
    </ScreenLayout>
  );
}
