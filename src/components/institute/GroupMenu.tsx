import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteGroup, useSaveGroup } from '../../hooks/useGroups';
import type { Group } from '../../lib/groupsApi';
import { NameSheet } from '../auth/NameSheet';
import { OverflowMenu, useConfirm, useSnackbar } from '../ui';

type Props = { group: Group; onImport: () => void; onDeleted: () => void };

export function GroupMenu({ group: { id, name }, onImport, onDeleted }: Props) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { showError } = useSnackbar();
  const saveGroup = useSaveGroup();
  const deleteGroup = useDeleteGroup();
  const [isRenaming, setIsRenaming] = useState(false);

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('institute.groups.deleteTitle', { name }),
      message: t('institute.groups.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) deleteGroup.mutate(id, { onSuccess: onDeleted, onError: showError });
  }

  return (
    <>
      <OverflowMenu
        items={[
          { label: t('institute.groups.rename'), icon: 'edit', onPress: () => setIsRenaming(true) },
          { label: t('institute.groups.import'), icon: 'importFile', onPress: onImport },
          {
            label: t('institute.groups.delete'),
            icon: 'delete',
            destructive: true,
            onPress: confirmDeletion,
          },
        ]}
      />
      {isRenaming && (
        <NameSheet
          title={t('institute.groups.rename')}
          label={t('institute.groups.name')}
          initialName={name}
          onSave={(newName) => saveGroup.mutateAsync({ id, name: newName })}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
