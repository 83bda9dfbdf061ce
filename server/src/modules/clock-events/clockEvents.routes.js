import { dateSchema, idSchema, instantSchema } from '@lingban/domain/validation/fields';
import { assertEmployeeAccess } from '../../http/authentication.js';
import { buildPage, buildPageQuerySchema } from '../../http/pagination.js';
import { MANAGERS, STAFF } from '../../http/roles.js';
import { listClockEvents } from './clockEvents.service.js';

export const routes = [
  {
    method: 'get',
    path: '/clock-events',
    summary: "List an employee's clock events in time order",
    roles: [...MANAGERS, ...STAFF],
    query: buildPageQuerySchema(instantSchema, idSchema).extend({
      employeeId: idSchema,
      from: dateSchema,
      to: dateSchema,
    }),
    handler: async (context, { query }) => {
      assertEmployeeAccess(context, query.employeeId);
      return buildPage(await listClockEvents(context, query), query.limit, event => [event.at, event.id]);
    },
  },
];
