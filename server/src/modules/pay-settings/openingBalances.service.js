import { getMonthStart } from '@lingban/domain/dates';
import { recordAuditEntries } from '../audit/audit.service.js';
import { invalidatePayroll } from '../payroll-invalidations/payrollInvalidations.service.js';
import { upsertOpeningBalances } from './openingBalances.queries.js';
import { buildSettingAuditEntry } from './paySettingAudit.js';

/** Each of `balances` is an output of openingBalanceSchema, and replaces that employee's balance for its year. */
export async function saveOpeningBalances(context, balances) {
  const savedBalances = await upsertOpeningBalances(context.db, balances);
  await invalidatePayroll(
    context,
    savedBalances
      .filter(balance => balance.owedFromMonth)
      .map(({ employeeId, owedFromMonth }) => ({ employeeId, from: getMonthStart(owedFromMonth) })),
  );
  await recordAuditEntries(
    context,
    savedBalances.map(balance => buildSettingAuditEntry('opening_balance_saved', { after: balance })),
  );
  return savedBalances;
}
