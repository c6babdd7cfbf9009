import type { Announcement } from '../../lib/examControlsApi';
import { formatTime } from '../../utils/dates';
import { Card, Fact, Stack, Text } from '../ui';

type Props = { announcements: Announcement[] };

export function AnnouncementList({ announcements }: Props) {
  return announcements.map((announcement) => (
    <Card key={announcement.id}>
      <Stack gap="xs">
        <Fact icon="announce" label={formatTime(announcement.createdAt)} />
        <Text>{announcement.message}</Text>
      </Stack>
    </Card>
  ));
}
