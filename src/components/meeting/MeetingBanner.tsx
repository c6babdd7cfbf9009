import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useLiveMeeting } from '../../hooks/useMeetings';
import { Notice } from '../ui';

export function MeetingBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: meeting } = useLiveMeeting();
  if (!meeting) return null;

  return (
    <Notice
      tone="success"
      icon="meeting"
      title={t('meeting.banner')}
      message={meeting.title ?? undefined}
      action={{ label: t('meeting.join'), onPress: () => navigation.navigate('MeetingRoom') }}
    />
  );
}
