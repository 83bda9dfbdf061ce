import { buildTextSchema, instantSchema } from '@lingban/domain/validation/fields';
import { assertEmployeeAccess } from '../../http/authentication.js';
import { buildPageQuerySchema } from '../../http/pagination.js';
import { MANAGERS, STAFF } from '../../http/roles.js';
import { idParamsSchema } from '../../http/validation.js';
import { listEmployeeActivity } from './activity.service.js';

export const routes = [
  {
    method: 'get',
    path: '/employees/:id/activity',
    summary: "List an employee's clock events and audit entries, newest first",
    roles: [...MANAGERS, ...STAFF],
    params: idParamsSchema,
    query: buildPageQuerySchema(instantSchema, buildTextSchema(36)),
    handler: (context, { params, query }) => {
      assertEmployeeAccess(context, params.id);
      return listEmployeeActivity(context, params.id, query);
    },
  },
];
