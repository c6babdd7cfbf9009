import { useTranslation } from 'react-i18next';

import { LearnSession } from '../../components/learn/LearnSession';
import { QueryPlaceholder, ScreenLayout } from '../../components/ui';
import { useLearnAttempt } from '../../hooks/useLearnSession';
import type { StackScreenProps } from '../../navigation/types';

export function LearnSessionScreen({ navigation, route }: StackScreenProps<'LearnSession'>) {
  const { t } = useTranslation();
  const attemptQuery = useLearnAttempt(route.params.examId);

  if (attemptQuery.data)
    return <LearnSession attempt={attemptQuery.data} onDone={() => navigation.goBack()} />;
  return (
    <ScreenLayout headerTitle={t('learn.title')}>
      <QueryPlaceholder query={attemptQuery} />
    </ScreenLayout>
  );
}
