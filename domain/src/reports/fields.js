export const OVERTIME_FIELDS = ['workdayOvertimeMin', 'restDayOvertimeMin', 'holidayOvertimeMin'];
export const FUNNEL_FIELDS = ['appliedCount', 'interviewCount', 'offerCount', 'hiredCount'];
