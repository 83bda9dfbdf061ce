import { attendanceWidget } from './attendance.js';
import { headcountWidget } from './headcount.js';
import { interviewsWidget } from './interviews.js';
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
  interviews: interviewsWidget,
  headcount: headcountWidget,
  staffChanges: staffChangesWidget,
};
