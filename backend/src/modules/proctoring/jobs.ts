import type { Job } from '../../jobs/jobRunner.js';

export const proctoringJobs: Job[] = [];
