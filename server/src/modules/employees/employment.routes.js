import { payRateSchema } from '@lingban/domain/employees/schemas';
import { dateSchema } from '@lingban/domain/validation/fields';
import { assertEmployeeAccess } from '../../http/authentication.js';
import { offsetPageQuerySchema, slicePage } from '../../http/pagination.js';
import { MANAGERS, STAFF } from '../../http/roles.js';
import { idParamsSchema } from '../../http/validation.js';
import { getEmploymentHistory } from './employment.service.js';
import { deletePayRate, listPayRates, setPayRate } from './payRates.service.js';

export const routes = [
  {
    method: 'get',
    path: '/employees/:id/employment-history',
    summary: "Get an employee's employment periods and dated worker type, payroll treatment and city",
    roles: MANAGERS,
    params: idParamsSchema,
    handler: (context, { params }) => getEmploymentHistory(context, params.id),
  },
  {
    method: 'get',
    path: '/employees/:id/pay-rates',
    summary: "List an employee's dated pay rates, the latest first",
    roles: [...MANAGERS, ...STAFF],
    params: idParamsSchema,
    query: offsetPageQuerySchema,
    handler: async (context, { params, query }) => {
      assertEmployeeAccess(context, params.id);
      return slicePage(await listPayRates(context, params.id), query);
    },
  },
  {
    method: 'post',
    path: '/employees/:id/pay-rates',
    summary: 'Set the pay rate from a date; the next run pays the difference for approved months',
    roles: MANAGERS,
    params: idParamsSchema,
    body: payRateSchema,
    status: 201,
    handler: (context, { params, body }) => setPayRate(context, params.id, body),
  },
  {
    method: 'delete',
    path: '/employees/:id/pay-rates/:effectiveFrom',
    summary: 'Delete a pay change',
    roles: MANAGERS,
    params: idParamsSchema.extend({ effectiveFrom: dateSchema }),
    handler: (context, { params }) => deletePayRate(context, params.id, params.effectiveFrom),
  },
];
