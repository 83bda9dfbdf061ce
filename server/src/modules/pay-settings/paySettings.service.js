import { randomUUID } from 'node:crypto';
import { getMonthStart } from '@lingban/domain/dates';
import { waitForAll } from '../../db/waitForAll.js';
import { ConflictError, requireRecord } from '../../http/errors.js';
import { recordAuditEntry } from '../audit/audit.service.js';
import { invalidatePayroll } from '../payroll-invalidations/payrollInvalidations.service.js';
import { selectOpeningBalances } from './openingBalances.queries.js';
import { buildSettingAuditEntry } from './paySettingAudit.js';
import {
  deleteContributionBaseRow,
  deleteTaxDeductionRow,
  insertTaxDeduction,
  selectBasicDeductions,
  selectContributionBases,
  selectTaxDeductions,
  upsertBasicDeduction,
  upsertContributionBase,
} from './paySettings.queries.js';

// These are claimed once per child. Every other category applies once per taxpayer.
const REPEATABLE_CATEGORIES = ['child_education', 'child_under_3'];

/** Every row of each list has an `employeeId`. */
export async function getPaySettings({ db }, employeeIds) {
  const [contributionBases, taxDeductions, basicDeductions, openingBalances] = await waitForAll([
    selectContributionBases(db, employeeIds),
    selectTaxDeductions(db, employeeIds),
    selectBasicDeductions(db, employeeIds),
    selectOpeningBalances(db, employeeIds),
  ]);
  return { contributionBases, taxDeductions, basicDeductions, openingBalances };
}

function invalidateBaseMonths(context, { employeeId, fromMonth }) {
  return invalidatePayroll(context, [{ employeeId, from: getMonthStart(fromMonth) }]);
}

export async function saveContributionBase(context, fields) {
  const base = await upsertContributionBase(context.db, fields);
  await invalidateBaseMonths(context, base);
  await recordAuditEntry(context, buildSettingAuditEntry('contribution_base_saved', { after: base }));
  return base;
}

export async function deleteContributionBase(context, baseId) {
  const base = requireRecord(await deleteContributionBaseRow(context.db, baseId));
  await invalidateBaseMonths(context, base);
  await recordAuditEntry(context, buildSettingAuditEntry('contribution_base_deleted', { before: base }));
}

async function assertDeductionUnclaimed(db, { employeeId, category, fromMonth, toMonth }) {
  const isClaimed = (await selectTaxDeductions(db, [employeeId])).some(
    other =>
      other.category === category &&
      (!toMonth || other.fromMonth <= toMonth) &&
      (!other.toMonth || other.toMonth >= fromMonth),
  );
  if (isClaimed && !REPEATABLE_CATEGORIES.includes(category)) {
    throw new ConflictError('tax_deduction_overlaps', {}, { field: 'fromMonth' });
  }
}

/** Replaces the deduction `deductionId`, if given. Cumulative withholding applies a change in the next run. */
export async function saveTaxDeduction(context, fields, deductionId) {
  const { db } = context;
  await db.acquireLock('tax_deductions');
  const before = deductionId && requireRecord(await deleteTaxDeductionRow(db, deductionId));
  await assertDeductionUnclaimed(db, fields);
  const after = await insertTaxDeduction(db, { ...fields, id: deductionId ?? randomUUID() });
  await recordAuditEntry(context, buildSettingAuditEntry('tax_deduction_saved', { before, after }));
  return after;
}

export async function deleteTaxDeduction(context, deductionId) {
  const before = requireRecord(await deleteTaxDeductionRow(context.db, deductionId));
  await recordAuditEntry(context, buildSettingAuditEntry('tax_deduction_deleted', { before }));
}

export async function saveBasicDeduction(context, basicDeduction) {
  await upsertBasicDeduction(context.db, basicDeduction);
  await recordAuditEntry(context, buildSettingAuditEntry('basic_deduction_saved', { after: basicDeduction }));
  return basicDeduction;
}
