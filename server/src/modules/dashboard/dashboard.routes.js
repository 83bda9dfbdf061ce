import { dashboardLayoutSchema } from '@lingban/domain/dashboard/layout';
import { MANAGERS } from '../../http/roles.js';
import { getDashboard, saveDashboardLayout } from './dashboard.service.js';

const DASHBOARD_ROLES = [...MANAGERS, 'interviewer'];

export const routes = [
  {
    method: 'get',
    path: '/dashboard',
    summary: "Get the caller's layout and the data of its visible widgets",
    roles: DASHBOARD_ROLES,
    handler: context => getDashboard(context),
  },
  {
    method: 'put',
    path: '/dashboard/layout',
    summary: "Save the order and visibility of the caller's widgets",
    roles: DASHBOARD_ROLES,
    body: dashboardLayoutSchema,
    handler: (context, { body }) => saveDashboardLayout(context, body.layout),
  },
];
