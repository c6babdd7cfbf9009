import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createWriteStream, existsSync, mkdtempSync, rmSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { BACKEND_DIRECTORY, spawnDevServer, waitForServerPort } from '../../dev/serverProcess';
import { setEnvironment } from './environment';
import { exportPreview } from './exportPreview';
import { serveDirectory } from './serveDirectory';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/markwell_dev';

function createDatabaseUrl(): string {
  const envFile = path.join(BACKEND_DIRECTORY, '.env');
  if (existsSync(envFile)) process.loadEnvFile(envFile);
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname = `/markwell_e2e_${randomBytes(6).toString('hex')}`;
  return url.href;
}

/** Serves the preview and starts the real server, on ephemeral ports and with a database of its own. */
export default async function setUpServers(): Promise<() => Promise<void>> {
  const previewDirectory = exportPreview();
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'markwell-e2e-'));
  const serverLogFile = path.join(temporaryDirectory, 'server.log');
  const env = {
    PORT: '0',
    DATABASE_URL: createDatabaseUrl(),
    FILE_STORAGE_DIRECTORY: path.join(temporaryDirectory, 'storage'),
  };

  const previewServer = await serveDirectory(previewDirectory);
  const apiServer = spawnDevServer(env);
  const apiServerExit = once(apiServer, 'close');
  apiServer.stdout.pipe(createWriteStream(serverLogFile));

  async function tearDownServers(): Promise<void> {
    previewServer.close();
    apiServer.kill();
    await apiServerExit;
    execFileSync(process.execPath, ['--import', 'tsx', 'dev/dropDatabase.ts'], {
      cwd: BACKEND_DIRECTORY,
      env: { ...process.env, ...env },
    });
    rmSync(temporaryDirectory, { recursive: true });
  }

  try {
    setEnvironment({
      appUrl: `http://localhost:${(previewServer.address() as AddressInfo).port}`,
      apiUrl: `http://localhost:${await waitForServerPort(apiServer)}`,
      serverLogFile,
    });
  } catch (error) {
    await tearDownServers();
    throw error;
  }
  return tearDownServers;
}
