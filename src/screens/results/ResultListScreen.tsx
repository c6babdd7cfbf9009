import { useTranslation } from 'react-i18next';

import { ResultHistory } from '../../components/results/ResultHistory';
import { EmptyState, ScreenLayout } from '../../components/ui';
import type { TabScreenProps } from '../../navigation/types';

export function ResultListScreen({ navigation }: TabScreenProps<'ResultList'>) {
  const { t } = useTranslation();

  return (
    <ScreenLayout isTab scroll={false} title={t('results.title')}>
      <ResultHistory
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
