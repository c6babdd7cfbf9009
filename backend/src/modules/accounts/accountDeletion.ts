import { and, eq, ne } from 'drizzle-orm';
import type { AccountContext } from '../../context.js';
import { requireAnotherAdmin } from '../members/service.js';
import { members } from '../members/tables.js';
import { deleteMemberCaptures } from '../proctoring/retention.js';
import { users } from './tables.js';

/** Deletes the login, sessions, snapshots and locations. The member rows stay, as removed, because marks and sheets name them. */
export async function deleteAccount({ dependencies, session }: AccountContext): Promise<void> {
  await dependencies.database.owner.transaction(async (owner) => {
    const memberships = await owner.select().from(members).where(eq(members.userId, session.userId));
    for (const member of memberships) {
      const isOtherActiveMember = and(
        eq(members.instituteId, member.instituteId),
        eq(members.status, 'active'),
        ne(members.id, member.id),
      );
      if ((await owner.$count(members, isOtherActiveMember)) > 0) await requireAnotherAdmin(owner, member);
    }

    const memberIds = memberships.map(({ id }) => id);
    await deleteMemberCaptures(owner, dependencies.fileStorage, memberIds);
    await owner.update(members).set({ status: 'removed' }).where(eq(members.userId, session.userId));
    await owner.delete(users).where(eq(users.id, session.userId));
  });
}
