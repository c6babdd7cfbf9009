import type { Job } from '../../jobs/jobRunner.js';

export const attemptJobs: Job[] = [];
