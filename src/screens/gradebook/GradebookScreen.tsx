import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GradebookEntries } from '../../components/gradebook/GradebookEntries';
import { GradebookOverview } from '../../components/gradebook/GradebookOverview';
import { GroupFilter } from '../../components/gradebook/GroupFilter';
import { Button, QueryView, ScreenLayout, SegmentedControl, useSnackbar } from '../../components/ui';
import { useGradebookExport, useGradebookSummary } from '../../hooks/useGradebook';
import type { Schemas } from '../../lib/apiTypes';
import type { StackScreenProps } from '../../navigation/types';

const SECTIONS = ['overview', 'candidates'] as const;

export function GradebookScreen({ navigation, route }: StackScreenProps<'Gradebook'>) {
  const { t } = useTranslation();
  const { showError } = useSnackbar();
  const { examId } = route.params;
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('overview');
  const [group, setGroup] = useState<Schemas['Group']>();
  const summaryQuery = useGradebookSummary(examId, group?.id);
  const csvExport = useGradebookExport(group?.id);
  const summary = summaryQuery.data;

  const sectionOptions = SECTIONS.map((value) => ({ value, label: t(`gradebook.sections.${value}`) }));
  const groupFilter = <GroupFilter group={group} onChange={setGroup} />;
  const footer = summary && (
    <>
      <Button
        grow
        variant="secondary"
        icon="share"
        label={t('gradebook.exportCsv')}
        loading={csvExport.isPending}
        onPress={() => csvExport.mutate(summary, { onError: showError })}
      />
      {summary.kind === 'online' && (
        <Button
          grow
          label={t('gradebook.openAnalysis')}
          onPress={() => navigation.navigate('QuestionAnalysis', { examId })}
        />
      )}
    </>
  );

  return (
    <ScreenLayout
      headerTitle={summary?.examTitle ?? t('gradebook.title')}
      belowHeader={
        <SegmentedControl
          label={t('gradebook.title')}
          options={sectionOptions}
          value={section}
          onChange={setSection}
        />
      }
      scroll={section === 'overview'}
      onRefresh={summaryQuery.refetch}
      footer={footer}
    >
      {section === 'overview' ? (
        <>
          {groupFilter}
          <QueryView query={summaryQuery}>
            {(loaded) => (
              <GradebookOverview summary={loaded} onShowCandidates={() => setSection('candidates')} />
            )}
          </QueryView>
        </>
      ) : (
        <GradebookEntries examId={examId} groupId={group?.id} summary={summary} header={groupFilter} />
      )}
    </ScreenLayout>
  );
}
