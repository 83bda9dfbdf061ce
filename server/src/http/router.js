import { parse as parseCookieHeader } from 'cookie';
import { Router } from 'express';
import { authorizeRequest, runAuthorized } from './authentication.js';
import { RefusalError, requireRecord } from './errors.js';
import { renderRefusalPage } from './pages/renderPage.js';
import { createRateLimiter } from './rateLimit.js';
import { buildRefusal } from './refusals.js';
import { RawResponse } from './responses.js';
import { readUpload } from './uploads.js';
import { parseInput } from './validation.js';

function parseParams(route, request) {
  return route.params && requireRecord(route.params.safeParse(request.params).data);
}

function parseCookies(request) {
  return parseCookieHeader(request.get('Cookie') ?? '');
}

function parseBody(route, request) {
  const isForm = route.uploadField || route.renderRefusal;
  const hasOtherMediaType = request.is('json') === false && request.get('Content-Length') !== '0';
  // Such a body would be read as empty, and a route whose fields are all optional would act on the defaults.
  if (!isForm && hasOtherMediaType) {
    throw new RefusalError(400, 'json_required');
  }
  return parseInput(route.body, request.body ?? {}, request.language);
}

function parseRequest(route, request) {
  return {
    params: parseParams(route, request),
    query: route.query && parseInput(route.query, request.query, request.language),
    body: route.body && parseBody(route, request),
    file: request.file && { name: request.file.originalname, content: request.file.buffer },
    cookies: parseCookies(request),
  };
}

async function renderRouteRefusal(dependencies, route, request, error) {
  const refusal = buildRefusal(error, request);
  try {
    return await runAuthorized(dependencies, request, route.roles, context =>
      route.renderRefusal(context, {
        params: parseParams(route, request),
        body: request.body ?? {},
        cookies: parseCookies(request),
        refusal,
      }),
    );
  } catch (renderError) {
    return renderRefusalPage(request, { refusal: buildRefusal(renderError, request) });
  }
}

function sendResult(route, response, result) {
  if (result instanceof RawResponse) {
    result.writeResponse(response);
  } else if (result === undefined) {
    response.status(204).end();
  } else {
    response.status(route.status ?? 200).json(result);
  }
}

function createRouteHandler(dependencies, route) {
  const consumeRequest = route.requestsPerHour && createRateLimiter(dependencies.pool, route);

  async function runRoute(request, response) {
    if (consumeRequest) {
      await consumeRequest(request);
    }
    if (route.uploadField) {
      // Authorize before reading 20 MB, and hold no connection during a slow upload.
      await authorizeRequest(dependencies, request, route.roles);
      await readUpload(request, response, route.uploadField);
    }
    if (route.opensOwnTransaction) {
      const context = await authorizeRequest(dependencies, request, route.roles);
      return route.handler(context, parseRequest(route, request));
    }
    return runAuthorized(dependencies, request, route.roles, context =>
      route.handler(context, parseRequest(route, request)),
    );
  }

  return async function handleRequest(request, response) {
    try {
      sendResult(route, response, await runRoute(request, response));
    } catch (error) {
      if (!route.renderRefusal) {
        throw error;
      }
      sendResult(route, response, await renderRouteRefusal(dependencies, route, request, error));
    }
  };
}

function countPathParameters(route) {
  return route.path.split(':').length;
}

export function createRouter(dependencies, routes) {
  const router = Router();
  // Literal paths go first, so that /employees/:id does not capture /employees/export.
  for (const route of routes.toSorted(
    (first, second) => countPathParameters(first) - countPathParameters(second),
  )) {
    router[route.method](route.path, createRouteHandler(dependencies, route));
  }
  return router;
}
