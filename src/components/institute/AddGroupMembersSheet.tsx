import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCandidateIdLookup } from '../../hooks/useExams';
import { useChangeGroupMembers, useGroupMemberIds } from '../../hooks/useGroups';
import { useMembers } from '../../hooks/useMembers';
import { spacing } from '../../theme';
import { toggleItem } from '../../utils/arrays';
import { BottomSheet, Button, EmptyState, ErrorNotice, QueryList, SearchField, Stack, Text } from '../ui';
import { MemberRow } from './MemberRow';

type Props = { groupId: string; onClose: () => void };

/** Mount it to open it. */
export function AddGroupMembersSheet({ groupId, onClose }: Props) {
  const { t } = useTranslation();
  const [search, setSearch] = useState<string>();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const candidatesQuery = useMembers({ role: 'candidate', search });
  const groupMemberIds = useGroupMemberIds(groupId).data;
  const changeMembers = useChangeGroupMembers(groupId);
  const idLookup = useCandidateIdLookup();

  function selectNewCandidates(ids: string[]) {
    const newIds = ids.filter((id) => !groupMemberIds?.has(id));
    setSelectedIds((previousIds) => [...new Set([...previousIds, ...newIds])]);
  }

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
            loading={idLookup.isPending}
            onPress={() => idLookup.mutate(search, { onSuccess: selectNewCandidates })}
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
        <ErrorNotice error={changeMembers.error ?? idLookup.error} />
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
