import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createDiskFileStorage } from '@lingban/server/adapters/diskFileStorage';
import { createApp } from '@lingban/server/app';
import { createPool } from '@lingban/server/db/pool';
import { assertRowSecurityActive } from '@lingban/server/db/transaction';
import { createLogger } from '@lingban/server/logger';
import express from 'express';
import { getFileStorageDirectory } from './database.js';
import { createDevRouter } from './devRoutes.js';
import { createLoggingSmsSender } from './fakes/loggingSmsSender.js';
import { createSettableClock } from './fakes/settableClock.js';
import { SetupError } from './SetupError.js';

function deriveDevelopmentKey(purpose) {
  return createHash('sha256').update(`lingban development ${purpose}`).digest();
}

// The browser preview is served from another port.
function allowCrossOrigin(request, response, next) {
  response.set({
    'Access-Control-Allow-Origin': '*',
    'Access-Control-Allow-Headers': 'Authorization, Content-Type',
    'Access-Control-Allow-Methods': 'GET, POST, PUT, PATCH, DELETE',
    'Access-Control-Expose-Headers': '*',
    'Access-Control-Max-Age': '7200',
  });
  if (request.method === 'OPTIONS') {
    response.sendStatus(204);
  } else {
    next();
  }
}

/** Serves the production API with fakes, and the /dev routes. Returns `{ url, dependencies, stop }`. */
export async function startApi({ databaseUrl, host = '127.0.0.1', port = 0, onSmsMessage }) {
  const app = express();
  const server = app.listen(port, host);
  await once(server, 'listening').catch(error => {
    throw new SetupError(
      `The API cannot listen on ${host}:${port} (${error.code}). Free that port, or set PORT.`,
    );
  });
  const url = `http://${host}:${server.address().port}`;

  const logger = createLogger('warn');
  const dependencies = {
    pool: createPool({ databaseUrl, logger }),
    config: {
      publicBaseUrl: process.env.PUBLIC_BASE_URL ?? url,
      trustedProxyCount: 0,
      encryptionKeys: [{ version: '1', key: deriveDevelopmentKey('encryption') }],
      hmacKey: deriveDevelopmentKey('hmac'),
    },
    clock: createSettableClock(),
    logger,
    smsSender: createLoggingSmsSender(onSmsMessage),
    fileStorage: createDiskFileStorage(getFileStorageDirectory(databaseUrl)),
  };

  app.use(allowCrossOrigin);
  app.use('/dev', createDevRouter(dependencies));
  app.use(createApp(dependencies));
  await assertRowSecurityActive(dependencies);

  async function stopApi() {
    server.close();
    server.closeAllConnections();
    await dependencies.pool.end();
  }

  return { url, dependencies, stop: stopApi };
}
