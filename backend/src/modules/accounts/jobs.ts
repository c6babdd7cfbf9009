import { lt } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.js';
import type { Job } from '../../jobs/jobRunner.js';
import { rateLimits, sessions, signInCodes } from './tables.js';

async function deleteExpiredCredentials({ database, clock }: Dependencies): Promise<void> {
  await database.owner.delete(sessions).where(lt(sessions.expiresAt, clock.getTime()));
  await database.owner.delete(signInCodes).where(lt(signInCodes.expiresAt, clock.getTime()));
  // rate-limiter-flexible reads the system clock.
  await database.owner.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
}

export const accountJobs: Job[] = [
  { name: 'deleteExpiredCredentials', intervalMs: 60 * 60_000, run: deleteExpiredCredentials },
];
