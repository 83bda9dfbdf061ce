/** Returns hours with at most one decimal. */
export function toHours(minutes) {
  return Math.round(minutes / 6) / 10;
}

export function sumOvertimeMin({ workdayOvertimeMin, restDayOvertimeMin, holidayOvertimeMin }) {
  return workdayOvertimeMin + restDayOvertimeMin + holidayOvertimeMin;
}
