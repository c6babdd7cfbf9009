import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddTimeSheet } from '../../components/monitor/AddTimeSheet';
import { AnnouncementSheet } from '../../components/monitor/AnnouncementSheet';
import { CandidateCard } from '../../components/monitor/CandidateCard';
import { CandidateFilters } from '../../components/monitor/CandidateFilters';
import { MonitorSkeleton } from '../../components/monitor/MonitorSkeleton';
import { MonitorSummaryHeader } from '../../components/monitor/MonitorSummaryHeader';
import { Button, EmptyState, QueryList, QueryView, ScreenLayout } from '../../components/ui';
import { useMonitoredCandidates, useMonitorSummary } from '../../hooks/useMonitor';
import type { CandidateFilter } from '../../lib/monitorApi';
import type { StackScreenProps } from '../../navigation/types';

export function LiveMonitorScreen({ navigation, route }: StackScreenProps<'LiveMonitor'>) {
  const { examId } = route.params;
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<CandidateFilter>();
  const [openSheet, setOpenSheet] = useState<'announcement' | 'addTime' | null>(null);
  const summaryQuery = useMonitorSummary(examId);
  const candidatesQuery = useMonitoredCandidates(examId, search, filter);
  const openAttemptCount = summaryQuery.data?.counts.withOpenAttempt ?? 0;
  const emptyReason = search ? 'search' : (filter ?? 'all');
  const closeSheet = () => setOpenSheet(null);

  const footer = summaryQuery.data && (
    <>
      <Button
        grow
        variant="secondary"
        icon="announce"
        label={t('monitor.announce.action')}
        onPress={() => setOpenSheet('announcement')}
      />
      <Button
        grow
        variant="secondary"
        icon="timer"
        label={t('monitor.addTime.action')}
        disabled={openAttemptCount === 0}
        onPress={() => setOpenSheet('addTime')}
      />
    </>
  );

  return (
    <ScreenLayout headerTitle={t('monitor.title')} scroll={false} footer={footer}>
      <QueryView query={summaryQuery} skeleton={<MonitorSkeleton />}>
        {(summary) => (
          <QueryList
            query={candidatesQuery}
            extraData={summary.serverTime}
            header={
              <>
                <MonitorSummaryHeader
                  summary={summary}
                  isStale={summaryQuery.isRefetchError || candidatesQuery.isRefetchError}
                  filter={filter}
                  onFilterChange={setFilter}
                />
                <CandidateFilters
                  counts={summary.counts}
                  filter={filter}
                  onFilterChange={setFilter}
                  onSearch={setSearch}
                />
              </>
            }
            emptyState={
              <EmptyState
                icon={emptyReason === 'flagged' ? 'success' : 'members'}
                tone={emptyReason === 'flagged' ? 'success' : 'primary'}
                title={t(`monitor.empty.${emptyReason}`)}
                action={
                  filter && { label: t('monitor.empty.showEveryone'), onPress: () => setFilter(undefined) }
                }
              />
            }
            renderItem={(candidate) => (
              <CandidateCard
                candidate={candidate}
                isExamProctored={summary.exam.proctored}
                serverTime={summary.serverTime}
                onPress={() => navigation.navigate('CandidateTimeline', { examId, memberId: candidate.id })}
              />
            )}
          />
        )}
      </QueryView>
      <AnnouncementSheet examId={examId} visible={openSheet === 'announcement'} onClose={closeSheet} />
      <AddTimeSheet
        examId={examId}
        openAttemptCount={openAttemptCount}
        visible={openSheet === 'addTime'}
        onClose={closeSheet}
      />
    </ScreenLayout>
  );
}
