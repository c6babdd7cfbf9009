import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Member } from '../../lib/apiTypes';
import { Avatar, Card, Divider, Row, Text } from '../ui';
import { MemberPills } from './MemberPills';

type Props = { member: Member; action?: ReactNode };

export function MemberCard({ member, action }: Props) {
  return (
    <Card>
      <Row gap="md">
        <Avatar name={member.displayName} size={56} />
        <Text variant="heading" style={styles.name}>
          {member.displayName}
        </Text>
        {action}
      </Row>
      <Divider />
      <View>
        <Text color="textSecondary" selectable>
          {member.email}
        </Text>
        <MemberPills member={member} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
});
