import { useTranslation } from 'react-i18next';

import { MemberCard } from '../../components/institute/MemberCard';
import {
  Button,
  DetailSkeleton,
  ErrorNotice,
  ListRow,
  Notice,
  QueryView,
  ScreenLayout,
  useConfirm,
} from '../../components/ui';
import { useMemberDetail, useRemoveMember, useRestoreMember } from '../../hooks/useMembers';
import type { Member } from '../../lib/apiTypes';
import type { StackScreenProps } from '../../navigation/types';

export function MemberDetailScreen({ navigation, route }: StackScreenProps<'MemberDetail'>) {
  const { memberId } = route.params;
  const { t } = useTranslation();
  const memberQuery = useMemberDetail(memberId);

  return (
    <ScreenLayout headerTitle={t('institute.member.title')} onRefresh={memberQuery.refetch}>
      <QueryView query={memberQuery} skeleton={<DetailSkeleton />}>
        {(member) => (
          <>
            <MemberCard member={member} />
            {member.status === 'invited' && (
              <Notice icon="mail" message={t('institute.member.invitedNotice')} />
            )}
            {member.status !== 'removed' && (
              <ListRow
                icon="edit"
                title={t('institute.member.edit')}
                subtitle={t(
                  member.status === 'invited'
                    ? 'institute.member.editInviteHint'
                    : 'institute.member.editHint',
                )}
                onPress={() => navigation.navigate('MemberEdit', { member })}
              />
            )}
            {member.role === 'candidate' && (
              <ListRow
                icon="results"
                tone="success"
                title={t('institute.member.results')}
                subtitle={t('institute.member.resultsHint')}
                onPress={() => navigation.navigate('MemberResults', { memberId })}
              />
            )}
            {member.status === 'removed' ? (
              <RestoreControls member={member} />
            ) : (
              <RemoveControls member={member} />
            )}
          </>
        )}
      </QueryView>
    </ScreenLayout>
  );
}

function RemoveControls({ member }: { member: Member }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const removeMember = useRemoveMember();

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      title: t('institute.member.removeTitle', { name: member.displayName }),
      message: t('institute.member.removeMessage'),
      confirmLabel: t('common.remove'),
      destructive: true,
    });
    if (isConfirmed) removeMember.mutate(member.id);
  }

  return (
    <>
      <ErrorNotice error={removeMember.error} />
      <Button
        variant="secondary"
        icon="removeMember"
        label={t('institute.member.remove')}
        loading={removeMember.isPending}
        onPress={confirmRemoval}
      />
    </>
  );
}

function RestoreControls({ member }: { member: Member }) {
  const { t } = useTranslation();
  const restoreMember = useRestoreMember();

  return (
    <>
      <Notice tone="warning" message={t('institute.member.removedNotice', { name: member.displayName })} />
      <ErrorNotice error={restoreMember.error} />
      <Button
        icon="undo"
        label={t('institute.member.restore')}
        loading={restoreMember.isPending}
        onPress={() => restoreMember.mutate(member.id)}
      />
    </>
  );
}
