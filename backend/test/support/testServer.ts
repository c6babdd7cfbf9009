import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, beforeEach, inject } from 'vitest';
import { createApiClient, type ApiClient } from '../../dev/apiClient.js';
import { createDatabase, dropDatabase, replaceDatabaseName } from '../../dev/databases.js';
import { loadDevConfig } from '../../dev/devConfig.js';
import { startLocalServer, type LocalServer } from '../../dev/localServer.js';
import { createManualClock } from '../../dev/manualClock.js';
import { connectDatabase } from '../../src/db/database.js';
import { createLogger } from '../../src/logger.js';
import type { MailMessage } from '../../src/mail/mailer.js';
import { createDiskFileStorage } from '../../src/storage/fileStorage.js';

export const START_TIME = new Date('2030-03-04T09:00:00Z');

export type TestServer = LocalServer & { anonymous: ApiClient; sentMail: MailMessage[]; logLines: string[] };

function writeLogLine(server: TestServer, line: string) {
  server.logLines.push(line);
  if (line.includes('"request failed"') && !line.includes('retry the request')) console.error(line);
}

/** Gives the calling test file its own database and server. The clock is reset to START_TIME before each test. */
export function setUpTestServer(): TestServer {
  const server = { sentMail: [], logLines: [] } as TestServer;

  beforeAll(async () => {
    const templateUrl = inject('templateUrl');
    const config = {
      ...loadDevConfig(),
      DATABASE_URL: replaceDatabaseName(templateUrl, `markwell_test_${randomBytes(6).toString('hex')}`),
      FILE_STORAGE_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'markwell-test-')),
    };
    await createDatabase(config.DATABASE_URL, templateUrl);
    const logger = createLogger('info', { write: (line) => writeLogLine(server, line) });
    const localServer = await startLocalServer({
      config,
      logger,
      clock: createManualClock(START_TIME),
      database: connectDatabase(config.DATABASE_URL, 5, logger),
      mailer: { send: async (message) => void server.sentMail.push(message) },
      fileStorage: createDiskFileStorage(config.FILE_STORAGE_DIRECTORY),
    });
    Object.assign(server, localServer, { anonymous: createApiClient(localServer.baseUrl) });
  });

  beforeEach(() => {
    server.clock.setTime(START_TIME);
    server.sentMail.length = 0;
    server.logLines.length = 0;
  });

  afterAll(async () => {
    const { config, database } = server.dependencies;
    await server.close();
    await database.close();
    await dropDatabase(config.DATABASE_URL);
    await rm(config.FILE_STORAGE_DIRECTORY, { recursive: true, force: true });
  });

  return server;
}
