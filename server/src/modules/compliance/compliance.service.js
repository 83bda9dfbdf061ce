import { sortAlerts } from '@lingban/domain/compliance/alerts';
import { waitForAll } from '../../db/waitForAll.js';
import { slicePage } from '../../http/pagination.js';
import { listMissingCalendarYears } from '../calendar/calendar.service.js';
import { listContributionRates } from '../contribution-rates/contributionRates.service.js';
import { describeAlert } from './alertDescriptions.js';
import { searchEmployeeIds } from './compliance.queries.js';
import { listEmploymentAlerts, loadCurrentEmployees } from './employmentAlerts.service.js';
import { listOverduePayAlerts } from './overduePay.service.js';
import { listWorkingHourAlerts } from './workingHours.service.js';

async function listCalendarAlerts(context) {
  const years = await listMissingCalendarYears(context);
  return years.map(year => ({ kind: 'calendar_year_missing', dueDate: `${year - 1}-12-31`, year }));
}

async function listAllAlerts(context, companyRates) {
  const employeesById = await loadCurrentEmployees(context);
  // The first two queue their statements before the third starts to calculate.
  const [workingHourAlerts, overduePayAlerts, employmentAlerts, calendarAlerts] = await waitForAll([
    listWorkingHourAlerts(context, employeesById),
    listOverduePayAlerts(context, employeesById),
    listEmploymentAlerts(context, [...employeesById.values()], companyRates),
    listCalendarAlerts(context),
  ]);
  return [...employmentAlerts, ...workingHourAlerts, ...overduePayAlerts, ...calendarAlerts];
}

/** Calculates the alerts from the current records, and returns a page of them with their `totalCount`. */
export async function listComplianceAlerts(context, { kind, search, limit, cursor }) {
  const companyRates = await listContributionRates(context);
  const matchingIds = search && new Set(await searchEmployeeIds(context.db, search));
  const alerts = (await listAllAlerts(context, companyRates)).filter(
    alert => (!kind || alert.kind === kind) && (!search || matchingIds.has(alert.employee?.id)),
  );
  const { items, nextCursor } = slicePage(sortAlerts(alerts, context.today), { limit, cursor });
  return {
    items: items.map(alert => describeAlert(context, alert, companyRates)),
    nextCursor,
    totalCount: alerts.length,
  };
}
