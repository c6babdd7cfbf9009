import { useTranslation } from 'react-i18next';

import type { RosterRow } from '../../lib/rosterApi';
import { Avatar, Fact, ListRow, Text } from '../ui';
import { MemberPills } from './MemberPills';

type Props = { row: RosterRow };

export function RosterRowCard({ row }: Props) {
  const { t } = useTranslation();
  const { line, status, email, displayName, errorCode, groupNames } = row;

  if (errorCode) {
    return (
      <ListRow
        icon="warning"
        tone="danger"
        title={t('institute.roster.line', { line })}
        subtitle={email || displayName || undefined}
      >
        <Text variant="caption" color="danger">
          {t(`institute.roster.rowErrors.${errorCode}`)}
        </Text>
      </ListRow>
    );
  }

  return (
    <ListRow
      leading={<Avatar name={displayName ?? email} />}
      title={displayName ?? email}
      subtitle={displayName ? email : undefined}
    >
      {/* An existing member keeps their role and roll number, so the row's values would mislead. */}
      {status === 'new' && <MemberPills member={{ role: row.role, rollNumber: row.rollNumber }} />}
      {groupNames.length > 0 && <Fact icon="group" label={groupNames.join(', ')} />}
    </ListRow>
  );
}
