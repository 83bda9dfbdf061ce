import { calendarYearSchema } from '@lingban/domain/calendar/schemas';
import { ADMINS, MANAGERS } from '../../http/roles.js';
import { completeCalendarYear, getCalendarYear } from './calendar.service.js';

export const routes = [
  {
    method: 'get',
    path: '/calendar-years/:year',
    summary: 'Get the type of each day of a year',
    roles: MANAGERS,
    params: calendarYearSchema,
    handler: (context, { params }) => getCalendarYear(context, params.year),
  },
  {
    method: 'post',
    path: '/calendar-years/:year/complete',
    summary: "Confirm that a year's holidays have been entered",
    roles: ADMINS,
    params: calendarYearSchema,
    handler: (context, { params }) => completeCalendarYear(context, params.year),
  },
];
