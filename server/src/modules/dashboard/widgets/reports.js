import { MANAGER_ROLES } from '@lingban/domain/accounts/roles';
import { getLabourCostReport } from '../../reports/labourCost.service.js';
import { getOvertimeReport, getRecruitingReport, getTurnoverReport } from '../../reports/reports.service.js';

export const labourCostWidget = {
  roles: MANAGER_ROLES,
  isVisibleByDefault: true,
  loadData: getLabourCostReport,
};
export const turnoverWidget = {
  roles: MANAGER_ROLES,
  isVisibleByDefault: false,
  loadData: getTurnoverReport,
};
export const overtimeWidget = {
  roles: MANAGER_ROLES,
  isVisibleByDefault: false,
  loadData: getOvertimeReport,
};
export const recruitingWidget = {
  roles: MANAGER_ROLES,
  isVisibleByDefault: false,
  loadData: getRecruitingReport,
};
