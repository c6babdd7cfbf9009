import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DisplaySettingsButton } from '../../components/player/DisplaySettingsButton';
import { ReviewList } from '../../components/results/ReviewList';
import { DetailSkeleton, EmptyState, QueryView, ScreenLayout } from '../../components/ui';
import { useAttemptResult, useAttemptReview } from '../../hooks/useResults';
import { useMember } from '../../hooks/useSession';
import { isApiError } from '../../lib/apiError';
import { describeRelease } from '../../lib/describeRelease';
import type { StackScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

export function AttemptReviewScreen({ navigation, route }: StackScreenProps<'AttemptReview'>) {
  const { t } = useTranslation();
  const reviewQuery = useAttemptReview(route.params.attemptId);
  const isStaff = useMember().role !== 'candidate';
  const release = useAttemptResult(route.params.attemptId).data?.release;

  return (
    <ScreenLayout
      scroll={false}
      headerTitle={isStaff && reviewQuery.data ? reviewQuery.data.candidate.displayName : t('results.review')}
      headerRight={<DisplaySettingsButton />}
    >
      {isApiError(reviewQuery.error, 'answers_not_released') ? (
        <EmptyState
          icon="lock"
          title={t('results.release.title')}
          message={release && describeRelease(release)}
          action={{ label: t('results.backToResult'), onPress: () => navigation.goBack() }}
        />
      ) : (
        <QueryView
          query={reviewQuery}
          skeleton={
            <View style={styles.skeleton}>
              <DetailSkeleton />
            </View>
          }
        >
          {(review) => <ReviewList review={review} />}
        </QueryView>
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ skeleton: { padding: spacing.lg } });
