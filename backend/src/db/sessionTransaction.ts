import type pg from 'pg';
import { ApiError } from '../errors.js';
import type { Role } from '../modules/members/roles.js';
import { createDrizzleHandle, type Database, type Transaction } from './database.js';

export type Actor = { instituteId: string; memberId: string; role: Role };

export type Session = {
  id: string;
  userId: string;
  /** Null when the session has no active membership. */
  actor: Actor | null;
};

type SessionRow = {
  session_id: string;
  user_id: string;
  institute_id: string;
  member_id: string | null;
  role: Role;
};

// One handle per connection, so that `definePreparedQuery` builds each query once per connection.
const handlesByClient = new WeakMap<pg.PoolClient, Transaction>();

function getHandle(client: pg.PoolClient): Transaction {
  const handle = handlesByClient.get(client) ?? createDrizzleHandle(client);
  handlesByClient.set(client, handle);
  return handle;
}

async function beginTransaction(client: pg.PoolClient, tokenHash: string, now: Date): Promise<Session> {
  const [, { rows }] = await Promise.all([
    client.query('BEGIN'),
    client.query<SessionRow>({
      name: 'open_session',
      text: 'SELECT * FROM open_session($1, $2)',
      values: [tokenHash, now.toISOString()],
    }),
  ]);
  const [row] = rows;
  if (!row) throw new ApiError(401, 'invalid_session', 'session token is unknown, revoked or expired');

  const actor = row.member_id
    ? { instituteId: row.institute_id, memberId: row.member_id, role: row.role }
    : null;
  return { id: row.session_id, userId: row.user_id, actor };
}

/** Runs `work` in one transaction whose row-level security context is the session's membership. */
export async function runSessionTransaction<Result>(
  database: Database,
  tokenHash: string,
  now: Date,
  work: (transaction: Transaction, session: Session) => Promise<Result>,
): Promise<Result> {
  const client = await database.requestPool.connect();
  try {
    const session = await beginTransaction(client, tokenHash, now);
    const result = await work(getHandle(client), session);
    const { command } = await client.query('COMMIT');
    // PostgreSQL answers COMMIT with ROLLBACK, not with an error, when a statement has failed.
    if (command !== 'COMMIT') throw new Error(`COMMIT ended the transaction with ${command}`);
    client.release();
    return result;
  } catch (error) {
    await client.query('ROLLBACK').then(
      () => client.release(),
      (rollbackError: Error) => client.release(rollbackError),
    );
    throw error;
  }
}
