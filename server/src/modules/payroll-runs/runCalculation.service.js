// The caller of these functions holds the "payroll" lock.
import { createHash, randomUUID } from 'node:crypto';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { splitIntoBatches } from '@lingban/domain/collections';
import { getEarlierDate, getMonth, getMonthStart } from '@lingban/domain/dates';
import { findEmploymentTerms } from '@lingban/domain/payroll/earnedItems';
import { calculatePayLine } from '@lingban/domain/payroll/payLine';
import { buildPayMonth } from '@lingban/domain/payroll/paySegments';
import { finalizeAttendance } from '../attendance-days/recalculation.service.js';
import { getCompanyCalendar } from '../calendar/calendar.service.js';
import { listContributionRates } from '../contribution-rates/contributionRates.service.js';
import { listInvalidations } from '../payroll-invalidations/payrollInvalidations.service.js';
import { selectCandidateIds } from './payInputs.queries.js';
import { loadPayInputs } from './payInputs.service.js';
import { deleteRunLines, insertPayLines } from './payLines.queries.js';
import { selectApprovedRuns, updateRunCalculation } from './payrollRuns.queries.js';
import { processBatches } from './processBatches.js';
import { selectRunSummary } from './runSummary.queries.js';

// Bounds the memory of a calculation, whatever the size of the company.
const BATCH_SIZE = 250;

async function loadRunInputs(context, run) {
  await finalizeAttendance(context, { employeeIds: run.employeeIds ?? undefined });
  const calendar = await getCompanyCalendar(context);
  const approvedRuns = await selectApprovedRuns(context.db);
  const taxMonth = getMonth(run.payDate);
  const payMonths = new Map();

  function getPayMonth(month) {
    if (!payMonths.has(month)) {
      payMonths.set(month, buildPayMonth(calendar, month));
    }
    return payMonths.get(month);
  }

  return {
    ...run,
    taxMonth,
    getPayMonth,
    approvedRuns,
    approvedRunIds: approvedRuns.map(({ id }) => id),
    closedMonths: approvedRuns.filter(({ kind }) => kind === 'regular').map(({ month }) => month),
    companyRates: await listContributionRates(context),
    // Off-cycle runs in the same January are parts of the company's first payroll.
    skipsOpeningBalances:
      taxMonth.endsWith('-01') &&
      approvedRuns.every(({ kind, payDate }) => kind === 'off_cycle' && getMonth(payDate) === taxMonth),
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

async function loadBatch(context, run, employeeIds) {
  // Read before the inputs, so that a change committed in between leaves a newer revision behind.
  const invalidations = await listInvalidations(context, employeeIds, run.month);
  return { invalidations, inputs: await loadPayInputs(context, run, employeeIds, invalidations) };
}

async function calculateBatch(run, { invalidations, inputs }) {
  const lines = [];
  for (const { employee, monthPlans } of inputs) {
    const line = calculatePayLine(run, employee, monthPlans);
    if (line) {
      lines.push({
        employeeId: employee.id,
        json: JSON.stringify(buildLineRow(run, employee, line)),
        breakdownJson: JSON.stringify(line.breakdown),
        firstMonth: monthPlans.map(plan => plan.month).reduce(getEarlierDate),
      });
    }
    // Lets the queries of the adjacent batches, and other requests, proceed.
    await yieldToEventLoop();
  }
  return { invalidations, lines };
}

/**
 * Calculates every line, and awaits `onBatch({ lines, invalidations })` for each batch of employees, where a
 * line has `employeeId`, `json` and `breakdownJson`. Returns the `fingerprint` of the lines and the
 * `firstMonth` calculated.
 */
async function calculateRun(context, storedRun, onBatch) {
  const run = await loadRunInputs(context, storedRun);
  const candidateIds = run.employeeIds ?? (await selectCandidateIds(context.db, run.getPayMonth(run.month)));
  const hash = createHash('sha256').update(run.payDate);
  let firstMonth = run.month;

  await processBatches(splitIntoBatches(candidateIds, BATCH_SIZE), {
    readBatch: employeeIds => loadBatch({ ...context, db: context.db.prepared }, run, employeeIds),
    transformBatch: batch => calculateBatch(run, batch),
    writeBatch: batch => {
      for (const line of batch.lines) {
        hash.update(line.json + line.breakdownJson);
        firstMonth = getEarlierDate(firstMonth, line.firstMonth);
      }
      return onBatch(batch);
    },
  });
  return { fingerprint: hash.digest('hex'), firstMonth };
}

/** Replaces a draft's lines. Each employee's line keeps its ID, and the revision changes only if a line does. */
export async function storeCalculation(context, run) {
  const { db } = context;
  const lineIds = new Map((await deleteRunLines(db, run.id)).map(({ employeeId, id }) => [employeeId, id]));
  const { fingerprint, firstMonth } = await calculateRun(context, run, ({ lines }) =>
    insertPayLines(
      db,
      run,
      lines.map(line => ({ id: lineIds.get(line.employeeId) ?? randomUUID(), ...line })),
    ),
  );
  const summary = { ...(await selectRunSummary(db, run)), fromDate: getMonthStart(firstMonth) };
  await updateRunCalculation(db, { ...run, fingerprint, summary });
}

/** Calculates a draft again without storing it. Returns `isCurrent`, and the invalidations of each batch. */
export async function verifyCalculation(context, run) {
  const invalidationBatches = [];
  const { fingerprint } = await calculateRun(context, run, ({ invalidations }) =>
    invalidationBatches.push(invalidations),
  );
  return { isCurrent: fingerprint === run.fingerprint, invalidationBatches };
}
