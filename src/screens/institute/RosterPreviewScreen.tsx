import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RosterRowCard } from '../../components/institute/RosterRowCard';
import { Button, EmptyState, ErrorNotice, Notice, QueryList, Row, ScreenLayout, StatTile, Text, useSnackbar } from '../../components/ui';
import { useCommitRosterImport, useRosterRows } from '../../hooks/useRosterImport';
import type { RosterImport, RosterRow } from '../../lib/rosterApi';
import type { StackScreenProps } from '../../navigation/types';
import { formatNumber } from '../../utils/numbers';

const STATUS_TILES = [
  { status: 'new', tone: 'success' },
  { status: 'existing', tone: 'neutral' },
  { status: 'error', tone: 'danger' },
] as const;

/** The preview and the screen that chose its source. */
const IMPORT_SCREEN_COUNT = 2;

function getInitialStatus({ errorCount, newCount }: RosterImport): RosterRow['status'] {
  if (errorCount > 0) return 'error';
  return newCount > 0 ? 'new' : 'existing';
}

export function RosterPreviewScreen({ navigation, route }: StackScreenProps<'RosterPreview'>) {
  const { rosterImport } = route.params;
  const { id, newCount, existingCount, newGroupCount, newGroupNames, ignoredColumns } = rosterImport;
  const { t } = useTranslation();
  const { showMessage } = useSnackbar();
  const [selectedStatus, setSelectedStatus] = useState(getInitialStatus(rosterImport));
  const rowsQuery = useRosterRows(id, selectedStatus);
  const commitImport = useCommitRosterImport();

  function commit() {
    commitImport.mutate(id, {
      onSuccess({ invitedCount }) {
        showMessage(invitedCount > 0 ? t('institute.roster.invited', { count: invitedCount }) : t('institute.roster.imported'));
        navigation.pop(IMPORT_SCREEN_COUNT);
      },
    });
  }

  return (
    <ScreenLayout
      scroll={false}
      headerTitle={t('institute.roster.previewTitle')}
      belowHeader={commitImport.error && <ErrorNotice error={commitImport.error} />}
      footer={
        <Button
          grow
          icon="send"
          label={newCount > 0 ? t('institute.roster.invite', { count: newCount }) : t('institute.roster.updateGroups')}
          disabled={newCount + existingCount === 0}
          loading={commitImport.isPending}
          onPress={commit}
        />
      }
    >
      <QueryList
        query={rowsQuery}
        header={
          <>
            <Row>
              {STATUS_TILES.map(({ status, tone }) => (
                <StatTile
                  key={status}
                  tone={tone}
                  value={formatNumber(rosterImport[`${status}Count`])}
                  label={t(`institute.roster.statuses.${status}`)}
                  selected={status === selectedStatus}
                  onPress={() => setSelectedStatus(status)}
                />
              ))}
            </Row>
            {newGroupCount > 0 && <Notice icon="group" title={t('institute.roster.newGroups', { count: newGroupCount })} message={newGroupNames.join(', ')} />}
            {ignoredColumns.length > 0 && <Notice tone="warning" title={t('institute.roster.ignoredColumns')} message={ignoredColumns.join(', ')} />}
            <Text variant="caption" color="textSecondary">
              {t(`institute.roster.statusHints.${selectedStatus}`)}
            </Text>
          </>
        }
        renderItem={(row) => <RosterRowCard row={row} />}
        emptyState={<EmptyState icon="members" title={t('institute.roster.noRows')} />}
      />
    </ScreenLayout>
  );
}
