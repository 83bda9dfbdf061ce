import { getMonth } from '@lingban/domain/dates';
import { calculateSettlement } from '@lingban/domain/exits/settlement';
import { ConflictError, NotFoundError } from '../../http/errors.js';
import { buildPage } from '../../http/pagination.js';
import { describeChanges, recordAuditEntry } from '../audit/audit.service.js';
import { buildEmployeeAuditEntry, lockEmployee } from '../employees/employees.service.js';
import {
  createPayrollRun,
  getPayrollRun,
  recalculatePayrollRun,
} from '../payroll-runs/payrollRuns.service.js';
import { findExit, selectExitPage, updateExitRow } from './exits.queries.js';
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
  return buildPage(await selectExitPage(db, query), query.limit, exit => [exit.exitDate, exit.employeeId]);
}

async function getSettlementStatus(context, exit) {
  if (!exit.settlement) {
    return 'suggested';
  }
  return (await isSettlementApproved(context, exit)) ? 'approved' : 'confirmed';
}

export async function getExit(context, employeeId) {
  const { draftRunId, finalRunId, ...storedExit } = requireExit(await findExit(context.db, employeeId));
  const exit = { ...storedExit, ...(await getCityWages(context, storedExit)) };
  const runId = draftRunId ?? finalRunId;
  return {
    ...exit,
    settlement: exit.isOnPayroll ? (exit.settlement ?? (await suggestSettlement(context, exit))) : null,
    settlementStatus: await getSettlementStatus(context, exit),
    finalPayRun: runId && (await getPayrollRun(context, runId)),
  };
}

function buildAuditValues(settlement) {
  return { severance: settlement?.severance.amount, unusedLeavePay: settlement?.unusedLeave.amount };
}

/** Turns severance and unused leave into pay items of the exit month. Nothing is paid before HR confirms. */
export async function confirmSettlement(context, employeeId, inputs) {
  const exit = await lockExit(context, employeeId);
  assertOnPayroll(exit);
  if (await isSettlementApproved(context, exit)) {
    throw new ConflictError('exit_settlement_approved');
  }
  const settlement = calculateSettlement({ ...exit, ...(await getCityWages(context, exit)) }, inputs);
  await replaceSettlementItems(context, exit, settlement);
  await updateExitRow(context.db, { ...exit, settlement, isClosed: false });
  if (exit.draftRunId) {
    await recalculatePayrollRun(context, exit.draftRunId, {});
  }
  const changes = describeChanges(buildAuditValues(exit.settlement), buildAuditValues(settlement));
  await recordAuditEntry(context, buildEmployeeAuditEntry('exit_settlement_confirmed', employeeId, changes));
  return getExit(context, employeeId);
}

/** Returns the draft of an off-cycle run through the last day. Repeating the request recalculates it. */
export async function prepareFinalPay(context, employeeId) {
  const exit = await lockExit(context, employeeId);
  assertOnPayroll(exit);
  if (!exit.settlement) {
    throw new ConflictError('exit_settlement_unconfirmed');
  }
  const run = await createPayrollRun(context, {
    kind: 'off_cycle',
    month: getMonth(exit.exitDate),
    throughDate: exit.exitDate,
    employeeIds: [employeeId],
  });
  if (run.lineCount === 0) {
    throw new ConflictError('exit_nothing_to_pay', { name: exit.name });
  }
  return run;
}
