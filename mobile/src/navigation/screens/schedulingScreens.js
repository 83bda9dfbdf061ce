import { AttendanceRuleFormScreen } from '../../screens/admin/rules/AttendanceRuleFormScreen';
import { AttendanceRuleScreen } from '../../screens/admin/rules/AttendanceRuleScreen';
import { AttendanceRulesScreen } from '../../screens/admin/rules/AttendanceRulesScreen';
import { HolidayCalendarScreen } from '../../screens/admin/rules/HolidayCalendarScreen';
import { ShiftTemplatesScreen } from '../../screens/admin/rules/ShiftTemplatesScreen';
import { ScheduleScreen } from '../../screens/admin/scheduling/ScheduleScreen';
import { ShiftEntryScreen } from '../../screens/admin/scheduling/ShiftEntryScreen';
import { MyShiftsScreen } from '../../screens/employee/shifts/MyShiftsScreen';

export const schedulingScreens = {
  management: {
    AttendanceRule: AttendanceRuleScreen,
    AttendanceRuleForm: AttendanceRuleFormScreen,
    AttendanceRules: AttendanceRulesScreen,
    HolidayCalendar: HolidayCalendarScreen,
    Schedule: ScheduleScreen,
    ShiftEntry: ShiftEntryScreen,
    ShiftTemplates: ShiftTemplatesScreen,
  },
  shared: { MyShifts: MyShiftsScreen },
};
