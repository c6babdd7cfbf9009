import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NameSheet } from '../../components/auth/NameSheet';
import { Button, EmptyState, ListRow, QueryList, ScreenLayout } from '../../components/ui';
import { useDevice } from '../../hooks/useAppServices';
import { useGroups, useSaveGroup } from '../../hooks/useGroups';
import type { StackScreenProps } from '../../navigation/types';

export function GroupsScreen({ navigation }: StackScreenProps<'Groups'>) {
  const { t } = useTranslation();
  const { createUuid } = useDevice();
  const groupsQuery = useGroups();
  const saveGroup = useSaveGroup();
  // Generated when the sheet opens, so that saving again after a lost response creates no second group.
  const [newGroupId, setNewGroupId] = useState<string | null>(null);

  async function createGroup(id: string, name: string) {
    await saveGroup.mutateAsync({ id, name });
    navigation.navigate('GroupDetail', { groupId: id });
  }

  return (
    <ScreenLayout
      scroll={false}
      headerTitle={t('institute.groups.title')}
      footer={
        <Button
          grow
          icon="add"
          label={t('institute.groups.create')}
          onPress={() => setNewGroupId(createUuid())}
        />
      }
    >
      <QueryList
        query={groupsQuery}
        renderItem={(group) => (
          <ListRow
            icon="group"
            title={group.name}
            subtitle={t('common.candidates', { count: group.memberCount })}
            onPress={() => navigation.navigate('GroupDetail', { groupId: group.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon="group"
            title={t('institute.groups.empty')}
            message={t('institute.groups.emptyHint')}
          />
        }
      />
      {newGroupId && (
        <NameSheet
          title={t('institute.groups.create')}
          label={t('institute.groups.name')}
          hint={t('institute.groups.nameHint')}
          initialName=""
          onSave={(name) => createGroup(newGroupId, name)}
          onClose={() => setNewGroupId(null)}
        />
      )}
    </ScreenLayout>
  );
}
