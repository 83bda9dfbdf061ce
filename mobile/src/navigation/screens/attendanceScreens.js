import { AttendanceSummaryScreen } from '../../screens/admin/attendance/AttendanceSummaryScreen';
import { DailyAttendanceScreen } from '../../screens/admin/attendance/DailyAttendanceScreen';
import { LeaveTypeFormScreen } from '../../screens/admin/attendance/LeaveTypeFormScreen';
import { LeaveTypesScreen } from '../../screens/admin/attendance/LeaveTypesScreen';
import { PartnerHoursScreen } from '../../screens/admin/attendance/PartnerHoursScreen';
import { AttendanceDayScreen } from '../../screens/employee/attendance/AttendanceDayScreen';
import { AttendanceMonthScreen } from '../../screens/employee/attendance/AttendanceMonthScreen';
import { ClockInScreen } from '../../screens/employee/clock/ClockInScreen';

export const attendanceScreens = {
  management: {
    AttendanceSummary: AttendanceSummaryScreen,
    DailyAttendance: DailyAttendanceScreen,
    EmployeeAttendance: AttendanceMonthScreen,
    LeaveTypeForm: LeaveTypeFormScreen,
    LeaveTypes: LeaveTypesScreen,
    PartnerHours: PartnerHoursScreen,
  },
  shared: {
    AttendanceDay: AttendanceDayScreen,
    ClockIn: ClockInScreen,
    MyAttendance: AttendanceMonthScreen,
  },
};
