// The caller of these functions holds the "payroll" lock.
import { createHash, randomUUID } from 'node:crypto';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { groupBy, splitIntoBatches } from '@lingban/domain/collections';
import { getEarlierDate, getMonth, getMonthStart } from '@lingban/domain/dates';
import { findEmploymentTerms } from '@lingban/domain/payroll/earnedItems';
import { calculatePayLine } from '@lingban/domain/payroll/payLine';
import { buildPayMonth } from '@lingban/domain/payroll/paySegments';
import { processBatches } from '../../db/processBatches.js';
import { waitForAll } from '../../db/waitForAll.js';
import { finalizeAttendance } from '../attendance-days/recalculation.service.js';
import { getCompanyCalendar } from '../calendar/calendar.service.js';
import { listContributionRates } from '../contribution-rates/contributionRates.service.js';
import { listInvalidations } from '../payroll-invalidations/payrollInvalidations.service.js';
import { selectCandidateIds } from './payInputs.queries.js';
import { loadPayInputs } from './payInputs.service.js';
import { deleteRunLines, insertPayLines } from './payLines.queries.js';
import { selectApprovedRuns, updateRunCalculation } from './payrollRuns.queries.js';
import { selectRunSummary } from './runSummary.queries.js';

// Bounds the memory of a calculation, whatever the size of the company.
const BATCH_SIZE = 125;
const LINES_PER_YIELD = 8;

async function loadRunInputs(context, run) {
  await finalizeAttendance(context, { employeeIds: run.employeeIds ?? undefined });
  const [calendar, approvedRuns, companyRates] = await waitForAll([
    getCompanyCalendar(context),
    selectApprovedRuns(context.db),
    listContributionRates(context),
  ]);
  const taxMonth = getMonth(run.payDate);
  const payMonths = new Map();

  function getPayMonth(month) {
    if (!payMonths.has(month)) {
      payMonths.set(month, buildPayMonth(calendar, month));
    }
    return payMonths.get(month);
  }

  return {
    taxMonth,
    getPayMonth,
    approvedRuns,
    approvedRunIds: approvedRuns.map(({ id }) => id),
    closedMonths: approvedRuns.filter(({ kind }) => kind === 'regular').map(({ month }) => month),
    companyRates,
    // Off-cycle runs in the same January are parts of the company's first payroll.
    skipsOpeningBalances:
      taxMonth.endsWith('-01') &&
      approvedRuns.every(({ kind, payDate }) => kind === 'off_cycle' && getMonth(payDate) === taxMonth),
    // Last, because properties after a leading spread make V8 discard the optimized calculation on each run.
    ...run,
  };
}

function buildLineRow(run, employee, line) {
  const { workerType, taxCity } = findEmploymentTerms(employee.terms, run.month);
  const { months } = line.breakdown;
  return {
    employeeId: employee.id,
    employeeName: employee.name,
    namePinyin: employee.namePinyin,
    departmentId: employee.departmentId,
    departmentName: employee.departmentName,
    workerType,
    taxCity,
    itemMonths: months.map(({ month }) => month),
    payItemIds: months.flatMap(({ items }) => items.map(item => item.payItemId).filter(Boolean)),
    // Not stored. It changes the fingerprint when an account changes again after HR's review.
    payoutAccountChangedAt: employee.payoutAccountChangedAt,
    ...line,
    breakdown: undefined,
  };
}

function calculateSerializedLine(run, { employee, monthPlans }) {
  const line = calculatePayLine(run, employee, monthPlans);
  return (
    line && {
      employeeId: employee.id,
      json: JSON.stringify(buildLineRow(run, employee, line)),
      breakdownJson: JSON.stringify(line.breakdown),
      firstMonth: monthPlans.map(plan => plan.month).reduce(getEarlierDate),
    }
  );
}

async function calculateBatch(run, inputs) {
  const lines = [];
  for (const chunk of splitIntoBatches(inputs, LINES_PER_YIELD)) {
    lines.push(...chunk.map(input => calculateSerializedLine(run, input)));
    // Lets the queries of the adjacent batches, and other requests, proceed.
    await yieldToEventLoop();
  }
  return lines.filter(Boolean);
}

/**
 * Calculates every line, and awaits `storeLines(lines)` for each batch of employees, where a line has `employeeId`,
 * `json` and `breakdownJson`. Returns the `fingerprint` of the lines, the `firstMonth` calculated and the
 * `invalidations` that the lines cover.
 */
async function calculateRun(context, storedRun, storeLines) {
  const run = await loadRunInputs(context, storedRun);
  const candidateIds = run.employeeIds ?? (await selectCandidateIds(context.db, run.getPayMonth(run.month)));
  // Read before the inputs, so that a change committed in between leaves a newer revision behind.
  const invalidations = await listInvalidations(context, candidateIds, run.month);
  const invalidationsByEmployeeId = groupBy(invalidations, invalidation => invalidation.employeeId);
  const batchContext = { ...context, db: context.db.prepared };
  const hash = createHash('sha256').update(run.payDate);
  let firstMonth = run.month;

  await processBatches(splitIntoBatches(candidateIds, BATCH_SIZE), {
    readBatch: employeeIds => loadPayInputs(batchContext, run, employeeIds, invalidationsByEmployeeId),
    transformBatch: inputs => calculateBatch(run, inputs),
    writeBatch: async lines => {
      for (const line of lines) {
        hash.update(line.json).update(line.breakdownJson);
        firstMonth = getEarlierDate(firstMonth, line.firstMonth);
      }
      await storeLines?.(lines);
    },
  });
  return { fingerprint: hash.digest('hex'), firstMonth, invalidations };
}

/** Replaces a draft's lines. Each employee's line keeps its ID, and the revision changes only if a line does. */
export async function storeCalculation(context, run) {
  const { db } = context;
  const lineIds = new Map((await deleteRunLines(db, run.id)).map(({ employeeId, id }) => [employeeId, id]));
  const { fingerprint, firstMonth } = await calculateRun(context, run, lines =>
    insertPayLines(
      db,
      run,
      lines.map(line => ({ id: lineIds.get(line.employeeId) ?? randomUUID(), ...line })),
    ),
  );
  const summary = { ...(await selectRunSummary(db, run)), fromDate: getMonthStart(firstMonth) };
  await updateRunCalculation(db, { ...run, fingerprint, summary });
}

/** Calculates a draft again without storing it. Returns `isCurrent`, and the `invalidations` that it covers. */
export async function verifyCalculation(context, run) {
  const { fingerprint, invalidations } = await calculateRun(context, run);
  return { isCurrent: fingerprint === run.fingerprint, invalidations };
}
