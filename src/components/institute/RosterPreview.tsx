import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRosterRows, type useCommitRosterImport } from '../../hooks/useRosterImport';
import type { RosterImport, RosterRow } from '../../lib/rosterApi';
import { formatNumber } from '../../utils/numbers';
import { Button, EmptyState, ErrorNotice, Notice, QueryList, Row, ScreenLayout, StatTile, Text } from '../ui';
import { RosterRowCard } from './RosterRowCard';

const STATUS_TILES = [
  { status: 'new', tone: 'success' },
  { status: 'existing', tone: 'neutral' },
  { status: 'error', tone: 'danger' },
] as const;

type Props = {
  rosterImport: RosterImport;
  commitImport: ReturnType<typeof useCommitRosterImport>;
  onBack: () => void;
};

function getInitialStatus({ errorCount, newCount }: RosterImport): RosterRow['status'] {
  if (errorCount > 0) return 'error';
  return newCount > 0 ? 'new' : 'existing';
}

export function RosterPreview({ rosterImport, commitImport, onBack }: Props) {
  const { id, newCount, existingCount, newGroupCount, newGroupNames, ignoredColumns } = rosterImport;
  const { t } = useTranslation();
  const [selectedStatus, setSelectedStatus] = useState(getInitialStatus(rosterImport));
  const rowsQuery = useRosterRows(id, selectedStatus);

  return (
    <ScreenLayout
      scroll={false}
      onBack={onBack}
      headerTitle={t('institute.roster.previewTitle')}
      belowHeader={commitImport.error && <ErrorNotice error={commitImport.error} />}
      footer={
        <Button
          grow
          icon="send"
          label={
            newCount > 0
              ? t('institute.roster.invite', { count: newCount })
              : t('institute.roster.updateGroups')
          }
          disabled={newCount + existingCount === 0}
          loading={commitImport.isPending}
          onPress={() => commitImport.mutate(id)}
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
            {newGroupCount > 0 && (
              <Notice
                icon="group"
                title={t('institute.roster.newGroups', { count: newGroupCount })}
                message={newGroupNames.join(', ')}
              />
            )}
            {ignoredColumns.length > 0 && (
              <Notice
                tone="warning"
                title={t('institute.roster.ignoredColumns')}
                message={ignoredColumns.join(', ')}
              />
            )}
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
