import { randomUUID } from 'node:crypto';
import { and, eq, inArray, lt, lte } from 'drizzle-orm';
import type { Transaction } from '../../db/database.js';
import { selectRows } from '../../db/queryHelpers.js';
import type { Dependencies } from '../../dependencies.js';
import type { MailMessage } from '../../mail/mailer.js';
import { mailOutbox } from './tables.js';

type OutboxRow = typeof mailOutbox.$inferSelect;
type Priority = OutboxRow['priority'];

const LIFETIME_MS: Record<Priority, number> = { urgent: 10 * 60_000, bulk: 3 * 24 * 60 * 60_000 };
const MAX_RETRY_DELAY_MS: Record<Priority, number> = { urgent: 30_000, bulk: 15 * 60_000 };
const CLAIM_DURATION_MS = 2 * 60_000;
const BATCH_SIZE = 5;

/** Stores messages in the caller's transaction; a background job sends them. */
export async function enqueueMail(
  transaction: Transaction,
  messages: readonly MailMessage[],
  now: Date,
  priority: Priority = 'bulk',
): Promise<void> {
  if (messages.length === 0) return;
  const expiresAt = new Date(now.getTime() + LIFETIME_MS[priority]);
  const rows = messages.map((message) => ({
    ...message,
    id: randomUUID(),
    priority,
    failureCount: 0,
    sendAt: now,
    expiresAt,
  }));
  await transaction.insert(mailOutbox).select(selectRows(mailOutbox, rows));
}

/** Moving `sendAt` forward claims a row without holding a transaction open during SMTP. */
function claimDueMail(owner: Transaction, priority: Priority, now: Date): Promise<OutboxRow[]> {
  const dueIds = owner
    .select({ id: mailOutbox.id })
    .from(mailOutbox)
    .where(and(eq(mailOutbox.priority, priority), lte(mailOutbox.sendAt, now)))
    .orderBy(mailOutbox.sendAt)
    .limit(BATCH_SIZE)
    .for('update', { skipLocked: true });

  return owner
    .update(mailOutbox)
    .set({ sendAt: new Date(now.getTime() + CLAIM_DURATION_MS) })
    .where(inArray(mailOutbox.id, dueIds))
    .returning();
}

async function deliverMessage(
  { database, mailer, clock, logger }: Dependencies,
  row: OutboxRow,
): Promise<boolean> {
  try {
    await mailer.send({ recipient: row.recipient, subject: row.subject, body: row.body });
  } catch (error) {
    logger.warn({ error, mailId: row.id, failureCount: row.failureCount + 1 }, 'mail delivery failed');
    const delayMs = Math.min(2000 * 2 ** row.failureCount, MAX_RETRY_DELAY_MS[row.priority]);
    await database.owner
      .update(mailOutbox)
      .set({ failureCount: row.failureCount + 1, sendAt: new Date(clock.getTime().getTime() + delayMs) })
      .where(eq(mailOutbox.id, row.id));
    return false;
  }
  await database.owner.delete(mailOutbox).where(eq(mailOutbox.id, row.id));
  return true;
}

/** Sends one batch. Returns true when a full batch was delivered, so more may be due. */
export async function deliverDueMail(dependencies: Dependencies, priority: Priority): Promise<boolean> {
  const rows = await claimDueMail(dependencies.database.owner, priority, dependencies.clock.getTime());
  const outcomes = await Promise.all(rows.map((row) => deliverMessage(dependencies, row)));
  return rows.length === BATCH_SIZE && outcomes.some(Boolean);
}

export async function deleteExpiredMail({ database, clock }: Dependencies): Promise<void> {
  await database.owner.delete(mailOutbox).where(lt(mailOutbox.expiresAt, clock.getTime()));
}
