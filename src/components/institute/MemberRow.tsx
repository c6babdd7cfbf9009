import type { ComponentProps } from 'react';

import type { Member } from '../../lib/apiTypes';
import { Avatar, ListRow } from '../ui';
import { MemberPills } from './MemberPills';

type Props = { member: Member } & Pick<
  ComponentProps<typeof ListRow>,
  'onPress' | 'actions' | 'checked' | 'trailing'
>;

export function MemberRow({ member, ...rowProps }: Props) {
  return (
    <ListRow
      leading={<Avatar name={member.displayName} />}
      title={member.displayName}
      subtitle={member.email}
      {...rowProps}
    >
      <MemberPills member={member} />
    </ListRow>
  );
}
