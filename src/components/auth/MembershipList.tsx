import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { useDeclineInvite, useSelectMembership } from '../../hooks/useAccount';
import { useMe } from '../../hooks/useSession';
import type { Schemas } from '../../lib/apiTypes';
import { Button, Card, ErrorNotice, ListRow, Row, SectionHeading, useConfirm } from '../ui';

type Props = { membership: Schemas['Membership'] };

/** The user's open invites and their institutes other than the current one. */
export function MembershipList() {
  const { t } = useTranslation();
  const { memberships, member } = useMe();
  const invites = memberships.filter(({ isInvite }) => isInvite);
  const others = memberships.filter(({ isInvite, memberId }) => !isInvite && memberId !== member?.id);

  return (
    <>
      {invites.length > 0 && <SectionHeading title={t('auth.memberships.invites')} />}
      {invites.map((membership) => (
        <PendingInviteCard key={membership.memberId} membership={membership} />
      ))}
      {others.length > 0 && <SectionHeading title={t('auth.memberships.others')} />}
      {others.map((membership) => (
        <InstituteRow key={membership.memberId} membership={membership} />
      ))}
    </>
  );
}

function PendingInviteCard({ membership: { memberId, instituteName, role } }: Props) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const accept = useSelectMembership();
  const decline = useDeclineInvite();

  async function confirmDecline() {
    const isConfirmed = await confirm({
      title: t('auth.memberships.declineTitle', { name: instituteName }),
      message: t('auth.memberships.declineMessage'),
      confirmLabel: t('auth.memberships.decline'),
      destructive: true,
    });
    if (isConfirmed) decline.mutate(memberId);
  }

  return (
    <Card>
      <ListRow
        plain
        icon="invite"
        tone="success"
        title={instituteName}
        subtitle={t('auth.memberships.invitedAs', { role: t(`common.roles.${role}`) })}
      />
      <ErrorNotice error={accept.error ?? decline.error} />
      <Row>
        <Button
          grow
          compact
          variant="secondary"
          label={t('auth.memberships.decline')}
          loading={decline.isPending}
          onPress={confirmDecline}
        />
        <Button
          grow
          compact
          label={t('auth.memberships.accept')}
          loading={accept.isPending}
          onPress={() => accept.mutate(memberId)}
        />
      </Row>
    </Card>
  );
}

function InstituteRow({ membership: { memberId, instituteName, role } }: Props) {
  const { t } = useTranslation();
  const select = useSelectMembership();

  return (
    <>
      <ListRow
        icon="institute"
        title={instituteName}
        subtitle={t(`common.roles.${role}`)}
        trailing={select.isPending && <ActivityIndicator aria-label={t('common.loading')} />}
        onPress={() => !select.isPending && select.mutate(memberId)}
      />
      <ErrorNotice error={select.error} />
    </>
  );
}
