import { useTranslation } from 'react-i18next';

import type { CandidateFilter, MonitorSummary } from '../../lib/monitorApi';
import { FilterChips, SearchField } from '../ui';

// The summary tiles select the other filters.
const FILTERS = [undefined, 'notStarted', 'accommodated'] as const;

type Props = {
  counts: MonitorSummary['counts'];
  filter: CandidateFilter;
  onFilterChange: (filter: CandidateFilter) => void;
  onSearch: (search: string) => void;
};

export function CandidateFilters({ counts, filter, onFilterChange, onSearch }: Props) {
  const { t } = useTranslation();
  const options = FILTERS.map((value) => {
    const name = value ?? 'assigned';
    return { value, label: `${t(`monitor.filters.${name}`)} · ${counts[name]}` };
  });

  return (
    <>
      <SearchField placeholder={t('monitor.search')} onSearch={onSearch} />
      <FilterChips<CandidateFilter>
        label={t('monitor.filterLabel')}
        options={options}
        value={filter}
        onChange={onFilterChange}
      />
    </>
  );
}
