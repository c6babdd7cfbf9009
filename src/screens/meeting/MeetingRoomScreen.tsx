import { useTranslation } from 'react-i18next';

import { MeetingRoom, MeetingSkeleton } from '../../components/meeting/MeetingRoom';
import { Button, EmptyState, QueryView, ScreenLayout, useConfirm, useSnackbar } from '../../components/ui';
import { useEndMeeting, useLiveMeeting } from '../../hooks/useMeetings';
import { useMember } from '../../hooks/useSession';
import type { StackScreenProps } from '../../navigation/types';

export function MeetingRoomScreen({ navigation }: StackScreenProps<'MeetingRoom'>) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { showError } = useSnackbar();
  const { role } = useMember();
  const meetingQuery = useLiveMeeting();
  const endMeeting = useEndMeeting();
  const leaveRoom = () => navigation.goBack();

  async function confirmEnd(meetingId: string) {
    const isConfirmed = await confirm({
      title: t('meeting.end.title'),
      message: t('meeting.end.message'),
      confirmLabel: t('meeting.end.confirm'),
      destructive: true,
    });
    if (isConfirmed) endMeeting.mutate(meetingId, { onSuccess: leaveRoom, onError: showError });
  }

  const liveMeeting = meetingQuery.data;
  const footer = liveMeeting && (
    <>
      <Button grow variant="secondary" icon="hangUp" label={t('meeting.leave')} onPress={leaveRoom} />
      {role === 'admin' && (
        <Button
          grow
          variant="danger"
          label={t('meeting.end.action')}
          loading={endMeeting.isPending}
          onPress={() => void confirmEnd(liveMeeting.id)}
        />
      )}
    </>
  );

  return (
    <ScreenLayout headerTitle={liveMeeting?.title ?? t('meeting.title')} scroll={false} footer={footer}>
      <QueryView query={meetingQuery} skeleton={<MeetingSkeleton />}>
        {(meeting) =>
          meeting ? (
            <MeetingRoom meeting={meeting} />
          ) : (
            <EmptyState
              icon="meetingOff"
              title={t('meeting.ended.title')}
              message={t('meeting.ended.message')}
              action={{ label: t('meeting.ended.action'), onPress: leaveRoom }}
            />
          )
        }
      </QueryView>
    </ScreenLayout>
  );
}
