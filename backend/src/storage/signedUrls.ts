import { createHmac, timingSafeEqual } from 'node:crypto';

/** Returns a URL for a storage key, relative to the API address. */
export type SignFileUrl = (key: string) => string;

const HOUR_SEC = 3600;
const VALIDITY_HOURS = 12;

function computeSignature(secret: string, key: string, expires: number): string {
  return createHmac('sha256', secret).update(`file:${key}:${expires}`).digest('base64url');
}

export function signFileUrl(secret: string, key: string, now: Date): string {
  // Rounding to the hour keeps the URL stable between requests, so that image caches work.
  const expires = (Math.ceil(now.getTime() / 1000 / HOUR_SEC) + VALIDITY_HOURS) * HOUR_SEC;
  return `/files/${key}?expires=${expires}&signature=${computeSignature(secret, key, expires)}`;
}

export function isFileSignatureValid(
  secret: string,
  key: string,
  { expires, signature }: { expires: number; signature: string },
  now: Date,
): boolean {
  const expected = Buffer.from(computeSignature(secret, key, expires));
  const actual = Buffer.from(signature);
  return (
    expires * 1000 >= now.getTime() && actual.length === expected.length && timingSafeEqual(actual, expected)
  );
}
