import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGroups } from '../../hooks/useGroups';
import type { Schemas } from '../../lib/apiTypes';
import { BottomSheet, Button, ListRow, QueryList, Row } from '../ui';
import { TermRecordSheet } from './TermRecordSheet';

type Group = Schemas['Group'];

type Props = { group: Group | undefined; onChange: (group: Group | undefined) => void };

export function GroupFilter({ group, onChange }: Props) {
  const { t } = useTranslation();
  const groupsQuery = useGroups();
  const [openSheet, setOpenSheet] = useState<'groups' | 'termRecord' | null>(null);
  if (!groupsQuery.data?.length) return null;

  function selectGroup(selected: Group | undefined) {
    onChange(selected);
    setOpenSheet(null);
  }

  return (
    <Row wrap>
      <Button
        compact
        variant={group ? 'tonal' : 'secondary'}
        icon="group"
        trailingIcon="down"
        label={group?.name ?? t('gradebook.allGroups')}
        onPress={() => setOpenSheet('groups')}
      />
      {group && (
        <Button
          compact
          variant="text"
          label={t('gradebook.termRecord.title')}
          onPress={() => setOpenSheet('termRecord')}
        />
      )}
      <BottomSheet
        visible={openSheet === 'groups'}
        scroll={false}
        title={t('gradebook.filterByGroup')}
        onClose={() => setOpenSheet(null)}
      >
        <QueryList
          query={groupsQuery}
          header={
            <ListRow
              icon="members"
              title={t('gradebook.allGroups')}
              selected={!group}
              onPress={() => selectGroup(undefined)}
            />
          }
          renderItem={(item) => (
            <ListRow
              icon="group"
              title={item.name}
              subtitle={t('common.candidates', { count: item.memberCount })}
              selected={item.id === group?.id}
              onPress={() => selectGroup(item)}
            />
          )}
          emptyState={null}
        />
      </BottomSheet>
      {group && openSheet === 'termRecord' && (
        <TermRecordSheet group={group} onClose={() => setOpenSheet(null)} />
      )}
    </Row>
  );
}
