import { MANAGER_ROLES } from '@lingban/domain/accounts/roles';
import { getAttendanceCounts } from '../../attendance-reports/dailyAttendance.service.js';

export const attendanceWidget = {
  roles: MANAGER_ROLES,
  isVisibleByDefault: true,
  loadData: context => getAttendanceCounts(context, context.today),
};
