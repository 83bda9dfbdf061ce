import { shiftTemplateSchema } from '@lingban/domain/scheduling/ruleSchemas';
import { offsetPageQuerySchema, slicePage } from '../../http/pagination.js';
import { MANAGERS } from '../../http/roles.js';
import { idParamsSchema } from '../../http/validation.js';
import { createShiftTemplate, deleteShiftTemplate, listShiftTemplates } from './shiftTemplates.service.js';

export const routes = [
  {
    method: 'get',
    path: '/shift-templates',
    summary: 'List shift templates',
    roles: MANAGERS,
    query: offsetPageQuerySchema,
    handler: async (context, { query }) => slicePage(await listShiftTemplates(context), query),
  },
  {
    method: 'post',
    path: '/shift-templates',
    summary: 'Create a shift template',
    roles: MANAGERS,
    body: shiftTemplateSchema,
    status: 201,
    handler: (context, { body }) => createShiftTemplate(context, body),
  },
  {
    method: 'delete',
    path: '/shift-templates/:id',
    summary: 'Delete a shift template that no rule or upcoming shift uses',
    roles: MANAGERS,
    params: idParamsSchema,
    handler: (context, { params }) => deleteShiftTemplate(context, params.id),
  },
];
