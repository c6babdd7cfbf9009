import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCandidateIdLookup } from '../../hooks/useExams';
import { useGroups } from '../../hooks/useGroups';
import { useMembers } from '../../hooks/useMembers';
import { spacing } from '../../theme';
import { toggleItem } from '../../utils/arrays';
import {
  Avatar,
  BottomSheet,
  Button,
  EmptyState,
  ErrorNotice,
  ListRow,
  QueryList,
  Row,
  SearchField,
  SegmentedControl,
  SelectField,
  Stack,
  Text,
} from '../ui';
import { describeAudience, type Audience } from './audience';

type Props = { value: Audience; onChange: (audience: Audience) => void; error?: string };

export function CandidatePicker({ value, onChange, error }: Props) {
  const { t } = useTranslation();
  const [openList, setOpenList] = useState<'candidates' | 'groups' | null>(null);
  const closeSheet = () => setOpenList(null);

  return (
    <>
      <SelectField
        label={t('exams.audience.label')}
        icon="members"
        value={describeAudience(value)}
        placeholder={t('exams.audience.placeholder')}
        error={error}
        onPress={() => setOpenList('candidates')}
      />
      <BottomSheet
        visible={openList !== null}
        scroll={false}
        title={t('exams.audience.label')}
        onClose={closeSheet}
        footer={<Button grow label={t('common.done')} onPress={closeSheet} />}
      >
        <Stack style={styles.listSwitch}>
          <SegmentedControl
            label={t('exams.audience.label')}
            value={openList}
            onChange={setOpenList}
            options={[
              { value: 'candidates', label: t('exams.audience.people') },
              { value: 'groups', label: t('exams.audience.groups') },
            ]}
          />
        </Stack>
        {openList === 'groups' ? (
          <GroupList selectedIds={value.groupIds} onChange={(groupIds) => onChange({ ...value, groupIds })} />
        ) : (
          <CandidateList
            selectedIds={value.candidateIds}
            onChange={(candidateIds) => onChange({ ...value, candidateIds })}
          />
        )}
      </BottomSheet>
    </>
  );
}

type ListProps = { selectedIds: string[]; onChange: (ids: string[]) => void };

function ClearButton({ selectedIds, onChange }: ListProps) {
  const { t } = useTranslation();
  return (
    <Button
      compact
      variant="text"
      label={t('common.clear')}
      disabled={selectedIds.length === 0}
      onPress={() => onChange([])}
    />
  );
}

function CandidateList({ selectedIds, onChange }: ListProps) {
  const { t } = useTranslation();
  const [search, setSearch] = useState<string>();
  const candidatesQuery = useMembers({ role: 'candidate', search });
  const idLookup = useCandidateIdLookup();

  function selectAllMatches() {
    idLookup.mutate(search, { onSuccess: (ids) => onChange([...new Set([...selectedIds, ...ids])]) });
  }

  return (
    <QueryList
      query={candidatesQuery}
      extraData={selectedIds}
      header={
        <Stack gap="xs">
          <SearchField
            placeholder={t('exams.audience.search')}
            onSearch={(text) => setSearch(text || undefined)}
          />
          <Row gap="xs">
            <Text variant="caption" color="textSecondary" aria-live="polite" style={styles.caption}>
              {t('common.selected', { count: selectedIds.length })}
            </Text>
            <ClearButton selectedIds={selectedIds} onChange={onChange} />
            <Button
              compact
              variant="text"
              label={t('common.selectAll')}
              loading={idLookup.isPending}
              onPress={selectAllMatches}
            />
          </Row>
          <ErrorNotice error={idLookup.error} />
        </Stack>
      }
      emptyState={
        search ? (
          <EmptyState icon="search" title={t('exams.audience.noMatches')} />
        ) : (
          <EmptyState
            icon="members"
            title={t('exams.audience.noCandidates')}
            message={t('exams.audience.noCandidatesMessage')}
          />
        )
      }
      renderItem={({ id, displayName, email, rollNumber }) => (
        <ListRow
          leading={<Avatar name={displayName} size={40} />}
          title={displayName}
          subtitle={rollNumber ?? email}
          checked={selectedIds.includes(id)}
          onPress={() => onChange(toggleItem(selectedIds, id))}
        />
      )}
    />
  );
}

function GroupList({ selectedIds, onChange }: ListProps) {
  const { t } = useTranslation();
  const groupsQuery = useGroups();

  return (
    <QueryList
      query={groupsQuery}
      extraData={selectedIds}
      header={
        <Row gap="xs">
          <Text variant="caption" color="textSecondary" style={styles.caption}>
            {t('exams.audience.groupsHint')}
          </Text>
          <ClearButton selectedIds={selectedIds} onChange={onChange} />
        </Row>
      }
      emptyState={
        <EmptyState
          icon="group"
          title={t('exams.audience.noGroups')}
          message={t('exams.audience.noGroupsMessage')}
        />
      }
      renderItem={({ id, name, memberCount }) => (
        <ListRow
          icon="group"
          title={name}
          subtitle={t('common.candidates', { count: memberCount })}
          checked={selectedIds.includes(id)}
          onPress={() => onChange(toggleItem(selectedIds, id))}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  listSwitch: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  caption: { flex: 1 },
});
