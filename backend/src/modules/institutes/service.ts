import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { and, eq } from 'drizzle-orm';
import type { AccountContext, LongRunningContext, MemberContext, PublicContext } from '../../context.js';
import type { Transaction } from '../../db/database.js';
import { ApiError, createNotFoundError } from '../../errors.js';
import { normalizeImage } from '../../storage/images.js';
import { setSessionMember } from '../accounts/sessions.js';
import { findUser } from '../accounts/users.js';
import { deriveDisplayName } from '../members/displayName.js';
import { members } from '../members/tables.js';
import type { Institute, InstituteChanges, NewInstitute } from './schemas.js';
import { institutes } from './tables.js';

type InstituteRow = typeof institutes.$inferSelect;

const LOGO_MAX_DIMENSION = 512;

export function toInstitute({ signFileUrl }: PublicContext, row: InstituteRow): Institute {
  return { ...row, logoUrl: row.logoKey && signFileUrl(row.logoKey) };
}

export async function findInstitute(transaction: Transaction, id: string): Promise<InstituteRow> {
  const [row] = await transaction.select().from(institutes).where(eq(institutes.id, id));
  if (!row) throw createNotFoundError('institute', id);
  return row;
}

/** Runs as the owner, because the user has no membership in the new institute yet. */
export function createInstitute(
  context: AccountContext,
  { id, name, displayName }: NewInstitute,
): Promise<Institute> {
  const { session, now } = context;

  return context.dependencies.database.owner.transaction(async (owner) => {
    const inserted = await owner
      .insert(institutes)
      .values({ id, name, createdAt: now })
      .onConflictDoNothing()
      .returning();
    if (inserted.length > 0) {
      const { email } = await findUser(owner, session.userId);
      await owner.insert(members).values({
        instituteId: id,
        userId: session.userId,
        email,
        role: 'admin',
        displayName: displayName ?? deriveDisplayName(email),
        status: 'active',
        createdAt: now,
      });
    }

    const [admin] = await owner
      .select({ id: members.id })
      .from(members)
      .where(
        and(
          eq(members.instituteId, id),
          eq(members.userId, session.userId),
          eq(members.role, 'admin'),
          eq(members.status, 'active'),
        ),
      );
    if (!admin) throw new ApiError(409, 'conflict', `institute id ${id} is taken`);

    await setSessionMember(owner, session.id, admin.id);
    return toInstitute(context, await findInstitute(owner, id));
  });
}

export async function updateInstitute(
  context: MemberContext,
  changes: InstituteChanges | { logoKey: string | null },
): Promise<Institute> {
  const { transaction, actor } = context;
  await transaction.update(institutes).set(changes).where(eq(institutes.id, actor.instituteId));
  return toInstitute(context, await findInstitute(transaction, actor.instituteId));
}

async function storeLogo({ actor, dependencies }: LongRunningContext, filePath: string): Promise<string> {
  const image = await normalizeImage(await readFile(filePath), { maxDimension: LOGO_MAX_DIMENSION });
  const logoKey = `${actor.instituteId}/logos/${randomUUID()}.${image.extension}`;
  await dependencies.fileStorage.write(logoKey, image.data);
  return logoKey;
}

/** Without `filePath`, removes the logo. */
export async function replaceLogo(
  context: LongRunningContext,
  filePath: string | undefined,
): Promise<Institute> {
  const logoKey = filePath ? await storeLogo(context, filePath) : null;
  const { previous, updated } = await context.runTransaction(async (memberContext) => ({
    previous: await findInstitute(memberContext.transaction, context.actor.instituteId),
    updated: await updateInstitute(memberContext, { logoKey }),
  }));
  if (previous.logoKey) await context.dependencies.fileStorage.remove(previous.logoKey);
  return updated;
}
