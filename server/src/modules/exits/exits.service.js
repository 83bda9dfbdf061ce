import { getMonth } from '@lingban/domain/dates';
import { calculateSettlement } from '@lingban/domain/exits/settlement';
import { ConflictError, NotFoundError } from '../../http/errors.js';
import { buildPage } from '../../http/pagination.js';
import { describeChanges, recordAuditEntry } from '../audit/audit.service.js';
import { buildEmployeeAuditEntry, lockEmployee } from '../employees/employees.service.js';
import {
  createPayrollRun,
  deletePayrollRun,
  getPayrollRun,
  recalculatePayrollRun,
} from '../payroll-runs/payrollRuns.service.js';
import { findExit, selectExitKeyPage, selectSortedExits, updateExitRow } from './exits.queries.js';
import {
  getCityWages,
  isSettlementApproved,
  replaceSettlementItems,
  suggestSettlement,
} from './settlements.service.js';

function requireExit(exit) {
  if (!exit) {
    throw new NotFoundError('exit_not_found');
  }
  return exit;
}

/** Locks the employee and payroll, so that no run is approved meanwhile. Returns undefined if there is no exit. */
export async function findExitForUpdate(context, employeeId) {
  await lockEmployee(context, employeeId);
  await context.db.acquireLock('payroll');
  return findExit(context.db, employeeId);
}

export async function lockExit(context, employeeId) {
  return requireExit(await findExitForUpdate(context, employeeId));
}

export function assertOnPayroll({ isOnPayroll, name }) {
  if (!isOnPayroll) {
    throw new ConflictError('exit_not_on_payroll', { name });
  }
}

export async function listExits({ db }, query) {
  const keys = await selectExitKeyPage(db, query);
  // nextCursor comes from the keys, because an exit can be cancelled before the rows are read.
  const { items, nextCursor } = buildPage(keys, query.limit, key => [key.exitDate, key.employeeId]);
  const periodIds = items.map(key => key.periodId);
  return { items: await selectSortedExits(db, periodIds), nextCursor };
}

/** A settlement is outdated if pay or leave records have changed since HR confirmed it. */
async function getSettlementStatus(context, exit, suggestion) {
  if (!exit.settlement) {
    return 'suggested';
  }
  if (await isSettlementApproved(context, exit)) {
    return 'approved';
  }
  return !exit.finalRunId && exit.settlement.suggestedTotal !== suggestion.total ? 'outdated' : 'confirmed';
}

/** Adds the city's wages, the `suggestion` that today's records give, and the `settlementStatus`. */
async function assessExit(context, storedExit) {
  const exit = { ...storedExit, ...(await getCityWages(context, storedExit)) };
  const suggestion = await suggestSettlement(context, exit);
  return { ...exit, suggestion, settlementStatus: await getSettlementStatus(context, exit, suggestion) };
}

export async function getExit(context, employeeId) {
  const storedExit = requireExit(await findExit(context.db, employeeId));
  const { draftRunId, finalRunId, ...exit } = await assessExit(context, storedExit);
  const runId = draftRunId ?? finalRunId;
  return {
    ...exit,
    settlement: exit.isOnPayroll ? (exit.settlement ?? exit.suggestion) : null,
    finalPayRun: runId && (await getPayrollRun(context, runId)),
  };
}

function buildAuditValues(settlement) {
  return { severance: settlement?.severance.amount, unusedLeavePay: settlement?.unusedLeave.amount };
}

/** Turns severance and unused leave into pay items of the exit month. Nothing is paid before HR confirms. */
export async function confirmSettlement(context, employeeId, inputs) {
  const exit = await assessExit(context, await lockExit(context, employeeId));
  assertOnPayroll(exit);
  if (exit.settlementStatus === 'approved') {
    throw new ConflictError('exit_settlement_approved');
  }
  const settlement = { ...calculateSettlement(exit, inputs), suggestedTotal: exit.suggestion.total };
  await replaceSettlementItems(context, exit, settlement);
  await updateExitRow(context.db, { ...exit, settlement, isClosed: false });
  if (exit.draftRunId) {
    await recalculatePayrollRun(context, exit.draftRunId, {});
  }
  const changes = describeChanges(buildAuditValues(exit.settlement), buildAuditValues(settlement));
  await recordAuditEntry(context, buildEmployeeAuditEntry('exit_settlement_confirmed', employeeId, changes));
  return getExit(context, employeeId);
}

async function recordPayCovered(context, exit) {
  if (exit.exitDate > context.today) {
    throw new ConflictError('exit_nothing_to_pay', { name: exit.name });
  }
  await updateExitRow(context.db, { ...exit, isPayCovered: true });
}

/**
 * Returns the draft of an off-cycle run through the last day, or undefined if nothing is left to pay.
 * Repeating the request recalculates it.
 */
export async function prepareFinalPay(context, employeeId) {
  const exit = await assessExit(context, await lockExit(context, employeeId));
  assertOnPayroll(exit);
  if (!exit.settlement) {
    throw new ConflictError('exit_settlement_unconfirmed');
  }
  if (exit.settlementStatus === 'outdated') {
    throw new ConflictError('exit_settlement_outdated');
  }
  const run = await createPayrollRun(context, {
    kind: 'off_cycle',
    month: getMonth(exit.exitDate),
    throughDate: exit.exitDate,
    employeeIds: [employeeId],
  });
  if (run.lineCount === 0) {
    await recordPayCovered(context, exit);
    await deletePayrollRun(context, run.id);
    return undefined;
  }
  return run;
}
