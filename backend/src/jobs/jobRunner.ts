import { setTimeout as sleep } from 'node:timers/promises';
import type { Dependencies } from '../dependencies.js';

export type Job = {
  name: string;
  intervalMs: number;
  /** Processes one bounded batch. Returning true runs the next batch without waiting. */
  run: (dependencies: Dependencies) => Promise<boolean | void>;
};

async function repeatJob(job: Job, dependencies: Dependencies, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    const hasMoreWork = await job.run(dependencies).catch((error: unknown) => {
      dependencies.logger.error({ error, job: job.name }, 'job failed');
    });
    // `sleep` rejects only on abort, which the loop condition handles.
    if (!hasMoreWork) await sleep(job.intervalMs, undefined, { signal }).catch(() => undefined);
  }
}

/** Returns a function that stops the jobs and waits for their running batches. */
export function startJobs(jobs: readonly Job[], dependencies: Dependencies): () => Promise<void> {
  const controllers = jobs.map((job) => ({ job, controller: new AbortController() }));
  const loops = controllers.map(({ job, controller }) => repeatJob(job, dependencies, controller.signal));

  return async () => {
    controllers.forEach(({ controller }) => controller.abort());
    await Promise.all(loops);
  };
}
