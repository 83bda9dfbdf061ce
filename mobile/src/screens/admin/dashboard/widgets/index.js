import { AttendanceWidget } from './AttendanceWidget';
import { HeadcountWidget } from './HeadcountWidget';
import { InterviewsWidget } from './InterviewsWidget';
import { SetupWidget } from './SetupWidget';
import { StaffChangesWidget } from './StaffChangesWidget';
import { TasksWidget } from './TasksWidget';

/** Each component receives the server's `data` for its key, and the text `dashboard.widgets.<key>` as `title`. */
export const WIDGET_COMPONENTS = {
  attendance: AttendanceWidget,
  headcount: HeadcountWidget,
  interviews: InterviewsWidget,
  setup: SetupWidget,
  staffChanges: StaffChangesWidget,
  tasks: TasksWidget,
};
