import { MANAGER_ROLES } from '@lingban/domain/accounts/roles';
import { listComplianceAlerts } from '../../compliance/compliance.service.js';

const MAX_LISTED_ALERTS = 3;

export const complianceWidget = {
  roles: MANAGER_ROLES,
  isVisibleByDefault: true,
  loadData: context => listComplianceAlerts(context, { limit: MAX_LISTED_ALERTS }),
};
