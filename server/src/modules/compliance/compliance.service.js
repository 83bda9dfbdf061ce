import { splitIntoBatches } from '@lingban/domain/collections';
import { buildAlertSortKey } from '@lingban/domain/compliance/alerts';
import { waitForAll } from '../../db/waitForAll.js';
import { buildPage } from '../../http/pagination.js';
import { refreshCachedRows } from '../caches/caches.service.js';
import { listContributionRates } from '../contribution-rates/contributionRates.service.js';
import { describeAlert } from './alertDescriptions.js';
import {
  deleteCompanyAlerts,
  deleteEmployeeAlerts,
  insertAlerts,
  selectAlertPage,
} from './cachedAlerts.queries.js';
import { listCompanyAlerts } from './companyAlerts.service.js';
import { listEmploymentAlerts, loadCurrentEmployees } from './employmentAlerts.service.js';
import { listOverduePayAlerts } from './overduePay.service.js';
import { findNextDayFinish } from './workingHours.queries.js';
import { listWorkingHourAlerts } from './workingHours.service.js';

// Bounds the memory of a refresh.
const INSERT_BATCH_SIZE = 1000;

/** Returns the alerts of `employeeIds`, or of everyone if it is undefined. */
async function listEmployeeAlerts(context, employeeIds) {
  const [companyRates, employeesById] = await waitForAll([
    listContributionRates(context),
    loadCurrentEmployees(context, employeeIds),
  ]);
  // The first two queue their statements before the third starts to calculate.
  const alertLists = await waitForAll([
    listWorkingHourAlerts(context, employeesById, employeeIds),
    listOverduePayAlerts(context, employeesById, employeeIds),
    listEmploymentAlerts(context, [...employeesById.values()], companyRates),
  ]);
  return alertLists.flat();
}

async function storeAlerts({ db, today }, alerts) {
  const rows = alerts.map(alert => ({
    sortKey: buildAlertSortKey(alert, today),
    kind: alert.kind,
    employeeId: alert.employee?.id,
    alert,
  }));
  for (const batch of splitIntoBatches(rows, INSERT_BATCH_SIZE)) {
    await insertAlerts(db, batch);
  }
}

export function refreshEmployeeAlerts(context) {
  const { db } = context;
  return refreshCachedRows(context, 'employee_alerts', async employeeIds => {
    const alerts = await listEmployeeAlerts({ ...context, db: db.prepared }, employeeIds);
    await deleteEmployeeAlerts(db, employeeIds);
    await storeAlerts(context, alerts);
    return { expiresAt: await findNextDayFinish(db) };
  });
}

export function refreshCompanyAlerts(context) {
  return refreshCachedRows(context, 'company_alerts', async () => {
    await deleteCompanyAlerts(context.db);
    await storeAlerts(context, await listCompanyAlerts(context));
    return { expiresAt: null };
  });
}

export async function refreshComplianceAlerts(context) {
  // Each takes a lock, so the order is fixed.
  await refreshEmployeeAlerts(context);
  await refreshCompanyAlerts(context);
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
