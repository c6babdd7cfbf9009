import type { ChildProcess } from 'node:child_process';
import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 200;

/** Resolves to true once `/health` answers, or to false if `server` exits first. */
export async function waitForServer(server: ChildProcess, baseUrl: string): Promise<boolean> {
  while (server.exitCode === null && server.signalCode === null) {
    const response = await fetch(`${baseUrl}/health`).catch(() => null);
    if (response?.ok) return true;
    await setTimeout(POLL_INTERVAL_MS);
  }
  return false;
}
