import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import { useDevice } from '../../hooks/useAppServices';
import { useMeetingParticipants, useRoomAccess } from '../../hooks/useMeetings';
import { useMember } from '../../hooks/useSession';
import type { Meeting, RoomAccess } from '../../lib/meetingsApi';
import { radius, spacing } from '../../theme';
import { formatTime } from '../../utils/dates';
import {
  Avatar,
  Button,
  Card,
  Fact,
  IconTile,
  ListRow,
  ListSkeleton,
  QueryList,
  QueryView,
  Row,
  SectionHeading,
  Skeleton,
  Stack,
  StatusPill,
  Text,
  useSnackbar,
} from '../ui';

type Props = { meeting: Meeting };

export function MeetingRoom({ meeting }: Props) {
  const accessQuery = useRoomAccess(meeting.id);

  return (
    <QueryView query={accessQuery} skeleton={<MeetingSkeleton />}>
      {(access) => <JoinedRoom meeting={meeting} access={access} />}
    </QueryView>
  );
}

export function MeetingSkeleton() {
  return (
    <Stack style={styles.skeleton}>
      <Skeleton height={220} borderRadius={radius.sheet} />
      <ListSkeleton rowCount={3} />
    </Stack>
  );
}

function JoinedRoom({ meeting, access }: Props & { access: RoomAccess }) {
  const { t } = useTranslation();
  const { VideoRoom } = useDevice();
  const { showError } = useSnackbar();
  const member = useMember();
  const participantsQuery = useMeetingParticipants(meeting.id);
  const { meetingUrl } = meeting;
  const participantCount = Math.max(meeting.participantCount, participantsQuery.data?.length ?? 0);

  const header = (
    <>
      <Row wrap>
        <StatusPill tone="success" icon="meeting" label={t('meeting.live')} />
        <Fact
          icon="clock"
          label={t('meeting.startedBy', { name: meeting.startedByName, time: formatTime(meeting.startedAt) })}
        />
      </Row>
      {VideoRoom ? (
        <VideoRoom {...access} displayName={member.displayName} />
      ) : (
        <Card style={styles.notice}>
          <IconTile icon="meetingOff" tone="neutral" size={56} />
          <Text variant="heading" align="center">
            {t('meeting.noVideo.title')}
          </Text>
          <Text color="textSecondary" align="center">
            {t(meetingUrl ? 'meeting.noVideo.withLink' : 'meeting.noVideo.withoutLink')}
          </Text>
        </Card>
      )}
      {meetingUrl && (
        <Button
          icon="link"
          label={t('meeting.openLink')}
          onPress={() => void Linking.openURL(meetingUrl).catch(showError)}
        />
      )}
      <SectionHeading title={t('meeting.joinedCount', { count: participantCount })} />
    </>
  );

  return (
    <QueryList
      query={participantsQuery}
      header={header}
      emptyState={null}
      renderItem={(participant) => (
        <ListRow
          plain
          leading={<Avatar name={participant.displayName} />}
          title={participant.displayName}
          subtitle={t('meeting.joinedAt', {
            role: t(`common.roles.${participant.role}`),
            time: formatTime(participant.joinedAt),
          })}
          trailing={participant.id === member.id && <StatusPill tone="primary" label={t('meeting.you')} />}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: spacing.lg },
  notice: { alignItems: 'center', paddingVertical: spacing.xl },
});
