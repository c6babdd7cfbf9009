import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { MemberOverview } from '../../components/institute/MemberOverview';
import { StartMeetingCard } from '../../components/meeting/StartMeetingCard';
import { LiveExamList } from '../../components/monitor/LiveExamList';
import { HeroCard, IconButton, ListRow, ScreenLayout, SectionHeading } from '../../components/ui';
import { useMemberCounts } from '../../hooks/useMembers';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import type { TabScreenProps } from '../../navigation/types';

export function AdminHomeScreen({ navigation }: TabScreenProps<'AdminHome'>) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const hasNoCandidates = useMemberCounts().data?.candidate === 0;
  useRefetchOnFocus(['members']);

  return (
    <ScreenLayout
      isTab
      title={t('institute.home.title')}
      headerRight={
        <IconButton
          icon="settings"
          label={t('institute.settings.title')}
          onPress={() => navigation.navigate('InstituteSettings')}
        />
      }
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      {hasNoCandidates && (
        <HeroCard
          eyebrow={t('institute.home.firstStep')}
          title={t('institute.home.firstStepTitle')}
          facts={[
            { icon: 'spreadsheet', label: t('institute.home.fromFile') },
            { icon: 'paste', label: t('institute.home.fromText') },
          ]}
          action={{
            label: t('institute.home.firstStepAction'),
            onPress: () => navigation.navigate('RosterImport'),
          }}
        />
      )}
      <StartMeetingCard />
      <LiveExamList />
      <MemberOverview />

      <SectionHeading title={t('institute.home.classes')} />
      <ListRow
        icon="group"
        title={t('institute.groups.title')}
        subtitle={t('institute.home.groupsHint')}
        onPress={() => navigation.navigate('Groups')}
      />
      <ListRow
        icon="spreadsheet"
        tone="success"
        title={t('institute.roster.title')}
        subtitle={t('institute.home.rosterHint')}
        onPress={() => navigation.navigate('RosterImport')}
      />
    </ScreenLayout>
  );
}
