import { contributionOverrideSchema } from '@lingban/domain/contributions/schemas';
import { disbursementSchema, retrySchema } from '@lingban/domain/payments/schemas';
import { BLOCKER_CODES, REVIEW_FLAGS } from '@lingban/domain/payroll/lineReview';
import {
  payrollRunSchema,
  recalculationSchema,
  revisionSchema,
  voidRunSchema,
} from '@lingban/domain/payroll/schemas';
import { buildTextSchema, idSchema, makeOptional, monthSchema } from '@lingban/domain/validation/fields';
import { z } from 'zod';
import { buildPageQuerySchema, searchSchema, sequenceIdSchema } from '../../http/pagination.js';
import { ADMINS, MANAGERS } from '../../http/roles.js';
import { idParamsSchema } from '../../http/validation.js';
import { getPayLineForReview, listRunLines, setContributionOverride } from './payLines.service.js';
import {
  confirmNegativeNets,
  createPayrollRun,
  deletePayrollRun,
  getPayrollRun,
  listExcludedEmployees,
  listPayrollRuns,
  recalculatePayrollRun,
  setZeroOpeningBalances,
} from './payrollRuns.service.js';
import { approvePayrollRun, isRunVoidable, voidPayrollRun } from './runApproval.service.js';
import { disbursePayrollRun, retryPayLine } from './runDisbursement.service.js';

const namePageQuerySchema = buildPageQuerySchema(buildTextSchema(400), idSchema);

export const routes = [
  {
    method: 'get',
    path: '/payroll-runs',
    summary: 'List payroll runs, latest month first',
    roles: MANAGERS,
    query: buildPageQuerySchema(monthSchema, sequenceIdSchema),
    handler: (context, { query }) => listPayrollRuns(context, query),
  },
  {
    method: 'post',
    path: '/payroll-runs',
    summary: 'Create a draft run, or recalculate the existing one',
    roles: MANAGERS,
    body: payrollRunSchema,
    status: 201,
    handler: (context, { body }) => createPayrollRun(context, body),
  },
  {
    method: 'get',
    path: '/payroll-runs/:id',
    summary: 'Get a run with its totals and blockers',
    roles: MANAGERS,
    params: idParamsSchema,
    handler: async (context, { params }) => ({
      ...(await getPayrollRun(context, params.id)),
      isVoidable: await isRunVoidable(context, params.id),
    }),
  },
  {
    method: 'delete',
    path: '/payroll-runs/:id',
    summary: 'Delete a draft run',
    roles: MANAGERS,
    params: idParamsSchema,
    handler: (context, { params }) => deletePayrollRun(context, params.id),
  },
  {
    method: 'get',
    path: '/payroll-runs/:id/lines',
    summary: "List a run's lines in pinyin order",
    roles: MANAGERS,
    params: idParamsSchema,
    query: namePageQuerySchema.extend({
      search: searchSchema,
      flag: makeOptional(z.enum(REVIEW_FLAGS)),
      blocker: makeOptional(z.enum(BLOCKER_CODES)),
      payStatus: makeOptional(z.enum(['pending', 'sent', 'failed'])),
    }),
    handler: (context, { params, query }) => listRunLines(context, params.id, query),
  },
  {
    method: 'get',
    path: '/payroll-runs/:id/excluded-employees',
    summary: 'List the people whom a run leaves out because a partner pays them',
    roles: MANAGERS,
    params: idParamsSchema,
    query: namePageQuerySchema,
    handler: (context, { params, query }) => listExcludedEmployees(context, params.id, query),
  },
  {
    method: 'post',
    path: '/payroll-runs/:id/recalculate',
    summary: 'Recalculate a draft, optionally with another pay date',
    roles: MANAGERS,
    params: idParamsSchema,
    body: recalculationSchema,
    handler: (context, { params, body }) => recalculatePayrollRun(context, params.id, body),
  },
  {
    method: 'post',
    path: '/payroll-runs/:id/zero-opening-balances',
    summary: 'Set every missing opening balance of a draft to zero',
    roles: MANAGERS,
    params: idParamsSchema,
    body: revisionSchema,
    handler: (context, { params, body }) => setZeroOpeningBalances(context, params.id, body),
  },
  {
    method: 'post',
    path: '/payroll-runs/:id/confirm-negative-nets',
    summary: 'Confirm that every negative net of a draft is carried forward',
    roles: MANAGERS,
    params: idParamsSchema,
    body: revisionSchema,
    handler: (context, { params, body }) => confirmNegativeNets(context, params.id, body),
  },
  {
    method: 'post',
    path: '/payroll-runs/:id/approve',
    summary: 'Approve and lock a draft, and publish its payslips',
    roles: MANAGERS,
    params: idParamsSchema,
    body: revisionSchema,
    handler: (context, { params, body }) => approvePayrollRun(context, params.id, body),
  },
  {
    method: 'post',
    path: '/payroll-runs/:id/void',
    summary: 'Void the latest approved run before any payment is attempted',
    roles: ADMINS,
    params: idParamsSchema,
    body: voidRunSchema,
    handler: (context, { params, body }) => voidPayrollRun(context, params.id, body),
  },
  {
    method: 'post',
    path: '/payroll-runs/:id/disburse',
    summary: 'Start paying the unpaid and failed lines of a run',
    roles: MANAGERS,
    params: idParamsSchema,
    body: disbursementSchema,
    handler: (context, { params, body }) => disbursePayrollRun(context, params.id, body),
  },
  {
    method: 'get',
    path: '/pay-lines/:id',
    summary: 'Get a pay line with the calculation of each item',
    roles: MANAGERS,
    params: idParamsSchema,
    handler: (context, { params }) => getPayLineForReview(context, params.id),
  },
  {
    method: 'post',
    path: '/pay-lines/:id/retry',
    summary: 'Retry the payment of a failed line',
    roles: MANAGERS,
    params: idParamsSchema,
    body: retrySchema,
    handler: (context, { params, body }) => retryPayLine(context, params.id, body),
  },
  {
    method: 'put',
    path: '/pay-lines/:id/contribution-override',
    summary: "Override the month's contributions of a draft line, and return the recalculated run",
    roles: MANAGERS,
    params: idParamsSchema,
    body: contributionOverrideSchema,
    handler: (context, { params, body }) => setContributionOverride(context, params.id, body),
  },
  {
    method: 'delete',
    path: '/pay-lines/:id/contribution-override',
    summary: "Restore a draft line's calculated contributions, and return the recalculated run",
    roles: MANAGERS,
    params: idParamsSchema,
    handler: (context, { params }) => setContributionOverride(context, params.id, null),
  },
];
