import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDisplayPrefs } from '../../hooks/useDisplayPrefs';
import { EXAM_FONT_SIZES } from '../../theme';
import { BottomSheet, FieldFrame, ListRow, SegmentedControl, Text } from '../ui';
import type { LessonRow } from './lessonRows';

type Props = { rows: LessonRow[]; onSelectRow: (rowIndex: number) => void; onClose: () => void };

export function LessonContentsSheet({ rows, onSelectRow, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { fontSize, update } = useDisplayPrefs();

  return (
    <BottomSheet visible title={t('lessons.reader.contents')} onClose={onClose}>
      <FieldFrame label={t('lessons.reader.textSize')}>
        <SegmentedControl
          label={t('lessons.reader.textSize')}
          options={EXAM_FONT_SIZES.map((size) => ({ value: size, label: size }))}
          value={fontSize}
          onChange={(size) => update({ fontSize: size })}
        />
      </FieldFrame>
      {rows.map(
        (row, rowIndex) =>
          row.type === 'sectionTitle' && (
            <ListRow
              key={rowIndex}
              plain
              leading={
                <Text variant="label" color="primary" tabular>
                  {row.sectionIndex + 1}
                </Text>
              }
              title={row.title || t('lessons.sectionNumber', { number: row.sectionIndex + 1 })}
              onPress={() => onSelectRow(rowIndex)}
            />
          ),
      )}
    </BottomSheet>
  );
}
