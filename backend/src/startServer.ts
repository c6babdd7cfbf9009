import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { RequestHandler } from 'express';
import { createApp } from './app.js';
import type { Dependencies } from './dependencies.js';
import { createHttpServer } from './http/httpServer.js';
import { allJobs } from './jobs/allJobs.js';
import { startJobs } from './jobs/jobRunner.js';

/** Listens and runs the background jobs until SIGTERM or SIGINT, then drains both. Returns the port. */
export async function startServer(
  dependencies: Dependencies,
  middleware: RequestHandler[] = [],
): Promise<number> {
  const server = createHttpServer(createApp(dependencies, middleware));
  await once(server.listen(dependencies.config.PORT), 'listening');
  const stopJobs = startJobs(allJobs, dependencies);

  async function shutDown(): Promise<void> {
    dependencies.logger.info('server draining');
    // `close` ends only the connections that are idle now; the others become idle as their requests finish.
    setInterval(() => server.closeIdleConnections(), 100);
    await Promise.all([once(server.close(), 'close'), stopJobs()]);
    await dependencies.database.close();
    process.exit(0);
  }
  void Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]).then(shutDown);

  return (server.address() as AddressInfo).port;
}
