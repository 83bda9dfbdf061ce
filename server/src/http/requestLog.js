import { randomUUID } from 'node:crypto';

/** Logs the route pattern and no URL, header or body, because those hold tokens, codes and personal data. */
export function createRequestLog(logger) {
  return function logRequest(request, response, next) {
    const requestId = randomUUID();
    const startTime = performance.now();
    request.log = logger.child({ requestId });
    response.set('X-Request-Id', requestId);
    response.on('finish', () => {
      const durationMs = Math.round(performance.now() - startTime);
      request.log.info(
        { method: request.method, route: request.route?.path, status: response.statusCode, durationMs },
        'Request completed',
      );
    });
    next();
  };
}
