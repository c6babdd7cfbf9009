import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import { getEnvironment } from './environment';

/** The subjects of the mail that the dev server has printed for `email`, oldest first. */
function readMailSubjects(email: string): string[] {
  const marker = `Mail to ${email}: `;
  return readFileSync(getEnvironment().serverLogFile, 'utf8')
    .split('\n')
    .filter((line) => line.includes(marker))
    .map((line) => line.slice(line.indexOf(marker) + marker.length));
}

function readSignInCodes(email: string): string[] {
  return readMailSubjects(email).flatMap((subject) => /^\d{6}(?= is your)/.exec(subject) ?? []);
}

/** Runs `requestCode` and resolves to the code that it causes to be mailed. */
export async function receiveSignInCode(email: string, requestCode: () => Promise<unknown>): Promise<string> {
  const previousCodeCount = readSignInCodes(email).length;
  await requestCode();
  await expect
    .poll(() => readSignInCodes(email).length, { intervals: [25] })
    .toBeGreaterThan(previousCodeCount);
  return String(readSignInCodes(email).at(-1));
}
