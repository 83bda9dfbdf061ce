import { calendarDaysSchema } from '@lingban/domain/calendar/schemas';
import {
  attendanceRuleChangesSchema,
  shiftTemplateChangesSchema,
} from '@lingban/domain/scheduling/ruleSchemas';
import { scheduleScopeSchema } from '@lingban/domain/scheduling/scheduleSchemas';
import { checkDateRange } from '@lingban/domain/validation/dateRange';
import { ADMINS, MANAGERS } from '../../http/roles.js';
import { idParamsSchema } from '../../http/validation.js';
import { publishSchedule } from './publishing.service.js';
import { updateAttendanceRule, updateCalendarDays, updateShiftTemplate } from './ruleChanges.service.js';

export const routes = [
  {
    method: 'post',
    path: '/shift-assignments/publish',
    summary: 'Publish the drafts of a period and notify the employees concerned',
    roles: MANAGERS,
    body: scheduleScopeSchema.check(checkDateRange(366)),
    handler: (context, { body }) => publishSchedule(context, body),
  },
  {
    method: 'patch',
    path: '/attendance-rules/:id',
    summary: 'Change an attendance rule, leaving past days alone',
    roles: ADMINS,
    params: idParamsSchema,
    body: attendanceRuleChangesSchema,
    handler: (context, { params, body }) => updateAttendanceRule(context, params.id, body),
  },
  {
    method: 'patch',
    path: '/shift-templates/:id',
    summary: 'Change a shift template, for the shifts that have not started',
    roles: MANAGERS,
    params: idParamsSchema,
    body: shiftTemplateChangesSchema,
    handler: (context, { params, body }) => updateShiftTemplate(context, params.id, body),
  },
  {
    method: 'put',
    path: '/calendar-days',
    summary: 'Set the type of calendar days',
    roles: ADMINS,
    body: calendarDaysSchema,
    handler: (context, { body }) => updateCalendarDays(context, body.days),
  },
];
