import type { ComponentProps } from 'react';

import type { Member } from '../../lib/apiTypes';
import { Avatar, ListRow, Text } from '../ui';
import { MemberPills } from './MemberPills';

type Props = { member: Member } & Pick<
  ComponentProps<typeof ListRow>,
  'onPress' | 'actions' | 'checked' | 'trailing'
>;

export function MemberRow({ member, ...rowProps }: Props) {
  return (
    <ListRow leading={<Avatar name={member.displayName} />} title={member.displayName} {...rowProps}>
      <Text variant="caption" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
        {member.email}
      </Text>
      <MemberPills member={member} />
    </ListRow>
  );
}
