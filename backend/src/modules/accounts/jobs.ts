import type { Job } from '../../jobs/jobRunner.js';

export const accountJobs: Job[] = [];
