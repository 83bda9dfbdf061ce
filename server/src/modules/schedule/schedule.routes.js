import { scheduleScopeSchema } from '@lingban/domain/scheduling/scheduleSchemas';
import { checkDateRange, dateRangeSchema } from '@lingban/domain/validation/dateRange';
import { buildTextSchema, idSchema } from '@lingban/domain/validation/fields';
import { buildPageQuerySchema, searchSchema } from '../../http/pagination.js';
import { MANAGERS, STAFF } from '../../http/roles.js';
import { reviewDrafts } from './draftReview.service.js';
import { getScheduleSummary, listOwnShifts, listScheduleRows } from './schedule.service.js';

const MAX_DAY_COUNT = 62;

export const routes = [
  {
    method: 'get',
    path: '/schedule',
    summary: "List each employee's assigned and default shifts, drafts included",
    roles: MANAGERS,
    query: buildPageQuerySchema(buildTextSchema(400), idSchema)
      .extend({ ...scheduleScopeSchema.shape, search: searchSchema })
      .check(checkDateRange(MAX_DAY_COUNT)),
    handler: (context, { query }) => listScheduleRows(context, query),
  },
  {
    method: 'get',
    path: '/schedule/summary',
    summary: "Get a period's daily totals and draft count",
    roles: MANAGERS,
    query: scheduleScopeSchema.check(checkDateRange(MAX_DAY_COUNT)),
    handler: (context, { query }) => getScheduleSummary(context, query),
  },
  {
    method: 'get',
    path: '/schedule/draft-review',
    summary: "Count a period's drafts and list their working-hour warnings",
    roles: MANAGERS,
    query: scheduleScopeSchema.check(checkDateRange(MAX_DAY_COUNT)),
    handler: (context, { query }) => reviewDrafts(context, query),
  },
  {
    method: 'get',
    path: '/my-shifts',
    summary: "List the caller's published and default shifts by day",
    roles: STAFF,
    query: dateRangeSchema.check(checkDateRange(MAX_DAY_COUNT)),
    handler: (context, { query }) => listOwnShifts(context, query),
  },
];
