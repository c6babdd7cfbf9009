import { lt } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.js';
import type { Job } from '../../jobs/jobRunner.js';
import { rosterImports } from '../roster/tables.js';
import { questionImports } from './tables.js';

const HOUR_MS = 60 * 60_000;
const RETENTION_MS = 24 * HOUR_MS;

async function deleteExpiredImports({ database, clock }: Dependencies): Promise<void> {
  const cutoff = new Date(clock.getTime().getTime() - RETENTION_MS);
  await database.owner.delete(questionImports).where(lt(questionImports.createdAt, cutoff));
  await database.owner.delete(rosterImports).where(lt(rosterImports.createdAt, cutoff));
}

export const importJobs: Job[] = [
  { name: 'deleteExpiredImports', intervalMs: HOUR_MS, run: deleteExpiredImports },
];
