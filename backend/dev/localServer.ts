import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { createApp } from '../src/app.js';
import type { Dependencies } from '../src/dependencies.js';
import { createHttpServer } from '../src/http/httpServer.js';
import { allJobs } from '../src/jobs/allJobs.js';
import type { ManualClock } from './manualClock.js';

/** The application on a loopback port, with a manual clock and no job timers. The seed and the tests use it. */
export type LocalServer = {
  baseUrl: string;
  dependencies: Dependencies;
  clock: ManualClock;
  /** Runs every background job until it has no more work. */
  runJobs: () => Promise<void>;
  close: () => Promise<void>;
};

export async function startLocalServer(
  dependencies: Dependencies & { clock: ManualClock },
): Promise<LocalServer> {
  const httpServer = createHttpServer(createApp(dependencies)).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');

  return {
    baseUrl: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    dependencies,
    clock: dependencies.clock,
    runJobs: async () => {
      for (const job of allJobs) {
        while (await job.run(dependencies));
      }
    },
    close: async () => {
      httpServer.close().closeAllConnections();
      await once(httpServer, 'close');
    },
  };
}
