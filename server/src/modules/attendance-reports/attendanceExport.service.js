import { toBusinessTime } from '@lingban/domain/dates';
import { writeSpreadsheet } from '../../adapters/spreadsheets/writeSpreadsheet.js';
import { translateMessage } from '../../i18n/translate.js';
import { finalizeAttendance } from '../attendance-days/recalculation.service.js';
import { selectExportedDays } from './attendanceReports.queries.js';
import { calculateSummaries, resolveSummaryFilter, sumByPartner } from './attendanceSummaries.service.js';

const HOUR_FIELDS = [
  'workedMin',
  'regularMin',
  'workdayOvertimeMin',
  'restDayOvertimeMin',
  'holidayOvertimeMin',
];
const COUNT_FIELDS = ['lateCount', 'lateMin', 'earlyCount', 'missingCount', 'absentCount'];

function toHours(minutes) {
  return Number((minutes / 60).toFixed(2));
}

function convertToHours(row, fields) {
  return { ...row, ...Object.fromEntries(fields.map(field => [field, toHours(row[field])])) };
}

function* generateDayRows(days, language) {
  for (const day of days) {
    yield {
      ...day,
      status: translateMessage(language, `attendance_status_${day.status}`),
      firstInAt: day.firstInAt && toBusinessTime(day.firstInAt),
      lastOutAt: day.lastOutAt && toBusinessTime(day.lastOutAt),
      workedMin: toHours(day.workedMin),
    };
  }
}

/** Returns a workbook of the month's totals per employee, its days, and its totals per partner. */
export async function exportAttendance(context, query) {
  const { db, language } = context;
  await finalizeAttendance(context);
  const filter = await resolveSummaryFilter(context, query);
  const summaries = await calculateSummaries(context, filter);
  const days = await selectExportedDays(db, filter);

  const getLabel = key => translateMessage(language, `attendance_export_${key}`, query);
  const buildColumns = (type, keys) => keys.map(key => ({ key, type, header: getLabel(key) }));
  return writeSpreadsheet(getLabel('fileName'), [
    {
      name: getLabel('summarySheet'),
      columns: [
        ...buildColumns('text', ['employeeName', 'departmentName', 'partnerName']),
        ...buildColumns('number', ['workedDayCount', ...HOUR_FIELDS, 'leaveMin', ...COUNT_FIELDS]),
      ],
      rows: summaries.map(summary => convertToHours(summary, [...HOUR_FIELDS, 'leaveMin'])),
    },
    {
      name: getLabel('daySheet'),
      columns: [
        ...buildColumns('text', ['employeeName']),
        ...buildColumns('date', ['date']),
        ...buildColumns('text', ['status', 'firstInAt', 'lastOutAt']),
        ...buildColumns('number', ['workedMin', 'lateMin', 'earlyMin']),
      ],
      rows: generateDayRows(days, language),
    },
    {
      name: getLabel('partnerSheet'),
      columns: [
        ...buildColumns('text', ['partnerName']),
        ...buildColumns('number', ['employeeCount', ...HOUR_FIELDS]),
      ],
      rows: sumByPartner(summaries).map(totals => convertToHours(totals, HOUR_FIELDS)),
    },
  ]);
}
