import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportFilterFields } from '../../components/imports/ExportFilterFields';
import { hasActiveFilter } from '../../components/bank/QuestionFilterBar';
import {
  Button,
  ChoiceCards,
  EmptyState,
  ErrorNotice,
  Notice,
  QueryPlaceholder,
  ScreenLayout,
  SectionHeading,
} from '../../components/ui';
import { useExportSharing, useExportSummary } from '../../hooks/useQuestionImport';
import type { ExportFilter, ExportQuery } from '../../lib/importsApi';
import type { StackScreenProps } from '../../navigation/types';
import { formatNumber } from '../../utils/numbers';

export function QuestionExportScreen({ navigation, route }: StackScreenProps<'QuestionExport'>) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<ExportFilter>(route.params ?? {});
  const [format, setFormat] = useState<ExportQuery['format']>('moodleXml');
  const summaryQuery = useExportSummary(filter);
  const sharing = useExportSharing();
  const headerTitle = t('imports.export.title');

  if (!summaryQuery.data) {
    return (
      <ScreenLayout headerTitle={headerTitle}>
        <QueryPlaceholder query={summaryQuery} />
      </ScreenLayout>
    );
  }

  const { questionCount, maxQuestionCount } = summaryQuery.data;
  if (questionCount === 0 && !hasActiveFilter(filter) && !summaryQuery.isPlaceholderData) {
    return (
      <ScreenLayout headerTitle={headerTitle}>
        <EmptyState
          icon="exportFile"
          title={t('imports.export.emptyTitle')}
          message={t('imports.export.emptyMessage')}
          action={{
            label: t('imports.title'),
            icon: 'importFile',
            onPress: () => navigation.replace('QuestionImport'),
          }}
        />
      </ScreenLayout>
    );
  }

  return (
    <ScreenLayout
      headerTitle={headerTitle}
      belowHeader={sharing.error && <ErrorNotice error={sharing.error} />}
      footer={
        <Button
          grow
          icon="share"
          label={t('imports.export.submit', { count: questionCount })}
          disabled={questionCount === 0 || questionCount > maxQuestionCount || summaryQuery.isPlaceholderData}
          loading={sharing.isPending}
          onPress={() => sharing.mutate({ ...filter, format })}
        />
      }
    >
      <SectionHeading title={t('imports.export.scope')} />
      <ExportFilterFields filter={filter} onChange={setFilter} />
      {questionCount === 0 && <Notice tone="neutral" message={t('imports.export.noMatch')} />}
      {questionCount > maxQuestionCount && (
        <Notice
          tone="danger"
          message={t('imports.export.tooMany', { limit: formatNumber(maxQuestionCount) })}
        />
      )}
      <SectionHeading title={t('imports.export.format')} />
      <ChoiceCards
        label={t('imports.export.format')}
        value={format}
        onChange={setFormat}
        options={[
          {
            value: 'moodleXml',
            icon: 'code',
            label: t('imports.formats.moodleXml'),
            description: t('imports.export.moodleXmlHint'),
          },
          {
            value: 'csv',
            icon: 'spreadsheet',
            label: t('imports.export.csv'),
            description: t('imports.export.csvHint'),
          },
        ]}
      />
      <Notice tone="warning" icon="lock" message={t('imports.export.keyWarning')} />
    </ScreenLayout>
  );
}
