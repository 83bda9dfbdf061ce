import { once } from 'node:events';
import { createDiskFileStorage } from './adapters/diskFileStorage.js';
import { createGatewaySmsSender } from './adapters/gatewaySmsSender.js';
import { createPaymentChannels } from './adapters/paymentChannels.js';
import { assertUsableSeal } from './adapters/pdf/seal.js';
import { createApp } from './app.js';
import { createPool } from './db/pool.js';
import { assertRowSecurityActive } from './db/transaction.js';
import { parseEnvironment, serverEnvironmentSchema } from './environment.js';
import { startJobRunner } from './jobRunner.js';
import { createLogger } from './logger.js';

const environment = parseEnvironment(serverEnvironmentSchema, process.env);
const logger = createLogger(environment.LOG_LEVEL);
const dependencies = {
  pool: createPool({ databaseUrl: environment.DATABASE_URL, logger }),
  config: {
    publicBaseUrl: environment.PUBLIC_BASE_URL,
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

assertUsableSeal(dependencies.config.documentSeal, dependencies.clock.getTime());
await assertRowSecurityActive(dependencies);
await startJobRunner(dependencies);
const server = createApp(dependencies).listen(environment.PORT, environment.HOST);
await once(server, 'listening');
logger.info({ port: server.address().port }, 'Server is listening');
