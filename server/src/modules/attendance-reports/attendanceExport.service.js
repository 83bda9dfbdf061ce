import { toBusinessTime } from '@lingban/domain/dates';
import { writeSpreadsheet } from '../../adapters/spreadsheets/writeSpreadsheet.js';
import { translateMessage } from '../../i18n/translate.js';
import { finalizeAttendance } from '../attendance-days/recalculation.service.js';
import { selectExportedDays } from './attendanceReports.queries.js';
import {
  calculateSummaries,
  resolveSummaryFilter,
  sumByPartner,
  WORK_TIME_FIELDS,
} from './attendanceSummaries.service.js';

const COUNT_FIELDS = ['lateCount', 'lateMin', 'earlyCount', 'missingCount', 'absentCount'];

function toHours(minutes) {
  return Number((minutes / 60).toFixed(2));
}

function convertToHours(row, fields) {
  return { ...row, ...Object.fromEntries(fields.map(field => [field, toHours(row[field])])) };
}

function* generateDayRows(employeeDays, language) {
  for (const { employeeName, daysJson } of employeeDays) {
    yield* JSON.parse(daysJson).map(day => ({
      ...day,
      employeeName,
      status: translateMessage(language, `attendance_status_${day.status}`),
      firstInAt: day.firstInAt && toBusinessTime(day.firstInAt),
      lastOutAt: day.lastOutAt && toBusinessTime(day.lastOutAt),
      workedMin: toHours(day.workedMin),
    }));
  }
}

/** Returns a workbook of the month's totals per employee, its days, and its totals per partner. */
export async function exportAttendance(context, query) {
  const { db, language } = context;
  await finalizeAttendance(context);
  const filter = await resolveSummaryFilter(context, query);
  const summaries = await calculateSummaries(context, filter);
  const employeeDays = await selectExportedDays(db, filter);

  const getLabel = key => translateMessage(language, `attendance_export_${key}`, query);
  const buildColumns = (type, keys) => keys.map(key => ({ key, type, header: getLabel(key) }));
  return writeSpreadsheet(getLabel('fileName'), [
    {
      name: getLabel('summarySheet'),
      columns: [
        ...buildColumns('text', ['employeeName', 'departmentName', 'partnerName']),
        ...buildColumns('number', ['workedDayCount', ...WORK_TIME_FIELDS, 'leaveMin', ...COUNT_FIELDS]),
      ],
      rows: summaries.map(summary => convertToHours(summary, [...WORK_TIME_FIELDS, 'leaveMin'])),
    },
    {
      name: getLabel('daySheet'),
      columns: [
        ...buildColumns('text', ['employeeName']),
        ...buildColumns('date', ['date']),
        ...buildColumns('text', ['status', 'firstInAt', 'lastOutAt']),
        ...buildColumns('number', ['workedMin', 'lateMin', 'earlyMin']),
      ],
      rows: generateDayRows(employeeDays, language),
    },
    {
      name: getLabel('partnerSheet'),
      columns: [
        ...buildColumns('text', ['partnerName']),
        ...buildColumns('number', ['employeeCount', ...WORK_TIME_FIELDS]),
      ],
      rows: sumByPartner(summaries).map(totals => convertToHours(totals, WORK_TIME_FIELDS)),
    },
  ]);
}
