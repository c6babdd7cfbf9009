import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { BACKEND_DIRECTORY, spawnDevServer, waitForServerPort } from './serverProcess';

async function startServerAndApp(): Promise<void> {
  if (!existsSync(path.join(BACKEND_DIRECTORY, 'node_modules'))) {
    console.error('The server packages are missing. Run: npm ci --prefix backend');
    process.exit(1);
  }

  const server = spawnDevServer();
  server.stdout.pipe(process.stdout);
  process.on('exit', () => server.kill());
  // When the server cannot start, it has already printed the cause.
  server.on('close', (exitCode) => process.exit(exitCode ?? 1));
  const apiPort = await waitForServerPort(server);

  // Expo inherits the terminal, for its QR code and keyboard commands.
  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', __dirname, ...process.argv.slice(2)],
    {
      stdio: 'inherit',
      env: { ...process.env, EXPO_PUBLIC_API_PORT: apiPort },
    },
  );
  process.on('exit', () => expo.kill());
  expo.on('exit', (exitCode) => process.exit(exitCode ?? 1));
}

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(0));

void startServerAndApp();
