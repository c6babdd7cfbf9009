import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HandInActionsSheet } from '../../components/paper/HandInActionsSheet';
import { HandInRow } from '../../components/paper/HandInRow';
import { PaperProgressCard } from '../../components/paper/PaperProgressCard';
import { ResultHoldCard } from '../../components/paper/ResultHoldCard';
import { EmptyState, QueryList, Row, ScreenLayout, SearchField, StatTile } from '../../components/ui';
import { useHandIns, usePaperProgress } from '../../hooks/usePapers';
import { useMember } from '../../hooks/useSession';
import type { HandIn, HandInQuery, PaperProgress } from '../../lib/papersApi';
import type { StackScreenProps } from '../../navigation/types';

type Status = HandInQuery['status'];

export function PaperHandInsScreen({ navigation, route }: StackScreenProps<'PaperHandIns'>) {
  const { t } = useTranslation();
  const { examId } = route.params;
  const canCorrect = useMember().role !== 'author';
  const [status, setStatus] = useState<Status>();
  const [search, setSearch] = useState('');
  const [chosenHandIn, setChosenHandIn] = useState<HandIn | null>(null);
  const { data: progress, refetch: refetchProgress } = usePaperProgress(examId);
  const handInsQuery = useHandIns(examId, { status, search });

  function refetchWithProgress() {
    void refetchProgress();
    return handInsQuery.refetch();
  }

  function openHandIn(handIn: HandIn) {
    const { sheet } = handIn;
    if (sheet && (sheet.result || !canCorrect)) navigation.navigate('PaperResult', { sheetId: sheet.id });
    else if (sheet?.claim) navigation.navigate('SheetCorrection', { sheetId: sheet.id });
    else setChosenHandIn(handIn);
  }

  const header = progress && (
    <>
      <PaperProgressCard progress={progress} />
      <ResultHoldCard progress={progress} />
      <StatusTiles progress={progress} status={status} onChange={setStatus} />
      <SearchField placeholder={t('paper.handIns.search')} onSearch={setSearch} />
    </>
  );
  const emptyKey = status || search ? 'noMatch' : 'noCandidates';

  return (
    <ScreenLayout scroll={false} headerTitle={t('paper.handIns.title')}>
      <QueryList
        query={{ ...handInsQuery, refetch: refetchWithProgress }}
        header={header}
        keyExtractor={(handIn) => handIn.candidate.id}
        emptyState={
          <EmptyState
            icon="members"
            title={t(`paper.handIns.${emptyKey}`)}
            message={t(`paper.handIns.${emptyKey}Message`)}
          />
        }
        renderItem={(handIn) => (
          <HandInRow
            examId={examId}
            handIn={handIn}
            onPress={handIn.sheet || canCorrect ? () => openHandIn(handIn) : undefined}
          />
        )}
      />
      {chosenHandIn && (
        <HandInActionsSheet examId={examId} handIn={chosenHandIn} onClose={() => setChosenHandIn(null)} />
      )}
    </ScreenLayout>
  );
}

type TilesProps = { progress: PaperProgress; status: Status; onChange: (status: Status) => void };

function StatusTiles({ progress, status, onChange }: TilesProps) {
  const { t } = useTranslation();
  const tiles = [
    { value: 'missing', tone: 'danger', count: progress.missingCount },
    { value: 'awaiting', tone: 'primary', count: progress.uploadedCount + progress.inCorrectionCount },
    { value: 'corrected', tone: 'success', count: progress.correctedCount },
  ] as const;

  return (
    <Row>
      {tiles.map(({ value, tone, count }) => (
        <StatTile
          key={value}
          value={count}
          tone={tone}
          label={t(`paper.handIns.statuses.${value}`)}
          selected={value === status}
          onPress={() => onChange(value === status ? undefined : value)}
        />
      ))}
    </Row>
  );
}
