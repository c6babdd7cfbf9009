import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddGroupMembersSheet } from '../../components/institute/AddGroupMembersSheet';
import { GroupMenu } from '../../components/institute/GroupMenu';
import { MemberRow } from '../../components/institute/MemberRow';
import {
  Button,
  EmptyState,
  IconButton,
  QueryList,
  ScreenLayout,
  useConfirm,
  useSnackbar,
} from '../../components/ui';
import { useChangeGroupMembers, useGroup } from '../../hooks/useGroups';
import { useMembers } from '../../hooks/useMembers';
import type { Member } from '../../lib/apiTypes';
import type { StackScreenProps } from '../../navigation/types';

export function GroupDetailScreen({ navigation, route }: StackScreenProps<'GroupDetail'>) {
  const { groupId } = route.params;
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { showError } = useSnackbar();
  const group = useGroup(groupId).data;
  const membersQuery = useMembers({ groupId });
  const changeMembers = useChangeGroupMembers(groupId);
  const [isAdding, setIsAdding] = useState(false);

  async function confirmRemoval({ id, displayName }: Member) {
    const isConfirmed = await confirm({
      title: t('institute.groups.removeMemberTitle', { name: displayName }),
      message: t('institute.groups.removeMemberMessage'),
      confirmLabel: t('common.remove'),
      destructive: true,
    });
    if (isConfirmed) changeMembers.mutate({ removedMemberIds: [id] }, { onError: showError });
  }

  return (
    <ScreenLayout
      scroll={false}
      headerTitle={t('institute.groups.group')}
      title={group?.name}
      subtitle={group && t('common.candidates', { count: group.memberCount })}
      headerRight={
        group && (
          <GroupMenu
            group={group}
            onImport={() => navigation.navigate('RosterImport', { group })}
            onDeleted={() => navigation.goBack()}
          />
        )
      }
      footer={
        <Button
          grow
          icon="invite"
          label={t('institute.groups.addMembers')}
          onPress={() => setIsAdding(true)}
        />
      }
    >
      <QueryList
        query={membersQuery}
        renderItem={(member) => (
          <MemberRow
            member={member}
            onPress={() => navigation.navigate('MemberDetail', { memberId: member.id })}
            actions={
              <IconButton
                icon="removeMember"
                color="textSecondary"
                label={t('institute.groups.removeMember', { name: member.displayName })}
                onPress={() => confirmRemoval(member)}
              />
            }
          />
        )}
        emptyState={
          <EmptyState
            icon="members"
            title={t('institute.groups.noMembers')}
            message={t('institute.groups.noMembersHint')}
          />
        }
      />
      {isAdding && <AddGroupMembersSheet groupId={groupId} onClose={() => setIsAdding(false)} />}
    </ScreenLayout>
  );
}
