import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExamSection } from '../../components/home/ExamSection';
import { FeaturedExamCard } from '../../components/home/FeaturedExamCard';
import { groupExams } from '../../components/home/groupExams';
import { LatestResultSection } from '../../components/home/LatestResultSection';
import { StoredAttemptCard } from '../../components/home/StoredAttemptCard';
import { MyLessonsSection } from '../../components/lessons/MyLessonsSection';
import { MeetingBanner } from '../../components/meeting/MeetingBanner';
import { DownloadedPapersSection } from '../../components/paper/DownloadedPapersSection';
import { Button, EmptyState, ListSkeleton, QueryView, ScreenLayout, Skeleton } from '../../components/ui';
import { useMyExams } from '../../hooks/useMyExams';
import { useMember } from '../../hooks/useSession';
import { useStoredAttempts } from '../../hooks/useStoredAttempts';
import { isResumable } from '../../sync/attemptStorage';
import { radius } from '../../theme';

const COLLAPSED_PAST_EXAM_COUNT = 3;

export function CandidateHomeScreen(): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const [firstName] = useMember().displayName.split(' ');
  const examsQuery = useMyExams();
  const storedAttempts = useStoredAttempts();
  const resumableExamIds = storedAttempts.filter(isResumable).map((attempt) => attempt.examId);
  const { featured, open, upcoming, past } = groupExams(
    (examsQuery.data ?? []).filter((exam) => !resumableExamIds.includes(exam.id)),
  );

  return (
    <ScreenLayout
      isTab
      title={t(`player.home.greetings.${getDayPeriod(new Date())}`, { name: firstName })}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      <MeetingBanner />
      {storedAttempts.map((attempt) => (
        <StoredAttemptCard key={attempt.id} attempt={attempt} />
      ))}
      {examsQuery.isError && !examsQuery.data && <DownloadedPapersSection />}
      <QueryView query={examsQuery} skeleton={<HomeSkeleton />}>
        {(exams) =>
          exams.length === 0 && (
            <EmptyState icon="exam" title={t('player.home.empty')} message={t('player.home.emptyMessage')} />
          )
        }
      </QueryView>
      {featured && <FeaturedExamCard exam={featured} />}
      <ExamSection title={t('player.home.open')} exams={open} />
      <ExamSection title={t('player.home.upcoming')} exams={upcoming} />
      <LatestResultSection />
      <MyLessonsSection />
      <ExamSection title={t('player.home.past')} exams={past} collapsedCount={COLLAPSED_PAST_EXAM_COUNT} />
      {examsQuery.hasNextPage && (
        <Button
          variant="secondary"
          label={t('player.home.loadMore')}
          loading={examsQuery.isFetchingNextPage}
          onPress={() => void examsQuery.fetchNextPage()}
        />
      )}
    </ScreenLayout>
  );
}

function HomeSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={180} borderRadius={radius.sheet} />
      <ListSkeleton rowCount={3} />
    </>
  );
}

function getDayPeriod(date: Date) {
  if (date.getHours() < 12) return 'morning';
  return date.getHours() < 18 ? 'afternoon' : 'evening';
}
