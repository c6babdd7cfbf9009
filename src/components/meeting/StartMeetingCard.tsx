import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLiveMeeting } from '../../hooks/useMeetings';
import { ListRow } from '../ui';
import { StartMeetingSheet } from './StartMeetingSheet';

export function StartMeetingCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: meeting } = useLiveMeeting();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openRoom() {
    setIsSheetVisible(false);
    navigation.navigate('MeetingRoom');
  }

  return (
    <>
      {meeting ? (
        <ListRow
          icon="meeting"
          tone="success"
          title={t('meeting.banner')}
          subtitle={[meeting.title, t('meeting.joinedCount', { count: meeting.participantCount })]
            .filter(Boolean)
            .join(' · ')}
          onPress={openRoom}
        />
      ) : (
        <ListRow
          icon="meeting"
          title={t('meeting.start.action')}
          subtitle={t('meeting.start.hint')}
          onPress={() => setIsSheetVisible(true)}
        />
      )}
      <StartMeetingSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onStarted={openRoom}
      />
    </>
  );
}
