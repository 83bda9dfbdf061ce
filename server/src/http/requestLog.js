import { randomUUID } from 'node:crypto';

const REQUEST_ID_PATTERN = /^[\w-]{8,64}$/;

function selectRequestId(request, { trustedProxyCount }) {
  const proxyRequestId = request.get('X-Request-Id') ?? '';
  return trustedProxyCount > 0 && REQUEST_ID_PATTERN.test(proxyRequestId) ? proxyRequestId : randomUUID();
}

/** Logs the route pattern and no URL, header or body, because those hold tokens, codes and personal data. */
export function createRequestLog({ logger, config }) {
  return function logRequest(request, response, next) {
    const requestId = selectRequestId(request, config);
    const startTime = performance.now();
    request.log = logger.child({ requestId });
    response.set('X-Request-Id', requestId);
    response.on('close', () => {
      const durationMs = Math.round(performance.now() - startTime);
      const entry = { method: request.method, route: request.route?.path, durationMs };
      if (response.writableEnded) {
        request.log.info({ ...entry, status: response.statusCode }, 'Request completed');
      } else {
        request.log.info(entry, 'Client disconnected before the response');
      }
    });
    next();
  };
}
