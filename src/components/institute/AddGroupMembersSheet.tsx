import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useApiClient } from '../../hooks/useAppServices';
import { useChangeGroupMembers, useGroupMemberIds } from '../../hooks/useGroups';
import { useMembers } from '../../hooks/useMembers';
import { listCandidateIds } from '../../lib/membersApi';
import { spacing } from '../../theme';
import { toggleItem } from '../../utils/arrays';
import { BottomSheet, Button, EmptyState, ErrorNotice, QueryList, SearchField, Stack, Text } from '../ui';
import { MemberRow } from './MemberRow';

type Props = { groupId: string; onClose: () => void };

/** Mount it to open it. */
export function AddGroupMembersSheet({ groupId, onClose }: Props) {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const [search, setSearch] = useState<string>();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const candidatesQuery = useMembers({ role: 'candidate', search });
  const groupMemberIds = useGroupMemberIds(groupId).data;
  const changeMembers = useChangeGroupMembers(groupId);
  const selectAll = useMutation({
    mutationFn: () => listCandidateIds(apiClient, { search }),
    onSuccess: (ids) =>
      setSelectedIds((previousIds) => [
        ...new Set([...previousIds, ...ids.filter((id) => !groupMemberIds?.has(id))]),
      ]),
  });

  return (
    <BottomSheet
      visible
      scroll={false}
      title={t('institute.groups.addMembers')}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="secondary"
            label={t('common.selectAll')}
            loading={selectAll.isPending}
            onPress={() => selectAll.mutate()}
          />
          <Button
            grow
            label={
              selectedIds.length > 0
                ? t('institute.groups.addCount', { count: selectedIds.length })
                : t('common.add')
            }
            disabled={selectedIds.length === 0}
            loading={changeMembers.isPending}
            onPress={() => changeMembers.mutate({ addedMemberIds: selectedIds }, { onSuccess: onClose })}
          />
        </>
      }
    >
      <Stack gap="sm" style={styles.controls}>
        <SearchField
          placeholder={t('institute.members.search')}
          onSearch={(text) => setSearch(text || undefined)}
        />
        <ErrorNotice error={changeMembers.error ?? selectAll.error} />
      </Stack>
      <QueryList
        query={candidatesQuery}
        extraData={[selectedIds, groupMemberIds]}
        renderItem={(member) =>
          groupMemberIds?.has(member.id) ? (
            <MemberRow
              member={member}
              trailing={
                <Text variant="captionStrong" color="success">
                  {t('institute.groups.inGroup')}
                </Text>
              }
            />
          ) : (
            <MemberRow
              member={member}
              checked={selectedIds.includes(member.id)}
              onPress={() => setSelectedIds(toggleItem(selectedIds, member.id))}
            />
          )
        }
        emptyState={
          <EmptyState
            icon="members"
            title={t('institute.groups.noCandidates')}
            message={t('institute.groups.noCandidatesHint')}
          />
        }
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
