import { PAYROLL_EXPORT_KINDS } from '@lingban/domain/payroll/schemas';
import { z } from 'zod';
import { respondWithFile } from '../../http/responses.js';
import { MANAGERS } from '../../http/roles.js';
import { idParamsSchema } from '../../http/validation.js';
import { exportPayrollRun } from './payrollExports.service.js';

export const routes = [
  {
    method: 'get',
    path: '/payroll-runs/:id/exports/:kind',
    summary: "Download a run's register, tax client sheet, contributions or cost by department",
    roles: MANAGERS,
    params: idParamsSchema.extend({ kind: z.enum(PAYROLL_EXPORT_KINDS) }),
    handler: async (context, { params }) =>
      respondWithFile(await exportPayrollRun(context, params.id, params.kind)),
  },
];
