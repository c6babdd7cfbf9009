import { useTranslation } from 'react-i18next';

import { ResultHistory } from '../../components/results/ResultHistory';
import { EmptyState, ScreenLayout } from '../../components/ui';
import { useMemberDetail } from '../../hooks/useMembers';
import type { StackScreenProps } from '../../navigation/types';

export function MemberResultsScreen({ route }: StackScreenProps<'MemberResults'>) {
  const { t } = useTranslation();
  const { memberId } = route.params;
  const member = useMemberDetail(memberId).data;

  return (
    <ScreenLayout
      scroll={false}
      headerTitle={t('results.title')}
      title={member?.displayName}
      subtitle={
        member?.rollNumber ? t('gradebook.rollNumber', { rollNumber: member.rollNumber }) : member?.email
      }
    >
      <ResultHistory
        memberId={memberId}
        emptyState={
          <EmptyState icon="results" title={t('results.empty')} message={t('gradebook.noMemberResults')} />
        }
      />
    </ScreenLayout>
  );
}
