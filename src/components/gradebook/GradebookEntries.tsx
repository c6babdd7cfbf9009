import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGradebookEntries } from '../../hooks/useGradebook';
import type { GradebookSummary } from '../../lib/gradebookApi';
import { EmptyState, FilterChips, QueryList, SearchField } from '../ui';
import { GradebookRow } from './GradebookRow';

type Props = {
  examId: string;
  groupId: string | undefined;
  summary: GradebookSummary | undefined;
  header: ReactNode;
};

export function GradebookEntries({ examId, groupId, summary, header }: Props) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<'all' | 'scored' | 'pending' | 'missing'>('all');
  const entriesQuery = useGradebookEntries(examId, { groupId, search, filter });

  const filterOptions = [
    { value: 'all', label: t('common.all'), count: summary?.assignedCount },
    { value: 'scored', label: t('gradebook.filters.scored'), count: summary?.scoredCount },
    {
      value: 'missing',
      label: t(summary?.isClosed ? 'gradebook.states.absent' : 'gradebook.states.notStarted'),
      count: summary?.missingCount,
    },
    { value: 'pending', label: t('gradebook.filters.pending'), count: summary?.pendingCount },
  ] as const;

  return (
    <QueryList
      query={entriesQuery}
      extraData={summary?.kind}
      keyExtractor={(entry) => entry.candidate.id}
      header={
        <>
          {header}
          <SearchField placeholder={t('gradebook.search')} onSearch={setSearch} />
          <FilterChips
            label={t('gradebook.filters.label')}
            options={filterOptions.map(({ value, label, count }) => ({
              value,
              label: `${label} ${count ?? ''}`.trim(),
            }))}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
      renderItem={(entry) => <GradebookRow entry={entry} examKind={summary?.kind} />}
      emptyState={
        <EmptyState
          icon="members"
          title={t('gradebook.noCandidates')}
          message={t('gradebook.noCandidatesMessage')}
        />
      }
    />
  );
}
