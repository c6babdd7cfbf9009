import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';
import { generateToken } from './tokens.js';

// OWASP's minimum for argon2id, which is the library's default algorithm.
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

// Hashing shares libuv's four threads with file writes and compression, and must not occupy them all.
const limitConcurrency = pLimit(2);

export function hashPassword(password: string): Promise<string> {
  return limitConcurrency(() => hash(password.normalize('NFKC'), ARGON2_OPTIONS));
}

/** Takes as long without a hash as with one, so that timing does not reveal which accounts exist. */
export async function verifyPassword(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return limitConcurrency(() => verify(passwordHash, password.normalize('NFKC')));
  await hashPassword(generateToken());
  return false;
}
