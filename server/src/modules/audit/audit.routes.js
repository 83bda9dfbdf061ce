import { buildPageQuerySchema, searchSchema, sequenceIdSchema } from '../../http/pagination.js';
import { ADMINS } from '../../http/roles.js';
import { listAuditEntries } from './audit.service.js';

export const routes = [
  {
    method: 'get',
    path: '/audit-entries',
    summary: 'Search the audit log by action, actor, employee or record name, newest first',
    roles: ADMINS,
    query: buildPageQuerySchema(sequenceIdSchema).extend({ search: searchSchema }),
    handler: (context, { query }) => listAuditEntries(context, query),
  },
];
