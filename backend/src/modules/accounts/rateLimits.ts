import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { PublicContext } from '../../context.js';
import { ApiError } from '../../errors.js';

const MINUTE_SEC = 60;

const RATE_LIMITS = {
  passwordTries: { points: 10, duration: 15 * MINUTE_SEC },
  codeRequests: { points: 5, duration: 15 * MINUTE_SEC },
  // Bounds guessing across codes; each single code allows 5 wrong tries.
  codeTries: { points: 30, duration: 24 * 60 * MINUTE_SEC },
  // High enough for a full exam hall behind one IP address.
  addressRequests: { points: 50_000, duration: 15 * MINUTE_SEC },
};

type RateLimitName = keyof typeof RATE_LIMITS;

function createLimiter({ dependencies }: PublicContext, name: RateLimitName): RateLimiterPostgres {
  return new RateLimiterPostgres({
    ...RATE_LIMITS[name],
    keyPrefix: name,
    storeClient: dependencies.database.ownerPool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
  });
}

async function consumePoint(context: PublicContext, name: RateLimitName, key: string): Promise<void> {
  try {
    await createLimiter(context, name).consume(key);
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    const { points, duration } = RATE_LIMITS[name];
    const retryAfterSec = Math.ceil(error.msBeforeNext / 1000);
    throw new ApiError(
      429,
      'rate_limited',
      `${name} exceeds ${points} per ${duration} s; retry in ${retryAfterSec} s`,
    );
  }
}

/** Counts one request against the account's limit, then against the IP address's. */
export async function enforceRateLimit(
  context: PublicContext,
  name: RateLimitName,
  email: string,
): Promise<void> {
  await consumePoint(context, name, email);
  await consumePoint(context, 'addressRequests', context.ipAddress);
}

export async function resetRateLimit(
  context: PublicContext,
  name: RateLimitName,
  email: string,
): Promise<void> {
  await createLimiter(context, name).delete(email);
}
