import { identifierSchema } from '@lingban/domain/validation/fields';
import { z } from 'zod';
import { PUBLIC } from '../../http/roles.js';
import { resolveApplicationCode } from '../positions/positions.service.js';

export const codeParamsSchema = z.object({ code: identifierSchema });

/** What the routes under /apply/:code share. The limit allows for a job fair on one Wi-Fi network. */
export const PAGE_ROUTE = { roles: PUBLIC, params: codeParamsSchema, requestsPerHour: 300 };

/** Returns a route handler that calls `handlePage(companyContext, position, request)`. */
export function bindPosition(handlePage) {
  return async function handlePositionRequest(context, request) {
    const { companyContext, position } = await resolveApplicationCode(context, request.params.code);
    return handlePage(companyContext, position, request);
  };
}
