import { sumContributions } from '@lingban/domain/payroll/payLine';
import { requireRecord } from '../../http/errors.js';
import { buildPage } from '../../http/pagination.js';
import { describeChanges, recordAuditEntry } from '../audit/audit.service.js';
import { describePaymentReason } from '../payments/payments.service.js';
import { describePayslipItems } from './itemDescriptions.js';
import { selectContributionOverrides, selectLineBreakdowns } from './payInputs.queries.js';
import {
  deleteContributionOverride,
  findPayLine,
  insertContributionOverride,
  selectApprovedLinePage,
  selectRunLinePage,
} from './payLines.queries.js';
import { findStoredRun, selectApprovedRuns } from './payrollRuns.queries.js';
import { getPayrollRun, lockDraft } from './payrollRuns.service.js';
import { storeCalculation } from './runCalculation.service.js';

function buildLine(language, { reasonCode, reasonDetail, ...line }) {
  const isFailed = line.payStatus === 'failed';
  return {
    ...line,
    failureReason: isFailed ? describePaymentReason(language, { reasonCode, reasonDetail }) : null,
  };
}

export async function listRunLines({ db, language }, runId, query) {
  requireRecord(await findStoredRun(db, runId));
  const lines = (await selectRunLinePage(db, runId, query)).map(row => buildLine(language, row));
  return buildPage(lines, query.limit, line => [line.namePinyin, line.id]);
}

export async function listApprovedLines({ db, language }, employeeId, query) {
  const lines = (await selectApprovedLinePage(db, employeeId, query)).map(row => buildLine(language, row));
  return buildPage(lines, query.limit, line => [line.approvalNumber]);
}

/** Returns a line with its explained `items`, without an access check. */
export async function getPayLine({ db, language }, payLineId) {
  const row = requireRecord(await findPayLine(db, payLineId));
  const { breakdown, ...line } = buildLine(language, row);
  return { ...line, items: describePayslipItems(language, { ...line, breakdown }) };
}

/** Adds the contributions of the line's whole month, across runs, and HR's override of them. */
export async function getPayLineForReview(context, payLineId) {
  const { db } = context;
  const line = await getPayLine(context, payLineId);
  const { employeeId, month, runId } = line;
  const runIds = [runId, ...(await selectApprovedRuns(db)).map(run => run.id)];
  const monthItems = (await selectLineBreakdowns(db, { [employeeId]: [month] }, runIds))
    .flatMap(({ breakdown }) => breakdown.months)
    .flatMap(entry => (entry.month === month ? entry.items : []));
  const overrides = await selectContributionOverrides(db, [employeeId]);
  return {
    ...line,
    monthContributions: sumContributions(monthItems),
    contributionOverride: overrides.find(override => override.month === month) ?? null,
  };
}

/** Sets the contributions of a draft line's month, or restores the calculated ones if `override` is null. */
export async function setContributionOverride(context, payLineId, override) {
  const { db } = context;
  const line = requireRecord(await findPayLine(db, payLineId));
  const run = await lockDraft(context, line.runId);
  await deleteContributionOverride(db, line);
  if (override) {
    await insertContributionOverride(db, line, override);
  }
  await recordAuditEntry(context, {
    action: override ? 'contributions_overridden' : 'contribution_override_removed',
    recordType: 'pay_line',
    recordId: payLineId,
    employeeId: line.employeeId,
    changes: describeChanges(line, override ?? {}),
  });
  await storeCalculation(context, run);
  return getPayrollRun(context, run.id);
}
