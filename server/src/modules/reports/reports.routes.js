import { makeOptional, monthSchema } from '@lingban/domain/validation/fields';
import { z } from 'zod';
import { MANAGERS } from '../../http/roles.js';
import { getLabourCostBreakdown, getLabourCostReport } from './labourCost.service.js';
import {
  getAllReports,
  getOvertimeReport,
  getRecruitingReport,
  getTurnoverReport,
} from './reports.service.js';

export const routes = [
  {
    method: 'get',
    path: '/reports',
    summary: 'Get the labour cost, turnover, overtime and recruiting reports',
    roles: MANAGERS,
    handler: context => getAllReports(context),
  },
  {
    method: 'get',
    path: '/reports/labour-cost',
    summary: 'Get 12 months of wages, employer contributions and gig fees',
    roles: MANAGERS,
    handler: context => getLabourCostReport(context),
  },
  {
    method: 'get',
    path: '/reports/labour-cost/breakdown',
    summary: 'Get the labour cost of one month, or of the last 12, by department and by worker type',
    roles: MANAGERS,
    query: z.object({ month: makeOptional(monthSchema) }),
    handler: (context, { query }) => getLabourCostBreakdown(context, query.month),
  },
  {
    method: 'get',
    path: '/reports/turnover',
    summary: 'Get 12 months of headcount, joiners and leavers',
    roles: MANAGERS,
    handler: context => getTurnoverReport(context),
  },
  {
    method: 'get',
    path: '/reports/overtime',
    summary: 'Get 12 months of overtime minutes and pay',
    roles: MANAGERS,
    handler: context => getOvertimeReport(context),
  },
  {
    method: 'get',
    path: '/reports/recruiting',
    summary: 'Get the recruiting funnel for the applications of 12 months',
    roles: MANAGERS,
    handler: context => getRecruitingReport(context),
  },
];
