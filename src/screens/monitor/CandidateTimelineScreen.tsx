import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CandidateActions } from '../../components/monitor/CandidateActions';
import { CandidateCard } from '../../components/monitor/CandidateCard';
import { LateChangesNotice } from '../../components/monitor/LateChangesNotice';
import { MonitorSkeleton } from '../../components/monitor/MonitorSkeleton';
import { SnapshotViewer } from '../../components/monitor/SnapshotViewer';
import { TimelineRow } from '../../components/monitor/TimelineRow';
import { EmptyState, FilterChips, QueryList, QueryView, ScreenLayout } from '../../components/ui';
import { useMonitoredCandidate, useTimeline } from '../../hooks/useMonitor';
import type { TimelineFilter } from '../../lib/monitorApi';
import type { StackScreenProps } from '../../navigation/types';

const FILTERS = [undefined, 'activity', 'snapshots', 'locations'] as const;

export function CandidateTimelineScreen({ navigation, route }: StackScreenProps<'CandidateTimeline'>) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<TimelineFilter>();
  const [enlargedId, setEnlargedId] = useState<string | null>(null);
  const detailQuery = useMonitoredCandidate(route.params);
  const timelineQuery = useTimeline(route.params, filter);
  const entries = timelineQuery.data ?? [];
  const filterOptions = FILTERS.map((value) => ({
    value,
    label: t(`monitor.timeline.filters.${value ?? 'all'}`),
  }));

  const footer = detailQuery.data && (
    <CandidateActions
      detail={detailQuery.data}
      onOpenResult={(attemptId) => navigation.navigate('AttemptResult', { attemptId })}
    />
  );

  return (
    <ScreenLayout
      headerTitle={detailQuery.data?.exam.title ?? t('monitor.title')}
      scroll={false}
      footer={footer}
    >
      <QueryView query={detailQuery} skeleton={<MonitorSkeleton />}>
        {({ exam, candidate, lateChangeAttemptId, serverTime }) => (
          <QueryList
            query={timelineQuery}
            extraData={timelineQuery.data}
            header={
              <>
                <CandidateCard
                  isDetailed
                  candidate={candidate}
                  isExamProctored={exam.proctored}
                  serverTime={serverTime}
                />
                {lateChangeAttemptId && (
                  <LateChangesNotice
                    examId={exam.id}
                    attemptId={lateChangeAttemptId}
                    changeCount={candidate.lateChangeCount}
                  />
                )}
                {exam.proctored && candidate.attempt && (
                  <FilterChips
                    label={t('monitor.timeline.filterLabel')}
                    options={filterOptions}
                    value={filter}
                    onChange={setFilter}
                  />
                )}
              </>
            }
            emptyState={
              <EmptyState
                icon="history"
                title={t('monitor.timeline.empty')}
                message={t(
                  candidate.attempt ? 'monitor.timeline.emptyFiltered' : 'monitor.timeline.emptyBeforeStart',
                )}
              />
            }
            renderItem={(entry, index) => (
              <TimelineRow
                entry={entry}
                previousEntry={entries[index - 1]}
                isLast={index === entries.length - 1}
                onEnlarge={() => setEnlargedId(entry.id)}
              />
            )}
          />
        )}
      </QueryView>
      <SnapshotViewer entries={entries} entryId={enlargedId} onEntryChange={setEnlargedId} />
    </ScreenLayout>
  );
}
