import { LabourCostSection } from '../../reports/LabourCostSection';
import { OvertimeSection } from '../../reports/OvertimeSection';
import { RecruitingFunnelSection } from '../../reports/RecruitingFunnelSection';
import { TurnoverSection } from '../../reports/TurnoverSection';
import { AttendanceWidget } from './AttendanceWidget';
import { ComplianceWidget } from './ComplianceWidget';
import { HeadcountWidget } from './HeadcountWidget';
import { InterviewsWidget } from './InterviewsWidget';
import { SetupWidget } from './SetupWidget';
import { StaffChangesWidget } from './StaffChangesWidget';
import { TasksWidget } from './TasksWidget';

/** Each component receives the server's `data` for its key, and the text `dashboard.widgets.<key>` as `title`. */
export const WIDGET_COMPONENTS = {
  attendance: AttendanceWidget,
  compliance: ComplianceWidget,
  headcount: HeadcountWidget,
  interviews: InterviewsWidget,
  labourCost: LabourCostSection,
  overtime: OvertimeSection,
  recruiting: RecruitingFunnelSection,
  setup: SetupWidget,
  staffChanges: StaffChangesWidget,
  tasks: TasksWidget,
  turnover: TurnoverSection,
};
