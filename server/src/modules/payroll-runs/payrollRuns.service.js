import {
  addMonthsToDate,
  getLaterDate,
  getMonth,
  getMonthEnd,
  getMonthStart,
  getYear,
} from '@lingban/domain/dates';
import { formatCity } from '@lingban/domain/employees/cities';
import { formatMonth } from '@lingban/domain/formatting';
import { calculateAverageWage } from '@lingban/domain/payroll/averageWage';
import { BLOCKER_CODES } from '@lingban/domain/payroll/lineReview';
import { openingBalanceSchema } from '@lingban/domain/tax/schemas';
import { ConflictError, NotFoundError, requireRecord, ValidationError } from '../../http/errors.js';
import { buildPage } from '../../http/pagination.js';
import { translateMessage } from '../../i18n/translate.js';
import { describeChanges, recordAuditEntry } from '../audit/audit.service.js';
import { getEmployee } from '../employees/employees.service.js';
import { saveOpeningBalances } from '../pay-settings/openingBalances.service.js';
import { invalidatePayroll } from '../payroll-invalidations/payrollInvalidations.service.js';
import {
  selectEmploymentPeriods,
  selectPaidMonths,
  selectPayees,
  selectPayRates,
} from './payInputs.queries.js';
import { selectBlockedLines } from './payLines.queries.js';
import {
  deleteRunRow,
  findEquivalentRun,
  findRun,
  findStoredRun,
  insertRun,
  selectRunPage,
} from './payrollRuns.queries.js';
import { storeCalculation } from './runCalculation.service.js';
import { selectExcludedEmployeePage } from './runSummary.queries.js';

function buildRun(language, { summary, ...run }) {
  const { blockerCounts, ...totals } = summary;
  const cityNames = (summary.citiesWithoutRates ?? []).map(city => formatCity(city, language));
  const blockers = BLOCKER_CODES.filter(code => blockerCounts[code]).map(code => {
    const employeeCount = blockerCounts[code];
    return {
      code,
      employeeCount,
      message: translateMessage(language, `payroll_blocker_${code}`, { employeeCount, cityNames }),
    };
  });
  return { ...run, ...totals, taxMonth: getMonth(run.payDate), blockers };
}

export async function getPayrollRun({ db, language }, runId) {
  return buildRun(language, requireRecord(await findRun(db, runId)));
}

export async function listPayrollRuns({ db, language }, query) {
  const runs = (await selectRunPage(db, query)).map(run => buildRun(language, run));
  return buildPage(runs, query.limit, run => [run.month, run.sequenceNumber]);
}

export async function listExcludedEmployees({ db }, runId, query) {
  const employees = await selectExcludedEmployeePage(
    db,
    requireRecord(await findStoredRun(db, runId)),
    query,
  );
  return buildPage(employees, query.limit, employee => [employee.namePinyin, employee.id]);
}

export function recordRunAuditEntry(context, action, run, changes) {
  const recordName = formatMonth(run.month, context.language);
  return recordAuditEntry(context, {
    action,
    recordType: 'payroll_run',
    recordId: run.id,
    recordName,
    changes,
  });
}

/** Takes the "payroll" lock and returns the stored draft. A given `revision` must be its current one. */
export async function lockDraft({ db }, runId, revision) {
  await db.acquireLock('payroll');
  const run = requireRecord(await findStoredRun(db, runId));
  if (run.state !== 'draft') {
    throw new ConflictError('payroll_run_locked');
  }
  if (revision !== undefined && revision !== run.revision) {
    throw new ConflictError('payroll_run_changed');
  }
  return run;
}

async function calculateDraft(context, run, newPayDate) {
  const payDate = newPayDate ?? run.payDate;
  if (payDate < getMonthStart(run.month)) {
    throw new ValidationError('pay_date_too_early', {}, { field: 'payDate' });
  }
  if (payDate !== run.payDate) {
    await recordRunAuditEntry(context, 'payroll_pay_date_changed', run, describeChanges(run, { payDate }));
  }
  await storeCalculation(context, { ...run, payDate });
  return getPayrollRun(context, run.id);
}

/** Returns the distinct IDs in the database's order. */
async function listExistingEmployeeIds(db, employeeIds) {
  const payees = await selectPayees(db, employeeIds);
  if (payees.length < new Set(employeeIds).size) {
    throw new NotFoundError();
  }
  return payees.map(payee => payee.id);
}

/** A run reads an earlier month only if it is marked, and final pay may also hold the previous month. */
async function invalidateFinalPayMonths(context, { employeeIds, throughDate }) {
  const periods = await selectEmploymentPeriods(context.db, employeeIds);
  await invalidatePayroll(
    context,
    periods
      .filter(({ exitDate }) => exitDate === throughDate)
      .map(({ employeeId }) => ({ employeeId, from: addMonthsToDate(throughDate, -1), to: throughDate })),
  );
}

/**
 * `fields` is `{ month, payDate?, kind?, employeeIds?, throughDate? }`. Returns the calculated draft.
 * Repeating the request recalculates the same draft.
 */
export async function createPayrollRun(context, fields) {
  const { db, today } = context;
  const { month, kind = 'regular' } = fields;
  const throughDate = fields.throughDate ?? getMonthEnd(month);
  const employeeIds = kind === 'off_cycle' ? await listExistingEmployeeIds(db, fields.employeeIds) : null;
  const scope = { kind, month, throughDate, employeeIds };

  await db.acquireLock('payroll');
  let run = await findEquivalentRun(db, scope);
  if (!run) {
    run = await insertRun(db, { ...scope, payDate: fields.payDate ?? getLaterDate(throughDate, today) });
    await recordRunAuditEntry(context, 'payroll_run_created', run);
  }
  if (run.state !== 'draft') {
    throw new ConflictError('payroll_month_approved', { month }, { field: 'month' });
  }
  if (kind === 'off_cycle') {
    await invalidateFinalPayMonths(context, scope);
  }
  return calculateDraft(context, run, fields.payDate);
}

export async function recalculatePayrollRun(context, runId, { payDate }) {
  return calculateDraft(context, await lockDraft(context, runId), payDate);
}

export async function deletePayrollRun(context, runId) {
  const run = await lockDraft(context, runId);
  await deleteRunRow(context.db, runId);
  await recordRunAuditEntry(context, 'payroll_run_deleted', run);
}

export async function setZeroOpeningBalances(context, runId, { revision }) {
  const run = await lockDraft(context, runId, revision);
  const lines = await selectBlockedLines(context.db, runId, 'missing_opening_balance');
  await saveOpeningBalances(
    context,
    lines.map(({ employeeId }) => openingBalanceSchema.parse({ employeeId, taxYear: getYear(run.payDate) })),
  );
  return calculateDraft(context, run);
}

/** A confirmation holds only while the line's net stays the same. */
export async function confirmNegativeNets(context, runId, { revision }) {
  const run = await lockDraft(context, runId, revision);
  const lines = await selectBlockedLines(context.db, runId, 'negative_net');
  const confirmedNets = {
    ...run.confirmedNets,
    ...Object.fromEntries(lines.map(line => [line.employeeId, line.net])),
  };
  await recordRunAuditEntry(context, 'negative_nets_confirmed', run);
  return calculateDraft(context, { ...run, confirmedNets });
}

/** Returns `{ averageMonthlyWage, averageWithoutOvertime, lastMonthWage }` for the 12 months that end by `date`. */
export async function getAverageMonthlyWage(context, employeeId, date) {
  const { hireDate } = await getEmployee(context, employeeId);
  return calculateAverageWage({
    date,
    hireDate,
    payRates: await selectPayRates(context.db, [employeeId]),
    paidMonths: await selectPaidMonths(context.db, employeeId),
  });
}
