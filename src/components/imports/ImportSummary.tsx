import { useTranslation } from 'react-i18next';

import { isOptionRole, type ImportItemFilter, type QuestionImport } from '../../lib/importsApi';
import { formatNumber } from '../../utils/numbers';
import { Button, ListRow, Notice, Row, StatTile, Text } from '../ui';

type Props = {
  sourceName: string;
  questionImport: QuestionImport;
  filter: ImportItemFilter;
  onFilterChange: (filter: ImportItemFilter) => void;
  onEditMapping: () => void;
};

export function countNewQuestions({ questionCount, duplicateCount }: QuestionImport): number {
  return questionCount - duplicateCount;
}

export function ImportSummary({ sourceName, questionImport, filter, onFilterChange, onEditMapping }: Props) {
  const { t } = useTranslation();
  const { format, layout, warningCount } = questionImport;
  const tiles = [
    { status: 'ready', count: countNewQuestions(questionImport), tone: 'success' },
    { status: 'duplicate', count: questionImport.duplicateCount, tone: 'neutral' },
    { status: 'skipped', count: questionImport.skippedCount, tone: 'danger' },
  ] as const;
  const keyConvention = layout?.mapping.columnRoles.some(isOptionRole) ? layout.mapping.keyConvention : null;

  return (
    <>
      <ListRow
        icon={layout ? 'spreadsheet' : 'file'}
        title={sourceName}
        subtitle={t(
          keyConvention ? `imports.mapping.conventions.${keyConvention}` : `imports.formats.${format}`,
        )}
        actions={
          layout && (
            <Button compact variant="text" label={t('imports.mapping.title')} onPress={onEditMapping} />
          )
        }
      />
      {layout && layout.sheetNames.length > 1 && (
        <Notice
          message={t('imports.review.otherSheets', { name: layout.sheetNames[layout.mapping.sheetIndex] })}
        />
      )}
      <Row>
        {tiles.map(({ status, count, tone }) => (
          <StatTile
            key={status}
            value={formatNumber(count)}
            label={t(`imports.review.${status}`)}
            tone={count > 0 ? tone : 'neutral'}
            selected={filter === status}
            onPress={() => onFilterChange(status)}
          />
        ))}
      </Row>
      {warningCount > 0 && (
        <Notice
          tone="warning"
          message={t('imports.review.warnings', { count: warningCount })}
          action={{
            label: t(filter === 'warning' ? 'imports.review.showAll' : 'imports.review.showWarnings'),
            onPress: () => onFilterChange(filter === 'warning' ? 'ready' : 'warning'),
          }}
        />
      )}
      {(filter === 'duplicate' || filter === 'skipped') && questionImport[`${filter}Count`] > 0 && (
        <Text variant="caption" color="textSecondary">
          {t(`imports.review.${filter}Note`)}
        </Text>
      )}
    </>
  );
}
