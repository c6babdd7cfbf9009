import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExamRow } from '../../components/exams/ExamRow';
import { Button, EmptyState, FilterChips, QueryList, ScreenLayout, SearchField } from '../../components/ui';
import { useExams } from '../../hooks/useExams';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import type { ExamFilters } from '../../lib/examsApi';
import type { TabScreenProps } from '../../navigation/types';

const STATUSES = ['published', 'draft', 'closed'] as const;

export function ExamListScreen({ navigation }: TabScreenProps<'ExamList'>) {
  const { t } = useTranslation();
  const [filters, setFilters] = useState<ExamFilters>({});
  const examsQuery = useExams(filters);
  useRefetchOnFocus(['exams']);
  const hasNoExams =
    examsQuery.data?.length === 0 && !examsQuery.isPlaceholderData && !filters.search && !filters.status;

  const buildAction = {
    label: t('exams.list.build'),
    icon: 'add',
    onPress: () => navigation.navigate('ExamBuilder'),
  } as const;
  const importAction = {
    label: t('exams.list.importPaper'),
    icon: 'paper',
    onPress: () => navigation.navigate('PaperImport'),
  } as const;

  const filterBar = (
    <>
      <SearchField
        placeholder={t('exams.list.search')}
        onSearch={(search) => setFilters({ ...filters, search: search || undefined })}
      />
      <FilterChips
        label={t('exams.list.status')}
        value={filters.status}
        onChange={(status) => setFilters({ ...filters, status })}
        options={[
          { value: undefined, label: t('common.all') },
          ...STATUSES.map((status) => ({ value: status, label: t(`exams.list.statuses.${status}`) })),
        ]}
      />
    </>
  );

  const footer = (
    <>
      <Button grow variant="secondary" label={importAction.label} onPress={importAction.onPress} />
      <Button grow {...buildAction} />
    </>
  );

  return (
    <ScreenLayout isTab scroll={false} title={t('exams.list.title')} footer={!hasNoExams && footer}>
      <QueryList
        query={examsQuery}
        header={!hasNoExams && filterBar}
        emptyState={
          hasNoExams ? (
            <EmptyState
              icon="exam"
              title={t('exams.list.emptyTitle')}
              message={t('exams.list.emptyMessage')}
              action={buildAction}
              secondaryAction={importAction}
            />
          ) : (
            <EmptyState
              icon="search"
              title={t('exams.list.noMatches')}
              message={t('bank.noMatchesMessage')}
            />
          )
        }
        renderItem={(exam) => (
          <ExamRow exam={exam} onPress={() => navigation.navigate('ExamDetail', { examId: exam.id })} />
        )}
      />
    </ScreenLayout>
  );
}
