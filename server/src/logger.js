import pino from 'pino';

// Only these properties are logged: pg's `detail` and an HTTP client's request can hold personal data.
function serializeError(error) {
  return {
    type: error.name,
    code: error.code,
    message: error.message,
    stack: error.stack,
    cause: error.cause instanceof Error ? serializeError(error.cause) : undefined,
  };
}

export function createLogger(level) {
  return pino({ level, serializers: { err: serializeError } });
}
