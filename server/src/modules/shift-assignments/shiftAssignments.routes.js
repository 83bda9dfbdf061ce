import {
  copyWeekSchema,
  scheduleEditsSchema,
  scheduleScopeSchema,
} from '@lingban/domain/scheduling/scheduleSchemas';
import { checkDateRange } from '@lingban/domain/validation/dateRange';
import { dateSchema, idSchema, makeOptional } from '@lingban/domain/validation/fields';
import { assertEmployeeAccess } from '../../http/authentication.js';
import { buildPageQuerySchema } from '../../http/pagination.js';
import { MANAGERS, STAFF } from '../../http/roles.js';
import { discardDrafts } from './drafts.service.js';
import { listShiftAssignments, saveShiftAssignments } from './shiftAssignments.service.js';
import { copyPreviousWeek } from './weekCopy.service.js';

export const routes = [
  {
    method: 'get',
    path: '/shift-assignments',
    summary: 'List shift assignments; a worker gets only their own published ones',
    roles: [...MANAGERS, ...STAFF],
    query: buildPageQuerySchema(idSchema, dateSchema, idSchema).extend({
      employeeId: makeOptional(idSchema),
      from: makeOptional(dateSchema),
      to: makeOptional(dateSchema),
    }),
    handler: (context, { query }) => {
      assertEmployeeAccess(context, query.employeeId ?? context.actor.employeeId);
      return listShiftAssignments(context, query);
    },
  },
  {
    method: 'post',
    path: '/shift-assignments',
    summary: 'Clear the days in removals, then add assignments, as drafts; all or none',
    roles: MANAGERS,
    body: scheduleEditsSchema,
    status: 201,
    handler: (context, { body }) => saveShiftAssignments(context, body),
  },
  {
    method: 'post',
    path: '/shift-assignments/copy-week',
    summary: "Fill a week's unassigned days from the week before",
    roles: MANAGERS,
    body: copyWeekSchema,
    handler: (context, { body }) => copyPreviousWeek(context, body),
  },
  {
    method: 'post',
    path: '/shift-assignments/discard',
    summary: 'Discard the drafts of a period',
    roles: MANAGERS,
    body: scheduleScopeSchema.check(checkDateRange(366)),
    handler: (context, { body }) => discardDrafts(context, body),
  },
];
