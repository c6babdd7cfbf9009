import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { useAttemptAnnouncements } from '../../hooks/useExamControls';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { playWarningHaptic } from '../../utils/haptics';
import { BottomSheet, Button, Icon, Notice, Text, Touchable } from '../ui';
import { AnnouncementList } from './AnnouncementList';

type Props = { attemptId: string };

/** Highlights the latest announcement until the candidate has read it, then shrinks it to one line. */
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
        <Touchable aria-label={title} onPress={showList} style={styles.readRow}>
          <Icon name="announce" size={15} color="primary" />
          <Text variant="caption" color="primary" numberOfLines={1} style={styles.readMessage}>
            {latest.message}
          </Text>
        </Touchable>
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

const styles = StyleSheet.create({
  readRow: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    marginVertical: -spacing.sm,
    paddingLeft: 7,
  },
  readMessage: { flex: 1 },
});
