import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Member } from '../../lib/apiTypes';
import { Avatar, Card, Row, Text } from '../ui';
import { MemberPills } from './MemberPills';

type Props = { member: Member; action?: ReactNode };

export function MemberCard({ member, action }: Props) {
  return (
    <Card>
      <Row gap="md">
        <Avatar name={member.displayName} size={56} />
        <View style={styles.texts}>
          <Text variant="heading">{member.displayName}</Text>
          <Text variant="caption" color="textSecondary" selectable>
            {member.email}
          </Text>
          <MemberPills member={member} />
        </View>
        {action}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
