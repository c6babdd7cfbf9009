import type { Transaction } from './database.js';

/** Caches a Drizzle `.prepare(name)` query per handle, so that its SQL is built and parsed once. */
export function definePreparedQuery<Query>(
  prepareQuery: (transaction: Transaction) => Query,
): (transaction: Transaction) => Query {
  const queriesByHandle = new WeakMap<Transaction, Query>();

  return (transaction) => {
    const query = queriesByHandle.get(transaction) ?? prepareQuery(transaction);
    queriesByHandle.set(transaction, query);
    return query;
  };
}
