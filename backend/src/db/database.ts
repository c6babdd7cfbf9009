import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

/** A Drizzle handle: a member's transaction, the owner pool or a transaction on the owner pool. */
export type Transaction = PgDatabase<NodePgQueryResultHKT>;

export type Database = {
  /** Connections switched to the request role, which row-level security restricts. */
  requestPool: pg.Pool;
  /** A handle on `requestPool`, for a single statement that calls `open_session` itself. */
  request: Transaction;
  ownerPool: pg.Pool;
  /** Bypasses row-level security. For sign-in, background jobs and reads of answer keys for scoring. */
  owner: Transaction;
  close: () => Promise<void>;
};

/** Also the longest wait for a pooled connection. Just below the app's 15 s, so that a burst of submits queues. */
const CONNECTION_TIMEOUT_MS = 14_000;

/** A process whose host disappears never ends its transactions. PostgreSQL releases their locks after this time. */
const IDLE_TRANSACTION_TIMEOUT_MS = 20_000;

export function createDrizzleHandle(client: pg.Pool | pg.PoolClient): Transaction {
  return drizzle({ client, casing: 'snake_case' });
}

function createPool(poolConfig: pg.PoolConfig, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: 300_000,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    // Detects a database host that disappeared without closing its connections.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // JIT compilation costs more than any of this server's queries takes. The low page cost keeps a
    // statement that was prepared while its table was small on the index as the table grows.
    options: '-c jit=off -c random_page_cost=1.1',
    ...poolConfig,
  });
  // An `error` event without a listener ends the process. The pool listens only while a client is idle.
  const logConnectionError = (error: Error): void => logger.warn({ error }, 'database connection failed');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

/** On a pool, Drizzle's own `transaction` never releases the connection when BEGIN fails, as in a restart. */
function createOwnerHandle(pool: pg.Pool): Transaction {
  const handle = createDrizzleHandle(pool);
  handle.transaction = async (work, transactionConfig) => {
    const client = await pool.connect();
    try {
      return await createDrizzleHandle(client).transaction(work, transactionConfig);
    } finally {
      client.release();
    }
  };
  return handle;
}

export function connectDatabase(connectionString: string, poolSize: number, logger: Logger): Database {
  const ownerPool = createPool({ connectionString, max: poolSize }, logger);
  const requestPool = createPool(
    {
      connectionString,
      max: poolSize,
      pipeline: true,
      onConnect: (client) => client.query('SET ROLE markwell_request'),
    },
    logger,
  );

  return {
    requestPool,
    request: createDrizzleHandle(requestPool),
    ownerPool,
    owner: createOwnerHandle(ownerPool),
    close: async () => {
      await Promise.all([requestPool.end(), ownerPool.end()]);
    },
  };
}
