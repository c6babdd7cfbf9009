import { analyzeGrownTables } from '../db/statistics.js';
import { accountJobs } from '../modules/accounts/jobs.js';
import { attemptJobs } from '../modules/attempts/jobs.js';
import { importJobs } from '../modules/imports/jobs.js';
import { outboxJobs } from '../modules/outbox/jobs.js';
import { proctoringJobs } from '../modules/proctoring/jobs.js';
import type { Job } from './jobRunner.js';

export const allJobs: Job[] = [
  ...accountJobs,
  ...attemptJobs,
  ...importJobs,
  ...outboxJobs,
  ...proctoringJobs,
  { name: 'analyzeGrownTables', intervalMs: 2000, run: analyzeGrownTables },
];
