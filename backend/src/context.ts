import type { Transaction } from './db/database.js';
import type { Actor, Session } from './db/sessionTransaction.js';
import type { Dependencies } from './dependencies.js';
import type { SignFileUrl } from './storage/signedUrls.js';

export type PublicContext = {
  dependencies: Dependencies;
  now: Date;
  ipAddress: string;
  signFileUrl: SignFileUrl;
};

/** A request whose token is not verified yet. */
export type FastPathContext = PublicContext & { tokenHash: string };

/** A signed-in user, with or without a membership. No transaction is open. */
export type AccountContext = PublicContext & { session: Session };

/** An active member inside one transaction under row-level security. */
export type MemberContext = PublicContext & { sessionId: string; actor: Actor; transaction: Transaction };

/** An active member with no open transaction, so that slow work holds no database connection. */
export type LongRunningContext = PublicContext & {
  actor: Actor;
  runTransaction: <Result>(work: (context: MemberContext) => Promise<Result>) => Promise<Result>;
};
