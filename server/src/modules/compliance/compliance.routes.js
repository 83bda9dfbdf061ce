import { ALERT_KINDS } from '@lingban/domain/compliance/alerts';
import { buildTextSchema, makeOptional } from '@lingban/domain/validation/fields';
import { z } from 'zod';
import { buildPageQuerySchema, searchSchema } from '../../http/pagination.js';
import { MANAGERS } from '../../http/roles.js';
import { idParamsSchema } from '../../http/validation.js';
import { listComplianceAlerts } from './compliance.service.js';
import { confirmProbation } from './probation.service.js';

export const routes = [
  {
    method: 'get',
    path: '/compliance-alerts',
    summary: 'List the compliance alerts, the most urgent first',
    roles: MANAGERS,
    query: buildPageQuerySchema(buildTextSchema(400)).extend({
      kind: makeOptional(z.enum(ALERT_KINDS)),
      search: searchSchema,
    }),
    handler: (context, { query }) => listComplianceAlerts(context, query),
  },
  {
    method: 'post',
    path: '/employees/:id/confirm-probation',
    summary: 'Record that an employee has passed their running probation',
    roles: MANAGERS,
    params: idParamsSchema,
    handler: (context, { params }) => confirmProbation(context, params.id),
  },
];
