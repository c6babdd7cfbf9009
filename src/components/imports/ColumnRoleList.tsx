import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ColumnRole, SpreadsheetLayout } from '../../lib/importsApi';
import { BottomSheet, ChoiceCards, ListRow, SectionHeading, StatusPill, Text } from '../ui';

const COLUMN_ROLES: ColumnRole[] = [
  'stem',
  'option',
  'optionList',
  'key',
  'blankAnswer',
  'explanation',
  'flashCard',
  'topic',
  'marks',
  'type',
  'image',
  'chipReuse',
  'textFormat',
  'ignore',
];
const REPEATABLE_ROLES: ColumnRole[] = ['option', 'blankAnswer', 'image', 'ignore'];

type Props = {
  columns: SpreadsheetLayout['columns'];
  roles: ColumnRole[];
  onChange: (roles: ColumnRole[]) => void;
};

/** A role that only one column can have is taken from the column that had it. */
function assignRole(roles: ColumnRole[], columnIndex: number, newRole: ColumnRole): ColumnRole[] {
  return roles.map((role, index) => {
    if (index === columnIndex) return newRole;
    return role === newRole && !REPEATABLE_ROLES.includes(role) ? 'ignore' : role;
  });
}

export function ColumnRoleList({ columns, roles, onChange }: Props) {
  const { t } = useTranslation();
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const getColumnName = (index: number) =>
    columns[index]?.header || t('imports.mapping.column', { number: index + 1 });

  function selectRole(columnIndex: number, role: ColumnRole) {
    onChange(assignRole(roles, columnIndex, role));
    setEditedIndex(null);
  }

  return (
    <>
      <SectionHeading title={t('imports.mapping.columnsHeading')} />
      {columns.map(({ header, samples }, index) => {
        const role = roles[index] ?? 'ignore';
        if (header === '' && samples.length === 0) return null;
        return (
          <ListRow
            key={index}
            title={getColumnName(index)}
            onPress={() => setEditedIndex(index)}
            trailing={
              <StatusPill
                label={t(`imports.mapping.roles.${role}`)}
                tone={role === 'ignore' ? 'neutral' : role === 'key' ? 'success' : 'primary'}
                icon="edit"
              />
            }
          >
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {samples.join(' · ') || t('imports.mapping.emptyColumn')}
            </Text>
          </ListRow>
        );
      })}
      {editedIndex !== null && (
        <BottomSheet visible title={getColumnName(editedIndex)} onClose={() => setEditedIndex(null)}>
          <ChoiceCards
            label={t('imports.mapping.columnsHeading')}
            options={COLUMN_ROLES.map((role) => ({ value: role, label: t(`imports.mapping.roles.${role}`) }))}
            value={roles[editedIndex]}
            onChange={(role) => selectRole(editedIndex, role)}
          />
        </BottomSheet>
      )}
    </>
  );
}
