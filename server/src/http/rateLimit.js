import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { RefusalError, UnavailableError } from './errors.js';

/** Returns a function that counts a request per client address, outside the request's transaction. */
export function createRateLimiter(pool, route) {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: `${route.method} ${route.path}`,
    points: route.requestsPerHour,
    duration: 3600,
  });

  return async function consumeRequest(request) {
    try {
      await limiter.consume(request.ip);
    } catch (error) {
      throw error instanceof RateLimiterRes
        ? new RefusalError(429, 'too_many_requests')
        : new UnavailableError('service_unavailable', error);
    }
  };
}
