import { importModules } from '../importModules.js';

const routeModules = await importModules(new URL('../modules/', import.meta.url), '.routes.js');

/**
 * The `routes` of every `*.routes.js` file. A route has:
 *   method, path, summary
 *   roles             who may call it; see roles.js
 *   params, query, body   zod schemas; a path parameter that fails its schema is a 404
 *   handler(context, { params, query, body, file, cookies })   returns JSON, a RawResponse, or undefined for 204
 *   status            the status of a JSON result, 200 by default
 *   opensOwnTransaction   if true, the handler's context has no `db`, `now` or `today`
 *   uploadField       the name of the multipart file field
 *   requestsPerHour   the limit per client address, required for a public route
 *   renderRefusal(context, { params, body, cookies, refusal })   renders a page's refusal, in a new transaction;
 *                     `body` is the input as sent, not validated
 */
export const routes = routeModules.flatMap(routeModule => routeModule.routes);
