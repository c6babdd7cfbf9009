import { createHmac } from 'node:crypto';

const TOKEN_VALIDITY_MS = 12 * 60 * 60_000;

/** Returns `<claims>.<signature>` in base64url, which a video service verifies with the same secret. */
export function signRoomToken(
  secret: string,
  grant: { roomName: string; memberId: string },
  now: Date,
): string {
  const expiresAt = new Date(now.getTime() + TOKEN_VALIDITY_MS);
  const claims = Buffer.from(JSON.stringify({ ...grant, expiresAt })).toString('base64url');
  const signature = createHmac('sha256', secret).update(`room:${claims}`).digest('base64url');
  return `${claims}.${signature}`;
}
