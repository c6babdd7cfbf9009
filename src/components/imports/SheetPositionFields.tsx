import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ColumnMapping, SpreadsheetLayout } from '../../lib/importsApi';
import { Button, Card, FilterChips, Row, Stepper, Text } from '../ui';

type Props = { layout: SpreadsheetLayout; onReadAgain: (choices: Partial<ColumnMapping>) => void };

/** Chooses where the table starts. Either change gives other columns, so the server reads the file again. */
export function SheetPositionFields({ layout: { sheetNames, mapping }, onReadAgain }: Props) {
  const { t } = useTranslation();
  const [headerRowNumber, setHeaderRowNumber] = useState(mapping.headerRowNumber);

  return (
    <Card>
      {sheetNames.length > 1 && (
        <>
          <Text variant="label">{t('imports.mapping.sheet')}</Text>
          <FilterChips
            label={t('imports.mapping.sheet')}
            options={sheetNames.map((label, value) => ({ label, value }))}
            value={mapping.sheetIndex}
            onChange={(sheetIndex) => onReadAgain({ sheetIndex })}
          />
        </>
      )}
      <Row wrap justify="space-between">
        <Text variant="label">{t('imports.mapping.headerRow')}</Text>
        <Stepper
          label={t('imports.mapping.headerRow')}
          value={headerRowNumber}
          onChange={setHeaderRowNumber}
          formatValue={(value) => (value === 0 ? t('imports.mapping.noHeader') : String(value))}
        />
      </Row>
      {headerRowNumber !== mapping.headerRowNumber && (
        <Button
          compact
          variant="tonal"
          label={t('imports.mapping.readAgain')}
          onPress={() => onReadAgain({ sheetIndex: mapping.sheetIndex, headerRowNumber })}
        />
      )}
    </Card>
  );
}
