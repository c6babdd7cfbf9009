import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useMemberCounts, useMembers } from '../../hooks/useMembers';
import { formatNumber } from '../../utils/numbers';
import { ListSkeleton, QueryView, Row, SectionHeading, StatTile } from '../ui';
import { InviteCard } from './InviteCard';
import { MemberRow } from './MemberRow';

const PREVIEW_MEMBER_COUNT = 4;
const COUNTED_ROLES = [
  { role: 'candidate', tone: 'primary' },
  { role: 'author', tone: 'success' },
  { role: 'examiner', tone: 'warning' },
] as const;

/** The members section of the administrator's home. */
export function MemberOverview() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const counts = useMemberCounts().data;
  const membersQuery = useMembers();

  return (
    <>
      <SectionHeading
        title={t('institute.members.title')}
        action={{ label: t('institute.home.allMembers'), onPress: () => navigation.navigate('Members') }}
      />
      <Row>
        {COUNTED_ROLES.map(({ role, tone }) => (
          <StatTile
            key={role}
            tone={tone}
            value={counts ? formatNumber(counts[role]) : '–'}
            label={t(`institute.rolePlurals.${role}`)}
            onPress={() => navigation.navigate('Members', { role })}
          />
        ))}
      </Row>
      <InviteCard />
      <QueryView query={membersQuery} skeleton={<ListSkeleton rowCount={2} />}>
        {(members) =>
          members
            .slice(0, PREVIEW_MEMBER_COUNT)
            .map((member) => (
              <MemberRow
                key={member.id}
                member={member}
                onPress={() => navigation.navigate('MemberDetail', { memberId: member.id })}
              />
            ))
        }
      </QueryView>
    </>
  );
}
