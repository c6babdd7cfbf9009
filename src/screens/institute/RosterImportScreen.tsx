import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ImportSourcePicker } from '../../components/imports/ImportSourcePicker';
import { RoleChips } from '../../components/institute/RoleChips';
import { RosterPreview } from '../../components/institute/RosterPreview';
import { EmptyState, FieldFrame, Notice, ScreenLayout } from '../../components/ui';
import { useCommitRosterImport, useCreateRosterImport } from '../../hooks/useRosterImport';
import type { Role } from '../../lib/apiTypes';
import type { ImportSource } from '../../lib/importsApi';
import type { StackScreenProps } from '../../navigation/types';

export function RosterImportScreen({ navigation, route }: StackScreenProps<'RosterImport'>) {
  const group = route.params?.group;
  const { t } = useTranslation();
  const [defaultRole, setDefaultRole] = useState<Role>('candidate');
  const [source, setSource] = useState<ImportSource>();
  const [uploadProgress, setUploadProgress] = useState(0);
  const createImport = useCreateRosterImport(setUploadProgress);
  const commitImport = useCommitRosterImport();

  function previewSource(newSource: ImportSource) {
    setSource(newSource);
    setUploadProgress(0);
    createImport.mutate({ source: newSource, defaultRole, groupId: group?.id });
  }

  function returnToSource() {
    createImport.reset();
    commitImport.reset();
  }

  // The back swipe and Android's back button return from the preview to the source.
  usePreventRemove(createImport.isSuccess && !commitImport.isSuccess, returnToSource);

  if (commitImport.isSuccess) {
    const { invitedCount, errorCount } = commitImport.data;
    return (
      <ScreenLayout headerTitle={t('institute.roster.title')}>
        <EmptyState
          icon="success"
          tone="success"
          title={
            invitedCount > 0
              ? t('institute.roster.invited', { count: invitedCount })
              : t('institute.roster.imported')
          }
          message={
            errorCount > 0
              ? t('institute.roster.leftOut', { count: errorCount })
              : t('institute.roster.nextStep')
          }
          action={{ label: t('common.done'), onPress: () => navigation.goBack() }}
          secondaryAction={
            errorCount > 0 ? { label: t('institute.roster.importAgain'), onPress: returnToSource } : undefined
          }
        />
      </ScreenLayout>
    );
  }

  if (createImport.isSuccess) {
    return (
      <RosterPreview rosterImport={createImport.data} commitImport={commitImport} onBack={returnToSource} />
    );
  }

  return (
    <ImportSourcePicker
      headerTitle={t('institute.roster.title')}
      fileHint={t('institute.roster.fileHint')}
      pasteLabel={t('institute.roster.pasteLabel')}
      pastePlaceholder={t('institute.roster.pastePlaceholder')}
      initialSource={source}
      isLoading={createImport.isPending}
      uploadProgress={uploadProgress}
      error={createImport.error}
      onSubmit={previewSource}
    >
      {group ? (
        <Notice icon="group" message={t('institute.roster.joinsGroup', { name: group.name })} />
      ) : (
        <FieldFrame label={t('institute.roster.defaultRole')}>
          <RoleChips
            label={t('institute.roster.defaultRole')}
            value={defaultRole}
            onChange={setDefaultRole}
          />
        </FieldFrame>
      )}
      <Notice tone="neutral" message={t('institute.roster.previewFirst')} />
    </ImportSourcePicker>
  );
}
