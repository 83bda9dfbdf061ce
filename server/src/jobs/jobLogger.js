import { Logger } from 'graphile-worker';

const PINO_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' };

export function createJobLogger(logger) {
  return new Logger(() => (level, message) => logger[PINO_LEVELS[level]](message));
}
