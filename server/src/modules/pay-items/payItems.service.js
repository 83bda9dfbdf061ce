import { groupBy } from '@lingban/domain/collections';
import { findSeveranceExemption } from '@lingban/domain/contributions/cityRates';
import { getMonth, getMonthEnd, getMonthStart } from '@lingban/domain/dates';
import { findEmploymentTerms } from '@lingban/domain/payroll/earnedItems';
import { ConflictError, requireRecord, ValidationError } from '../../http/errors.js';
import { buildPage } from '../../http/pagination.js';
import { describeChanges, recordAuditEntries } from '../audit/audit.service.js';
import { listContributionRates } from '../contribution-rates/contributionRates.service.js';
import { invalidatePayroll } from '../payroll-invalidations/payrollInvalidations.service.js';
import {
  deletePayItemRows,
  findPayItem,
  insertPayItems,
  selectEmploymentTerms,
  selectPayItemPage,
  selectPayItemsBySource,
  selectPayItemsInMonths,
  updatePayItemRow,
} from './payItems.queries.js';

export async function getPayItem({ db }, payItemId) {
  return requireRecord(await findPayItem(db, payItemId));
}

export async function listPayItems({ db }, query) {
  return buildPage(await selectPayItemPage(db, query), query.limit, payItem => [payItem.sequenceNumber]);
}

/** `filters` is `{ employeeIds, fromMonth, toMonth }`. */
export function listPayItemsInMonths({ db }, filters) {
  return selectPayItemsInMonths(db, filters);
}

function getTaxExemptAmount({ kind, month, taxExemptAmount }, taxCity, companyRates) {
  if (kind !== 'severance') {
    return null;
  }
  const exemptAmount = taxExemptAmount ?? findSeveranceExemption(companyRates, taxCity, getMonthEnd(month));
  if (!exemptAmount) {
    throw new ValidationError('severance_exemption_unknown', {}, { field: 'taxExemptAmount' });
  }
  return exemptAmount;
}

async function buildPayItemRows(context, payItems) {
  const terms = await selectEmploymentTerms(
    context.db,
    payItems.map(payItem => payItem.employeeId),
  );
  const termsByEmployee = groupBy(terms, row => row.employeeId);
  const companyRates = await listContributionRates(context);
  return payItems.map(payItem => {
    const { name, payrollTreatment, taxCity } = findEmploymentTerms(
      requireRecord(termsByEmployee.get(payItem.employeeId)),
      payItem.month,
    );
    if (payrollTreatment === 'excluded') {
      throw new ValidationError('pay_item_employee_excluded', { name }, { field: 'employeeId' });
    }
    return {
      ...payItem,
      toMonth: payItem.isRecurring ? (payItem.toMonth ?? null) : null,
      taxExemptAmount: getTaxExemptAmount(payItem, taxCity, companyRates),
    };
  });
}

function buildInvalidationRange({ employeeId, month, isRecurring }) {
  return { employeeId, from: getMonthStart(month), to: isRecurring ? undefined : getMonthStart(month) };
}

function buildAuditValues({ amount = null, month = null, toMonth = null } = {}) {
  return { amount, month, toMonth };
}

/** Each change is `{ before?, after? }`. */
async function recordPayItemChanges(context, action, changes) {
  await invalidatePayroll(context, changes.flatMap(Object.values).map(buildInvalidationRange));
  await recordAuditEntries(
    context,
    changes.map(({ before, after }) => {
      const { id, name, employeeId } = after ?? before;
      return {
        action,
        recordType: 'pay_item',
        recordId: id,
        recordName: name,
        employeeId,
        changes: describeChanges(buildAuditValues(before), buildAuditValues(after)),
      };
    }),
  );
}

/** Each of `payItems` is an output of payItemSchema. Returns the IDs of those that were added. */
export async function createPayItems(context, payItems) {
  const rows = await insertPayItems(context.db, await buildPayItemRows(context, payItems));
  await recordPayItemChanges(
    context,
    'pay_item_created',
    rows.map(row => ({ after: row })),
  );
  return rows.map(row => row.id);
}

/** An approved recurring item can still be ended, and an item of another module can be moved to another month. */
function assertFieldsEditable({ status, sourceReference }, changedFields) {
  if (status !== 'pending' && changedFields.some(field => field !== 'toMonth')) {
    throw new ConflictError('pay_item_approved');
  }
  if (sourceReference && changedFields.some(field => field !== 'month')) {
    throw new ConflictError('pay_item_has_source');
  }
}

export async function updatePayItem(context, payItemId, fields) {
  await context.db.acquireLock('payroll');
  const before = await getPayItem(context, payItemId);
  const [row] = await buildPayItemRows(context, [fields]);
  assertFieldsEditable(before, Object.keys(describeChanges(before, row)));
  await updatePayItemRow(context.db, payItemId, row);
  const after = await getPayItem(context, payItemId);
  await recordPayItemChanges(context, 'pay_item_updated', [{ before, after }]);
  return after;
}

async function deletePayItems(context, payItems) {
  await deletePayItemRows(
    context.db,
    payItems.map(payItem => payItem.id),
  );
  await recordPayItemChanges(
    context,
    'pay_item_deleted',
    payItems.map(payItem => ({ before: payItem })),
  );
}

export async function deletePayItem(context, payItemId) {
  await context.db.acquireLock('payroll');
  const payItem = await getPayItem(context, payItemId);
  assertFieldsEditable(payItem, Object.keys(payItem));
  await deletePayItems(context, [payItem]);
}

/**
 * Adds one-off items for records of other modules, at most once per `sourceReference`. Each is
 * `{ employeeId, kind, name, amount, sourceReference, month?, taxExemptAmount? }`; `month` defaults to this month.
 */
export async function createSourcedPayItems(context, payItems) {
  await createPayItems(
    context,
    payItems.map(payItem => ({
      ...payItem,
      month: payItem.month ?? getMonth(context.today),
      isRecurring: false,
    })),
  );
}

/** Deletes the items that no approved run holds, and leaves the others. */
export async function deleteSourcedPayItems(context, sourceReferences) {
  await context.db.acquireLock('payroll');
  const payItems = await selectPayItemsBySource(context.db, sourceReferences);
  await deletePayItems(
    context,
    payItems.filter(payItem => payItem.status === 'pending'),
  );
}

/** Returns a Map of source reference to "pending", "approved" or "paid". */
export async function getPayItemStatuses({ db }, sourceReferences) {
  const payItems = await selectPayItemsBySource(db, sourceReferences);
  return new Map(payItems.map(({ sourceReference, status }) => [sourceReference, status]));
}
