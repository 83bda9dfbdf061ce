import { once } from 'node:events';
import { assertStorageWritable, createDiskFileStorage } from './adapters/diskFileStorage.js';
import { createGatewaySmsSender } from './adapters/gatewaySmsSender.js';
import { createPaymentChannels } from './adapters/paymentChannels.js';
import { assertUsableSeal } from './adapters/pdf/seal.js';
import { createApp } from './app.js';
import { assertDatabaseMigrated } from './db/migrations.js';
import { createPool } from './db/pool.js';
import { assertRowSecurityActive } from './db/transaction.js';
import { readEnvironment, serverEnvironmentSchema } from './environment.js';
import { startHttpServer } from './http/httpServer.js';
import { startJobRunner } from './jobRunner.js';
import { createLogger } from './logger.js';

const SHUTDOWN_TIMEOUT_MS = 25_000;

function createDependencies(environment) {
  const logger = createLogger(environment.LOG_LEVEL);
  return {
    pool: createPool({ databaseUrl: environment.DATABASE_URL, logger }),
    config: {
      publicBaseUrl: environment.PUBLIC_BASE_URL,
      operator: { name: environment.OPERATOR_NAME, contact: environment.OPERATOR_CONTACT },
      appDownloadUrl: environment.APP_DOWNLOAD_URL,
      trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
      encryptionKeys: environment.DATA_ENCRYPTION_KEYS,
      hmacKey: environment.DATA_HMAC_KEY,
      documentSeal: {
        privateKey: environment.DOCUMENT_SEAL_KEY,
        certificate: environment.DOCUMENT_SEAL_CERTIFICATE,
      },
    },
    clock: { getTime: () => new Date() },
    logger,
    smsSender: createGatewaySmsSender({
      url: environment.SMS_GATEWAY_URL,
      token: environment.SMS_GATEWAY_TOKEN,
    }),
    fileStorage: createDiskFileStorage(environment.FILE_STORAGE_DIRECTORY),
    paymentChannels: createPaymentChannels({
      urls: {
        alipay: 'https://openapi.alipay.com',
        wechatPay: 'https://api.mch.weixin.qq.com',
        wechatAuthorization: 'https://open.weixin.qq.com',
        wechatApi: 'https://api.weixin.qq.com',
      },
      timeoutMs: 15_000,
    }),
  };
}

async function startServices(environment, dependencies) {
  const services = {};
  if (environment.PROCESS_TYPE !== 'jobs') {
    const address = { host: environment.HOST, port: environment.PORT };
    services.httpServer = await startHttpServer(createApp(dependencies), address);
  }
  if (environment.PROCESS_TYPE !== 'api') {
    services.jobRunner = await startJobRunner(dependencies, environment.DATABASE_URL);
  }
  return services;
}

async function stopServices({ httpServer, jobRunner }, { pool, logger }) {
  logger.info('Server is stopping');
  setTimeout(() => {
    logger.error({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, 'Requests or jobs did not finish before the timeout');
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS);
  await Promise.all([httpServer?.stop(), jobRunner?.stop()]);
  await pool.end();
}

async function runServer() {
  const environment = readEnvironment(serverEnvironmentSchema);
  const dependencies = createDependencies(environment);
  assertUsableSeal(dependencies.config.documentSeal, dependencies.clock.getTime());
  await assertStorageWritable(dependencies.fileStorage);
  await assertDatabaseMigrated(environment.DATABASE_URL);
  await assertRowSecurityActive(dependencies);

  const stopSignals = [once(process, 'SIGTERM'), once(process, 'SIGINT')];
  const services = await startServices(environment, dependencies);
  dependencies.logger.info(
    { processType: environment.PROCESS_TYPE, port: services.httpServer?.port },
    'Server has started',
  );
  await Promise.race(
    services.jobRunner ? [...stopSignals, services.jobRunner.waitForFailure()] : stopSignals,
  );
  await stopServices(services, dependencies);
}

try {
  await runServer();
  process.exit(0);
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
