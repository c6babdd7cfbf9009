import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useAttemptAnnouncements } from '../../hooks/useExamControls';
import { playWarningHaptic } from '../../utils/haptics';
import { BottomSheet, Button, Notice, Text } from '../ui';
import { AnnouncementList } from './AnnouncementList';

type Props = { attemptId: string };

/** Shows the latest announcement until the candidate has opened the list, which stays within reach. */
export function AnnouncementBanner({ attemptId }: Props) {
  const { t } = useTranslation();
  const { data: announcements = [] } = useAttemptAnnouncements(attemptId);
  const [readId, setReadId] = useState<string>();
  const [isListVisible, setIsListVisible] = useState(false);
  const [latest] = announcements;
  const unreadMessage = latest?.id === readId ? undefined : latest?.message;

  useEffect(() => {
    if (!unreadMessage) return;
    playWarningHaptic();
    AccessibilityInfo.announceForAccessibility(unreadMessage);
  }, [unreadMessage]);

  if (!latest) return null;

  const title = t('monitor.announcement.count', { count: announcements.length });
  const showList = () => setIsListVisible(true);

  function closeList() {
    setReadId(latest?.id);
    setIsListVisible(false);
  }

  return (
    <>
      {unreadMessage ? (
        <Notice
          tone="warning"
          icon="announce"
          action={{ label: t('monitor.announcement.read'), onPress: showList }}
        >
          <Text variant="captionStrong" color="warning">
            {title}
          </Text>
          <Text variant="caption" numberOfLines={3}>
            {unreadMessage}
          </Text>
        </Notice>
      ) : (
        <Button compact variant="text" icon="announce" label={title} onPress={showList} />
      )}
      <BottomSheet
        visible={isListVisible}
        title={title}
        onClose={closeList}
        footer={<Button grow label={t('monitor.announcement.backToExam')} onPress={closeList} />}
      >
        <AnnouncementList announcements={announcements} />
      </BottomSheet>
    </>
  );
}
