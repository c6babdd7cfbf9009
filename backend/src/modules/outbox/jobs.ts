import type { Job } from '../../jobs/jobRunner.js';
import { deleteExpiredMail, deliverDueMail } from './service.js';

// Separate jobs, so that a sign-in code never waits behind bulk mail.
export const outboxJobs: Job[] = [
  {
    name: 'deliverUrgentMail',
    intervalMs: 500,
    run: (dependencies) => deliverDueMail(dependencies, 'urgent'),
  },
  { name: 'deliverBulkMail', intervalMs: 2000, run: (dependencies) => deliverDueMail(dependencies, 'bulk') },
  { name: 'deleteExpiredMail', intervalMs: 60_000, run: deleteExpiredMail },
];
