import { fileURLToPath } from 'node:url';
import { LANGUAGES } from '@lingban/domain/validation/errorMap';
import express from 'express';
import helmet from 'helmet';
import { NotFoundError } from './http/errors.js';
import { createHealthRouter } from './http/health.js';
import { handleError } from './http/refusals.js';
import { createRequestLog } from './http/requestLog.js';
import { createRouter } from './http/router.js';
import { routes } from './http/routes.js';

const ASSETS_DIRECTORY = fileURLToPath(new URL('./http/pages/assets', import.meta.url));

function selectLanguage(request, response, next) {
  const { lang } = request.query;
  request.language = LANGUAGES.includes(lang) ? lang : request.acceptsLanguages(LANGUAGES) || LANGUAGES[0];
  next();
}

function disableCaching(request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}

/** `dependencies` is `{ pool, config, clock, logger, smsSender, fileStorage, paymentChannels }`. */
export function createApp(dependencies) {
  const app = express();
  app.set('trust proxy', dependencies.config.trustedProxyCount);
  app.set('etag', false);

  app.use(createRequestLog(dependencies), selectLanguage);
  // upgrade-insecure-requests would break the public pages over plain HTTP on a LAN.
  app.use(helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } }));
  app.use('/assets', express.static(ASSETS_DIRECTORY));
  app.use(disableCaching, express.json({ limit: '1mb' }), express.urlencoded({ limit: '1mb' }));

  app.use(createHealthRouter(dependencies));

  let openApiDocument;
  app.get('/openapi.json', async (request, response) => {
    const { buildOpenApiDocument } = await import('./http/openApi.js');
    openApiDocument ??= buildOpenApiDocument(routes);
    response.json(openApiDocument);
  });
  app.use(createRouter(dependencies, routes));
  app.use(() => {
    throw new NotFoundError();
  });
  app.use(handleError);
  return app;
}
