import { useTranslation } from 'react-i18next';

import { PerformanceSummary } from '../../components/results/PerformanceSummary';
import { ResultRow } from '../../components/results/ResultRow';
import { EmptyState, QueryList, ScreenLayout, SectionHeading } from '../../components/ui';
import { useMyPerformance, useMyResults } from '../../hooks/useResults';
import type { TabScreenProps } from '../../navigation/types';

export function ResultListScreen({ navigation }: TabScreenProps<'ResultList'>) {
  const { t } = useTranslation();
  const resultsQuery = useMyResults();
  const performance = useMyPerformance(resultsQuery.dataUpdatedAt).data;

  const header = performance && performance.resultCount > 0 && (
    <>
      <PerformanceSummary performance={performance} />
      <SectionHeading title={t('results.allResults')} />
    </>
  );

  return (
    <ScreenLayout isTab scroll={false} title={t('results.title')}>
      <QueryList
        query={resultsQuery}
        header={header}
        renderItem={(result) => <ResultRow result={result} />}
        emptyState={
          <EmptyState
            icon="results"
            title={t('results.empty')}
            message={t('results.emptyMessage')}
            action={{ label: t('results.seeExams'), onPress: () => navigation.navigate('CandidateHome') }}
          />
        }
      />
    </ScreenLayout>
  );
}
