import { useTranslation } from 'react-i18next';

import { TopicBars } from '../../components/charts/TopicBars';
import { TopicLessonLinks } from '../../components/lessons/TopicLessonLinks';
import { ResultNotices } from '../../components/results/ResultNotices';
import { ScoreCard } from '../../components/results/ScoreCard';
import { TimePerQuestionCard } from '../../components/results/TimePerQuestionCard';
import { Button, QueryView, ScreenLayout, useSnackbar } from '../../components/ui';
import { useResultExport } from '../../hooks/useResultExport';
import { useAttemptResult } from '../../hooks/useResults';
import { useMember } from '../../hooks/useSession';
import type { StackScreenProps } from '../../navigation/types';
import { formatDuration } from '../../utils/durations';

export function AttemptResultScreen({ navigation, route }: StackScreenProps<'AttemptResult'>) {
  const { t } = useTranslation();
  const { showError } = useSnackbar();
  const { attemptId } = route.params;
  const resultQuery = useAttemptResult(attemptId);
  const resultExport = useResultExport();
  const isOwnResult = useMember().role === 'candidate';
  const result = resultQuery.data;

  const footer = result && (
    <>
      <Button
        grow
        variant="secondary"
        icon="share"
        label={t('results.exportPdf')}
        loading={resultExport.isPending}
        onPress={() => resultExport.mutate(result, { onError: showError })}
      />
      <Button
        grow
        label={t('results.review')}
        onPress={() => navigation.navigate('AttemptReview', { attemptId })}
      />
    </>
  );

  return (
    <ScreenLayout
      headerTitle={result?.examTitle ?? t('results.result')}
      title={isOwnResult ? undefined : result?.candidate.displayName}
      subtitle={t('results.attemptNumber', { number: result?.attemptNumber })}
      footer={footer}
      onRefresh={resultQuery.refetch}
    >
      <QueryView query={resultQuery}>
        {(loaded) => (
          <>
            <ScoreCard
              {...loaded}
              caption={t(loaded.state === 'expired' ? 'results.timeRanOut' : 'results.finishedIn', {
                duration: formatDuration(loaded.elapsedSec),
              })}
            />
            <ResultNotices result={loaded} isOwnResult={isOwnResult} />
            <TopicBars topicScores={loaded.topicScores} />
            <TimePerQuestionCard questions={loaded.questions} />
            {isOwnResult && <TopicLessonLinks topicScores={loaded.topicScores} />}
          </>
        )}
      </QueryView>
    </ScreenLayout>
  );
}
