import type { Job } from '../../jobs/jobRunner.js';
import { deleteExpiredCaptures } from './retention.js';

export const proctoringJobs: Job[] = [
  { name: 'deleteExpiredCaptures', intervalMs: 10 * 60_000, run: deleteExpiredCaptures },
];
