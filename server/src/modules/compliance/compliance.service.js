import { splitIntoBatches } from '@lingban/domain/collections';
import { buildAlertSortKey } from '@lingban/domain/compliance/alerts';
import { waitForAll } from '../../db/waitForAll.js';
import { buildPage } from '../../http/pagination.js';
import { refreshCachedRows } from '../caches/caches.service.js';
import { listMissingCalendarYears } from '../calendar/calendar.service.js';
import { listContributionRates } from '../contribution-rates/contributionRates.service.js';
import { describeAlert } from './alertDescriptions.js';
import { deleteAlerts, insertAlerts, selectAlertPage } from './cachedAlerts.queries.js';
import {
  listEmploymentAlerts,
  listWorkforceAlerts,
  loadCurrentEmployees,
} from './employmentAlerts.service.js';
import { listOverduePayAlerts } from './overduePay.service.js';
import { findNextDayFinish } from './workingHours.queries.js';
import { listWorkingHourAlerts } from './workingHours.service.js';

// Bounds the memory of a refresh.
const INSERT_BATCH_SIZE = 1000;

async function listCompanyAlerts(context, employees, companyRates) {
  const years = await listMissingCalendarYears(context);
  return [
    ...years.map(year => ({ kind: 'calendar_year_missing', dueDate: `${year - 1}-12-31`, year })),
    ...listWorkforceAlerts(employees, companyRates, context.today),
  ];
}

/** Returns the alerts of `employeeIds`. Without `employeeIds`, returns those of everyone and of the company. */
async function calculateAlerts(context, employeeIds) {
  const [companyRates, employeesById] = await waitForAll([
    listContributionRates(context),
    loadCurrentEmployees(context, employeeIds),
  ]);
  const employees = [...employeesById.values()];
  // The first two queue their statements before the third starts to calculate.
  const alertLists = await waitForAll([
    listWorkingHourAlerts(context, employeesById, employeeIds),
    listOverduePayAlerts(context, employeesById, employeeIds),
    listEmploymentAlerts(context, employees, companyRates),
    employeeIds ? [] : listCompanyAlerts(context, employees, companyRates),
  ]);
  return alertLists.flat();
}

export function refreshComplianceAlerts(context) {
  const { db, today } = context;
  return refreshCachedRows(context, 'compliance_alerts', async employeeIds => {
    const rows = (await calculateAlerts({ ...context, db: db.prepared }, employeeIds)).map(alert => ({
      sortKey: buildAlertSortKey(alert, today),
      kind: alert.kind,
      employeeId: alert.employee?.id,
      alert,
    }));
    await deleteAlerts(db, employeeIds);
    for (const batch of splitIntoBatches(rows, INSERT_BATCH_SIZE)) {
      await insertAlerts(db, batch);
    }
    return { expiresAt: await findNextDayFinish(db) };
  });
}

/** Returns a page of the current alerts, with their `totalCount`. */
export async function listComplianceAlerts(context, { kind, search, limit, cursor }) {
  const { db } = context;
  await refreshComplianceAlerts(context);
  const [{ rows, totalCount }, companyRates] = await waitForAll([
    selectAlertPage(db, { kind, search, cursor, limit }),
    listContributionRates(context),
  ]);
  const { items, nextCursor } = buildPage(rows, limit, row => [row.sortKey]);
  return { items: items.map(row => describeAlert(context, row, companyRates)), nextCursor, totalCount };
}
