import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberRow } from '../../components/institute/MemberRow';
import {
  Button,
  EmptyState,
  FilterChips,
  IconButton,
  QueryList,
  ScreenLayout,
  SearchField,
} from '../../components/ui';
import { useMembers } from '../../hooks/useMembers';
import type { Role } from '../../lib/apiTypes';
import type { MemberFilter } from '../../lib/membersApi';
import { ALL_ROLES } from '../../lib/roles';
import type { StackScreenProps } from '../../navigation/types';

const STATUS_CHIPS = ['invited', 'removed'] as const;

type Chip = 'all' | Role | (typeof STATUS_CHIPS)[number];

function convertChipToFilter(chip: Chip): MemberFilter {
  if (chip === 'all') return {};
  return chip === 'invited' || chip === 'removed' ? { status: chip } : { role: chip };
}

export function MembersScreen({ navigation, route }: StackScreenProps<'Members'>) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [chip, setChip] = useState<Chip>(route.params?.role ?? 'all');
  const filter = convertChipToFilter(chip);
  const membersQuery = useMembers({ ...filter, search: search || undefined });

  const chipOptions: { value: Chip; label: string }[] = [
    { value: 'all', label: t('common.all') },
    ...ALL_ROLES.map((role) => ({ value: role, label: t(`institute.rolePlurals.${role}`) })),
    ...STATUS_CHIPS.map((status) => ({ value: status, label: t(`institute.statuses.${status}`) })),
  ];

  return (
    <ScreenLayout
      scroll={false}
      headerTitle={t('institute.members.title')}
      headerRight={
        <IconButton
          icon="importFile"
          label={t('institute.roster.title')}
          onPress={() => navigation.navigate('RosterImport')}
        />
      }
      belowHeader={
        <>
          <SearchField placeholder={t('institute.members.search')} onSearch={setSearch} />
          <FilterChips
            label={t('institute.members.filter')}
            options={chipOptions}
            value={chip}
            onChange={setChip}
          />
        </>
      }
      footer={
        <Button
          grow
          icon="invite"
          label={t('institute.invite.title')}
          onPress={() => navigation.navigate('MemberInvite', { role: filter.role })}
        />
      }
    >
      <QueryList
        query={membersQuery}
        renderItem={(member) => (
          <MemberRow
            member={member}
            onPress={() => navigation.navigate('MemberDetail', { memberId: member.id })}
          />
        )}
        emptyState={
          search ? (
            <EmptyState
              icon="search"
              title={t('institute.members.noMatch')}
              message={t('institute.members.noMatchHint')}
            />
          ) : (
            <EmptyState
              icon="members"
              title={t('institute.members.empty')}
              message={t('institute.members.emptyHint')}
            />
          )
        }
      />
    </ScreenLayout>
  );
}
