import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.js';
import { ApiError } from '../../errors.js';
import { users } from './tables.js';

export type UserRow = typeof users.$inferSelect;

export async function findUser(owner: Transaction, id: string): Promise<UserRow> {
  const [user] = await owner.select().from(users).where(eq(users.id, id));
  if (!user) throw new ApiError(401, 'invalid_session', `user ${id} was deleted`);
  return user;
}

export async function findUserByEmail(owner: Transaction, email: string): Promise<UserRow | undefined> {
  const [user] = await owner.select().from(users).where(eq(users.email, email));
  return user;
}

export async function findOrCreateUser(owner: Transaction, email: string, now: Date): Promise<UserRow> {
  const [user] = await owner
    .insert(users)
    .values({ email, createdAt: now })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning();
  if (!user) throw new Error('upsert into users returned no row');
  return user;
}
