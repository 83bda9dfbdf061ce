import { settlementInputsSchema } from '@lingban/domain/exits/schemas';
import { dateSchema, idSchema } from '@lingban/domain/validation/fields';
import { buildPageQuerySchema, searchSchema } from '../../http/pagination.js';
import { MANAGERS } from '../../http/roles.js';
import { idParamsSchema } from '../../http/validation.js';
import { prepareCertificate } from './certificates.service.js';
import { closeExit } from './exitChanges.service.js';
import { confirmSettlement, getExit, listExits, prepareFinalPay } from './exits.service.js';

export const routes = [
  {
    method: 'get',
    path: '/exits',
    summary: 'List exits, the latest last day first',
    roles: MANAGERS,
    query: buildPageQuerySchema(dateSchema, idSchema).extend({ search: searchSchema }),
    handler: (context, { query }) => listExits(context, query),
  },
  {
    method: 'get',
    path: '/employees/:id/exit',
    summary: "Get an employee's exit with its severance, unused leave, final pay and certificate",
    roles: MANAGERS,
    params: idParamsSchema,
    handler: (context, { params }) => getExit(context, params.id),
  },
  {
    method: 'put',
    path: '/employees/:id/exit/settlement',
    summary: 'Confirm severance and unused leave',
    roles: MANAGERS,
    params: idParamsSchema,
    body: settlementInputsSchema,
    handler: (context, { params, body }) => confirmSettlement(context, params.id, body),
  },
  {
    method: 'post',
    path: '/employees/:id/exit/final-pay',
    summary: 'Draft the off-cycle run for final pay',
    roles: MANAGERS,
    params: idParamsSchema,
    handler: (context, { params }) => prepareFinalPay(context, params.id),
  },
  {
    method: 'post',
    path: '/employees/:id/exit/certificate',
    summary: 'Draft the leaving certificate, unless there is one',
    roles: MANAGERS,
    params: idParamsSchema,
    handler: (context, { params }) => prepareCertificate(context, params.id),
  },
  {
    method: 'post',
    path: '/employees/:id/exit/close',
    summary: 'Record that the remaining steps were handled outside the app',
    roles: MANAGERS,
    params: idParamsSchema,
    handler: (context, { params }) => closeExit(context, params.id),
  },
];
