import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getImportErrorMessage } from '../../components/imports/importErrorMessage';
import { ImportSourcePicker } from '../../components/imports/ImportSourcePicker';
import { RoleChips } from '../../components/institute/RoleChips';
import { Notice, ScreenLayout, Stack, Text } from '../../components/ui';
import { useCreateRosterImport } from '../../hooks/useRosterImport';
import type { Role } from '../../lib/apiTypes';
import type { RosterInput } from '../../lib/rosterApi';
import type { StackScreenProps } from '../../navigation/types';

export function RosterImportScreen({ navigation, route }: StackScreenProps<'RosterImport'>) {
  const group = route.params?.group;
  const { t } = useTranslation();
  const [defaultRole, setDefaultRole] = useState<Role>('candidate');
  const createImport = useCreateRosterImport();

  function previewSource(source: RosterInput['source']) {
    createImport.mutate(
      { source, defaultRole, groupId: group?.id },
      { onSuccess: (rosterImport) => navigation.navigate('RosterPreview', { rosterImport }) },
    );
  }

  return (
    <ScreenLayout
      headerTitle={t('institute.roster.title')}
      belowHeader={createImport.error && <Notice tone="danger" message={getImportErrorMessage(createImport.error)} />}
    >
      <Text color="textSecondary">{t('institute.roster.message')}</Text>
      {group ? (
        <Notice icon="group" message={t('institute.roster.joinsGroup', { name: group.name })} />
      ) : (
        <Stack gap="xs">
          <Text variant="captionStrong" color="textSecondary">
            {t('institute.roster.defaultRole')}
          </Text>
          <RoleChips label={t('institute.roster.defaultRole')} value={defaultRole} onChange={setDefaultRole} />
        </Stack>
      )}
      <ImportSourcePicker
        pasteLabel={t('institute.roster.pasteLabel')}
        pastePlaceholder={t('institute.roster.pastePlaceholder')}
        isLoading={createImport.isPending}
        onSubmit={previewSource}
      />
    </ScreenLayout>
  );
}
