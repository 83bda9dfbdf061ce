import { attendanceWidget } from './attendance.js';
import { complianceWidget } from './compliance.js';
import { headcountWidget } from './headcount.js';
import { interviewsWidget } from './interviews.js';
import { labourCostWidget, overtimeWidget, recruitingWidget, turnoverWidget } from './reports.js';
import { setupWidget } from './setup.js';
import { staffChangesWidget } from './staffChanges.js';
import { tasksWidget } from './tasks.js';

/**
 * The widgets in their default order. Each is `{ roles, isVisibleByDefault, loadData(context) }`, and the app
 * has a component and a title under the same key.
 */
export const WIDGETS = {
  setup: setupWidget,
  attendance: attendanceWidget,
  tasks: tasksWidget,
  compliance: complianceWidget,
  interviews: interviewsWidget,
  headcount: headcountWidget,
  staffChanges: staffChangesWidget,
  labourCost: labourCostWidget,
  turnover: turnoverWidget,
  overtime: overtimeWidget,
  recruiting: recruitingWidget,
};
