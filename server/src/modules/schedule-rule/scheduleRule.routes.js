import { scheduleRuleSchema } from '@lingban/domain/scheduling/ruleSchemas';
import { MANAGERS } from '../../http/roles.js';
import { getScheduleRule, saveScheduleRule } from './scheduleRule.service.js';

export const routes = [
  {
    method: 'get',
    path: '/schedule-rule',
    summary: 'Get the limits on consecutive days and rest',
    roles: MANAGERS,
    handler: context => getScheduleRule(context),
  },
  {
    method: 'put',
    path: '/schedule-rule',
    summary: 'Set the limits on consecutive days and rest',
    roles: MANAGERS,
    body: scheduleRuleSchema,
    handler: (context, { body }) => saveScheduleRule(context, body),
  },
];
