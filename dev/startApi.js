import { createHash } from 'node:crypto';
import { createDiskFileStorage } from '@lingban/server/adapters/diskFileStorage';
import { createPaymentChannels } from '@lingban/server/adapters/paymentChannels';
import { createApp } from '@lingban/server/app';
import { createPool } from '@lingban/server/db/pool';
import { assertRowSecurityActive } from '@lingban/server/db/transaction';
import { createLogger } from '@lingban/server/logger';
import express from 'express';
import { getFileStorageDirectory } from './database.js';
import { createDevRouter } from './devRoutes.js';
import { createDevelopmentSeal } from './fakes/developmentSeal.js';
import { createLoggingSmsSender } from './fakes/loggingSmsSender.js';
import { startPaymentProviders } from './fakes/paymentProviders/startPaymentProviders.js';
import { createSettableClock } from './fakes/settableClock.js';
import { listenOnPort } from './listenOnPort.js';
import { createPaymentRouter } from './paymentRoutes.js';
import { allowCrossOrigin, allowFraming } from './previewHeaders.js';

function deriveDevelopmentKey(purpose) {
  return createHash('sha256').update(`lingban development ${purpose}`).digest();
}

/** Serves the production API with fakes, and the /dev routes. Returns `{ url, dependencies, paymentProviders, stop }`. */
export async function startApi({ databaseUrl, host, port, smsSender = createLoggingSmsSender() }) {
  const app = express();
  const { server, url } = await listenOnPort({ app, host, port, portVariable: 'PORT' });

  const logger = createLogger('warn');
  const pool = createPool({ databaseUrl, logger });
  const clock = createSettableClock();
  const paymentProviders = await startPaymentProviders({ pool, clock });
  const dependencies = {
    pool,
    config: {
      publicBaseUrl: process.env.PUBLIC_BASE_URL ?? url,
      operator: { name: '示例科技有限公司 (Example Technology Ltd.)', contact: 'privacy@example.com' },
      trustedProxyCount: 0,
      encryptionKeys: [{ version: '1', key: deriveDevelopmentKey('encryption') }],
      hmacKey: deriveDevelopmentKey('hmac'),
      documentSeal: createDevelopmentSeal(deriveDevelopmentKey('seal')),
    },
    clock,
    logger,
    smsSender,
    fileStorage: createDiskFileStorage(getFileStorageDirectory(databaseUrl)),
    paymentChannels: createPaymentChannels({ urls: paymentProviders.urls, timeoutMs: 5000 }),
  };

  app.use(allowCrossOrigin, allowFraming);
  app.use('/dev', createDevRouter(dependencies), createPaymentRouter(dependencies, paymentProviders));
  app.use(createApp(dependencies));
  await assertRowSecurityActive(dependencies);

  async function stopApi() {
    server.close();
    server.closeAllConnections();
    paymentProviders.stop();
    await pool.end();
  }

  return { url, dependencies, paymentProviders, stop: stopApi };
}
