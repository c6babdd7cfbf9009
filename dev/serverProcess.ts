import { spawn, type ChildProcessByStdio } from 'node:child_process';
import path from 'node:path';
import type { Readable } from 'node:stream';

export const BACKEND_DIRECTORY = path.join(__dirname, '../backend');

export type ServerProcess = ChildProcessByStdio<null, Readable, null>;

/** Starts the server's dev entry point. `env` adds to this process's environment. */
export function spawnDevServer(env: Record<string, string> = {}): ServerProcess {
  return spawn(process.execPath, ['--import', 'tsx', 'dev/server.ts'], {
    cwd: BACKEND_DIRECTORY,
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

/** Resolves to the port that the server reports when it is ready, and rejects if it exits first. */
export function waitForServerPort(server: ServerProcess): Promise<string> {
  return new Promise((resolve, reject) => {
    let output = '';
    server.stdout.on('data', function findPort(chunk: Buffer) {
      output += chunk.toString();
      const port = /API listening on \S+:(\d+)\s/.exec(output)?.[1];
      if (!port) return;
      server.stdout.off('data', findPort);
      resolve(port);
    });
    server.on('close', (exitCode) =>
      reject(new Error(`the server exited with code ${exitCode}:\n${output}`)),
    );
  });
}
