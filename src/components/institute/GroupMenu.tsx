import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteGroup, useSaveGroup } from '../../hooks/useGroups';
import type { Group } from '../../lib/groupsApi';
import { NameSheet } from '../auth/NameSheet';
import { TermRecordSheet } from '../gradebook/TermRecordSheet';
import { OverflowMenu, useConfirm, useSnackbar } from '../ui';

type Props = { group: Group; onImport: () => void; onDeleted: () => void };

export function GroupMenu({ group, onImport, onDeleted }: Props) {
  const { id, name } = group;
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { showError } = useSnackbar();
  const saveGroup = useSaveGroup();
  const deleteGroup = useDeleteGroup();
  const [openSheet, setOpenSheet] = useState<'rename' | 'termRecord' | null>(null);
  const closeSheet = () => setOpenSheet(null);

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
          { label: t('institute.groups.rename'), icon: 'edit', onPress: () => setOpenSheet('rename') },
          { label: t('institute.groups.import'), icon: 'importFile', onPress: onImport },
          {
            label: t('gradebook.termRecord.title'),
            icon: 'gradebook',
            onPress: () => setOpenSheet('termRecord'),
          },
          {
            label: t('institute.groups.delete'),
            icon: 'delete',
            destructive: true,
            onPress: confirmDeletion,
          },
        ]}
      />
      {openSheet === 'termRecord' && <TermRecordSheet group={group} onClose={closeSheet} />}
      {openSheet === 'rename' && (
        <NameSheet
          title={t('institute.groups.rename')}
          label={t('institute.groups.name')}
          initialName={name}
          onSave={(newName) => saveGroup.mutateAsync({ id, name: newName })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
