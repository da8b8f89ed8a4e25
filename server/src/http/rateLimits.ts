import { createHash } from 'node:crypto';
import type { Pool } from 'pg';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from './errors';

/** Attempts per hour. They are counted in PostgreSQL, so they hold across processes. */
const HOURLY_LIMITS = {
  codeRequestsByAddress: 10,
  codeRequestsByCaller: 600,
  wrongGuessesBySubject: 10,
  wrongGuessesByCaller: 100,
  invitesByUser: 30,
  uploadsByUser: 500,
  messagesByUser: 3000,
  reportsByUser: 200,
};

/** A flood guard, counted in each process's memory. */
const REQUESTS_PER_MINUTE = 12_000;

export type RateLimitName = keyof typeof HOURLY_LIMITS;
export type RateLimits = ReturnType<typeof createRateLimits>;

function throwRefusal(rejection: unknown): never {
  if (!(rejection instanceof RateLimiterRes)) throw rejection;
  const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / 1000);
  throw new ApiError('too_many_requests', { retryAfterSeconds });
}

/** Keeps addresses out of the table, and keys within its column's length. */
function hashKey(key: string): string {
  return createHash('sha256').update(key).digest('base64url');
}

export function createRateLimits(pool: Pool) {
  const requestLimiter = new RateLimiterMemory({ points: REQUESTS_PER_MINUTE, duration: 60 });
  const hourlyLimiters = Object.fromEntries(
    Object.entries(HOURLY_LIMITS).map(([name, points]) => [
      name,
      new RateLimiterPostgres({
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: name,
        points,
        duration: 3600,
      }),
    ])
  ) as Record<RateLimitName, RateLimiterPostgres>;

  /** Counts one request of a session, an ingest key or an IP address, and throws 429 past the limit. */
  async function countRequest(key: string): Promise<void> {
    await requestLimiter.consume(key).catch(throwRefusal);
  }

  /** Counts one attempt, and throws 429 past the limit. */
  async function countAttempt(name: RateLimitName, key: string): Promise<void> {
    await hourlyLimiters[name].consume(hashKey(key)).catch(throwRefusal);
  }

  /**
   * Runs `checkGuess`, which returns `undefined` for a wrong code. The guess is counted first and
   * refunded when correct, so that simultaneous guesses cannot exceed the limit.
   */
  async function limitGuess<Result>(
    { subject, clientAddress }: { subject: string; clientAddress: string },
    checkGuess: () => Promise<Result | undefined>
  ): Promise<Result | undefined> {
    await countAttempt('wrongGuessesByCaller', clientAddress);
    await countAttempt('wrongGuessesBySubject', subject);
    const result = await checkGuess();
    if (result !== undefined) {
      await hourlyLimiters.wrongGuessesByCaller.reward(hashKey(clientAddress));
      await hourlyLimiters.wrongGuessesBySubject.reward(hashKey(subject));
    }
    return result;
  }

  return { countRequest, countAttempt, limitGuess };
}
