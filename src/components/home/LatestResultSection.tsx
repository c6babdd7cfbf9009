import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLatestResult } from '../../hooks/useMyExams';
import { ResultRow } from '../results/ResultRow';
import { SectionHeading } from '../ui';

export function LatestResultSection(): ReactElement | null {
  const { t } = useTranslation();
  const result = useLatestResult().data;
  if (!result) return null;

  return (
    <>
      <SectionHeading title={t('player.home.latestResult')} />
      <ResultRow result={result} />
    </>
  );
}
