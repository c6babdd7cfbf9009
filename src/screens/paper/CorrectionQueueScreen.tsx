import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TabSectionSwitch } from '../../components/navigation/TabSectionSwitch';
import { PaperProgressCard } from '../../components/paper/PaperProgressCard';
import { SheetRow } from '../../components/paper/SheetRow';
import {
  Button,
  EmptyState,
  FilterChips,
  ListSkeleton,
  QueryList,
  QueryView,
  ScreenLayout,
  SegmentedControl,
  Text,
  useSnackbar,
} from '../../components/ui';
import { usePaperProgressList } from '../../hooks/usePapers';
import { useClaimNextSheet, useSheets } from '../../hooks/useSheets';
import type { PaperProgress } from '../../lib/papersApi';
import type { TabScreenProps } from '../../navigation/types';

const STATUSES = ['awaiting', 'uploaded', 'inCorrection'] as const;

type Props = TabScreenProps<'CorrectionQueue'>;

function countAwaitingSheets(exam: PaperProgress): number {
  return exam.uploadedCount + exam.inCorrectionCount;
}

export function CorrectionQueueScreen({ navigation }: Props) {
  const { t } = useTranslation();
  const { showMessage, showError } = useSnackbar();
  const examsQuery = usePaperProgressList();
  const claimNextSheet = useClaimNextSheet();
  const [chosenExamId, setChosenExamId] = useState<string>();
  const exams = examsQuery.data ?? [];
  const exam = exams.find(({ examId }) => examId === chosenExamId) ?? exams[0];

  if (!exam) {
    return (
      <ScreenLayout isTab title={t('paper.queue.title')} onRefresh={examsQuery.refetch}>
        <TabSectionSwitch />
        <QueryView query={examsQuery} skeleton={<ListSkeleton />}>
          {() => (
            <EmptyState
              icon="correction"
              title={t('paper.queue.noExams')}
              message={t('paper.queue.noExamsMessage')}
              action={{ label: t('paper.queue.refresh'), icon: 'refresh', onPress: examsQuery.refetch }}
            />
          )}
        </QueryView>
      </ScreenLayout>
    );
  }

  function startCorrecting(examId: string) {
    claimNextSheet.mutate(examId, {
      onSuccess: (sheetId) =>
        sheetId
          ? navigation.navigate('SheetCorrection', { sheetId })
          : showMessage(t('paper.queue.noneLeft')),
      onError: showError,
    });
  }

  const examOptions = exams.map((option) => ({
    value: option.examId,
    label:
      countAwaitingSheets(option) > 0 ? `${option.title} (${countAwaitingSheets(option)})` : option.title,
  }));

  return (
    <ScreenLayout
      isTab
      scroll={false}
      footer={
        countAwaitingSheets(exam) > 0 && (
          <Button
            grow
            icon="pen"
            label={t('paper.queue.start')}
            loading={claimNextSheet.isPending}
            onPress={() => startCorrecting(exam.examId)}
          />
        )
      }
    >
      <ExamSheetList exam={exam} navigation={navigation} onRefresh={examsQuery.refetch}>
        <Text variant="title">{t('paper.queue.title')}</Text>
        <TabSectionSwitch />
        {exams.length > 1 && (
          <FilterChips
            label={t('paper.queue.exam')}
            options={examOptions}
            value={exam.examId}
            onChange={setChosenExamId}
          />
        )}
      </ExamSheetList>
    </ScreenLayout>
  );
}

type ListProps = Pick<Props, 'navigation'> & {
  exam: PaperProgress;
  onRefresh: () => unknown;
  children: ReactNode;
};

function ExamSheetList({ exam, navigation, onRefresh, children }: ListProps) {
  const { t } = useTranslation();
  const [status, setStatus] = useState<(typeof STATUSES)[number]>('awaiting');
  const sheetsQuery = useSheets({ examId: exam.examId, status });
  const openHandIns = () => navigation.navigate('PaperHandIns', { examId: exam.examId });

  function refetchWithProgress() {
    onRefresh();
    return sheetsQuery.refetch();
  }

  return (
    <QueryList
      query={{ ...sheetsQuery, refetch: refetchWithProgress }}
      header={
        <>
          {children}
          <PaperProgressCard progress={exam} onPress={openHandIns} />
          <SegmentedControl
            label={t('paper.queue.state')}
            options={STATUSES.map((value) => ({ value, label: t(`paper.queue.states.${value}`) }))}
            value={status}
            onChange={setStatus}
          />
        </>
      }
      emptyState={
        <EmptyState
          icon="success"
          tone="success"
          title={t('paper.queue.empty')}
          message={t('paper.queue.emptyMessage')}
          action={{ label: t('paper.queue.seeHandIns'), onPress: openHandIns }}
        />
      }
      renderItem={(sheet) => (
        <SheetRow
          candidate={sheet.candidate}
          sheet={sheet}
          onPress={() => navigation.navigate('SheetCorrection', { sheetId: sheet.id })}
        />
      )}
    />
  );
}
