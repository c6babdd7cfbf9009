import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePerformance, useResults } from '../../hooks/useResults';
import { QueryList, SectionHeading } from '../ui';
import { PerformanceSummary } from './PerformanceSummary';
import { ResultRow } from './ResultRow';

/** Without `memberId`, the signed-in candidate's own results. */
type Props = { memberId?: string; emptyState: ReactNode };

export function ResultHistory({ memberId, emptyState }: Props) {
  const { t } = useTranslation();
  const resultsQuery = useResults(memberId);
  const performance = usePerformance(memberId, resultsQuery.dataUpdatedAt).data;

  const header = performance && performance.resultCount > 0 && (
    <>
      <PerformanceSummary performance={performance} />
      <SectionHeading title={t('results.allResults')} />
    </>
  );

  return (
    <QueryList
      query={resultsQuery}
      header={header}
      renderItem={(result) => <ResultRow result={result} />}
      emptyState={emptyState}
    />
  );
}
