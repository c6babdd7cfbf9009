import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TabSectionSwitch } from '../../components/navigation/TabSectionSwitch';
import { PaperProgressCard } from '../../components/paper/PaperProgressCard';
import { SheetRow } from '../../components/paper/SheetRow';
import { EmptyState, FilterChips, QueryList, ScreenLayout, SearchField, Text } from '../../components/ui';
import { usePaperProgressList } from '../../hooks/usePapers';
import { useSheets } from '../../hooks/useSheets';
import type { TabScreenProps } from '../../navigation/types';

export function CorrectedSheetsScreen({ navigation }: TabScreenProps<'CorrectedSheets'>) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [examId, setExamId] = useState<string>();
  const sheetsQuery = useSheets({ status: 'corrected', examId, search });
  const exams = (usePaperProgressList().data ?? []).filter((exam) => exam.correctedCount > 0);
  const chosenExam = exams.find((exam) => exam.examId === examId);
  const examOptions = [
    { value: undefined, label: t('paper.corrected.allExams') },
    ...exams.map((exam) => ({ value: exam.examId, label: exam.title })),
  ];

  const emptyState = search ? (
    <EmptyState
      icon="search"
      title={t('paper.handIns.noMatch')}
      message={t('paper.handIns.noMatchMessage')}
    />
  ) : (
    <EmptyState
      icon="correction"
      title={t('paper.corrected.empty')}
      message={t('paper.corrected.emptyMessage')}
      action={{
        label: t('paper.corrected.openQueue'),
        onPress: () => navigation.navigate('CorrectionQueue'),
      }}
    />
  );

  return (
    <ScreenLayout isTab scroll={false}>
      <QueryList
        query={sheetsQuery}
        header={
          <>
            <Text variant="title">{t('paper.corrected.title')}</Text>
            <TabSectionSwitch />
            <SearchField placeholder={t('paper.handIns.search')} onSearch={setSearch} />
            {exams.length > 0 && (
              <FilterChips
                label={t('paper.queue.exam')}
                options={examOptions}
                value={examId}
                onChange={setExamId}
              />
            )}
            {chosenExam && (
              <PaperProgressCard
                progress={chosenExam}
                onPress={() => navigation.navigate('PaperHandIns', { examId: chosenExam.examId })}
              />
            )}
          </>
        }
        emptyState={emptyState}
        renderItem={(sheet) => (
          <SheetRow
            showsExamTitle
            candidate={sheet.candidate}
            sheet={sheet}
            onPress={() => navigation.navigate('PaperResult', { sheetId: sheet.id })}
          />
        )}
      />
    </ScreenLayout>
  );
}
