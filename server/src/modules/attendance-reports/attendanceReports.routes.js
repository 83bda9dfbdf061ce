import { DAILY_FILTERS } from '@lingban/domain/attendance/schemas';
import {
  buildTextSchema,
  dateSchema,
  idSchema,
  makeOptional,
  monthSchema,
} from '@lingban/domain/validation/fields';
import { z } from 'zod';
import { assertEmployeeAccess } from '../../http/authentication.js';
import {
  buildPageQuerySchema,
  offsetPageQuerySchema,
  searchSchema,
  slicePage,
} from '../../http/pagination.js';
import { respondWithFile } from '../../http/responses.js';
import { MANAGERS, STAFF } from '../../http/roles.js';
import { idParamsSchema } from '../../http/validation.js';
import { exportAttendance } from './attendanceExport.service.js';
import { getEmployeeMonth, listPartnerHours, listSummaries } from './attendanceSummaries.service.js';
import { getAttendanceCounts, listDailyAttendance } from './dailyAttendance.service.js';
import { getDayDetail } from './dayDetail.service.js';

const employeePageSchema = buildPageQuerySchema(buildTextSchema(400), idSchema).extend({
  search: searchSchema,
});
const summaryFilterFields = {
  month: monthSchema,
  departmentId: makeOptional(idSchema),
  partnerId: makeOptional(idSchema),
};

export const routes = [
  {
    method: 'get',
    path: '/daily-attendance',
    summary: 'List everyone who is expected or recorded on a date',
    roles: MANAGERS,
    query: employeePageSchema.extend({ date: dateSchema, status: makeOptional(z.enum(DAILY_FILTERS)) }),
    handler: (context, { query }) => listDailyAttendance(context, query),
  },
  {
    method: 'get',
    path: '/daily-attendance/counts',
    summary: "Count a date's attendance by status",
    roles: MANAGERS,
    query: z.object({ date: dateSchema }),
    handler: (context, { query }) => getAttendanceCounts(context, query.date),
  },
  {
    method: 'get',
    path: '/attendance-summaries',
    summary: "List a month's attendance totals per employee",
    roles: MANAGERS,
    query: employeePageSchema.extend(summaryFilterFields),
    handler: (context, { query }) => listSummaries(context, query),
  },
  {
    method: 'get',
    path: '/attendance-summaries/export',
    summary: "Export a month's attendance as .xlsx",
    roles: MANAGERS,
    query: z.object(summaryFilterFields),
    handler: async (context, { query }) => respondWithFile(await exportAttendance(context, query)),
  },
  {
    method: 'get',
    path: '/partner-hours',
    summary: "List a month's hours per partner",
    roles: MANAGERS,
    query: offsetPageQuerySchema.extend({ month: monthSchema }),
    handler: async (context, { query }) => slicePage(await listPartnerHours(context, query.month), query),
  },
  {
    method: 'get',
    path: '/employees/:id/attendance-months/:month',
    summary: "Get an employee's days, totals and comprehensive balances for a month",
    roles: [...MANAGERS, ...STAFF],
    params: idParamsSchema.extend({ month: monthSchema }),
    handler: (context, { params }) => {
      assertEmployeeAccess(context, params.id);
      return getEmployeeMonth(context, params.id, params.month);
    },
  },
  {
    method: 'get',
    path: '/employees/:id/attendance-days/:date',
    summary: "Get an employee's day with its shifts, clock events and requests",
    roles: [...MANAGERS, ...STAFF],
    params: idParamsSchema.extend({ date: dateSchema }),
    handler: (context, { params }) => {
      assertEmployeeAccess(context, params.id);
      return getDayDetail(context, params.id, params.date);
    },
  },
];
