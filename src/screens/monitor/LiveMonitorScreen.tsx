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
  const [searchFieldKey, setSearchFieldKey] = useState(0);
  const [filter, setFilter] = useState<CandidateFilter>();
  const [openSheet, setOpenSheet] = useState<'announcement' | 'addTime' | null>(null);
  const summaryQuery = useMonitorSummary(examId);
  const candidatesQuery = useMonitoredCandidates(examId, search, filter);
  const openAttemptCount = summaryQuery.data?.counts.withOpenAttempt ?? 0;
  const emptyReason = search ? 'search' : (filter ?? 'all');
  const closeSheet = () => setOpenSheet(null);

  function clearFilters() {
    setFilter(undefined);
    setSearch('');
    // The search field holds its own text, which a new key resets.
    setSearchFieldKey(searchFieldKey + 1);
  }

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
                  key={searchFieldKey}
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
                  emptyReason === 'all'
                    ? undefined
                    : { label: t('monitor.empty.showEveryone'), onPress: clearFilters }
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
