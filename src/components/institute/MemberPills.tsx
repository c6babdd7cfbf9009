import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Member, Role } from '../../lib/apiTypes';
import { spacing, type Tone } from '../../theme';
import { Row, StatusPill } from '../ui';

const ROLE_TONES: Record<Role, Tone> = {
  admin: 'primary',
  author: 'success',
  examiner: 'warning',
  candidate: 'neutral',
};

type Props = { member: Pick<Member, 'role' | 'rollNumber'> & Partial<Pick<Member, 'status'>> };

export function MemberPills({ member: { role, status, rollNumber } }: Props) {
  const { t } = useTranslation();

  return (
    <Row wrap gap="xs" style={styles.pills}>
      <StatusPill label={t(`common.roles.${role}`)} tone={ROLE_TONES[role]} />
      {rollNumber ? (
        <StatusPill label={t('institute.member.rollNumberPill', { rollNumber })} tone="neutral" />
      ) : null}
      {status === 'invited' && (
        <StatusPill label={t('institute.statuses.invited')} tone="primary" icon="mail" />
      )}
      {status === 'removed' && (
        <StatusPill label={t('institute.statuses.removed')} tone="danger" icon="removeMember" />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  pills: { marginTop: spacing.xs },
});
