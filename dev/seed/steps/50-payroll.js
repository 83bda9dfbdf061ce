import { findCityPreset } from '@lingban/domain/contributions/presets';
import { addMonths, getMonth, getYear, listMonths, toInstant } from '@lingban/domain/dates';
import { toAmount } from '@lingban/domain/money';
import { getMonthlyWage } from '@lingban/domain/payroll/payRates';
import { ANNUAL_TAX_TABLE, applyTaxTable } from '@lingban/domain/tax/taxTables';
import { MONTHLY_BASIC_DEDUCTION } from '@lingban/domain/tax/wageTax';
import { approveRun } from '../../testing/payrollBuilders.js';

const EMPLOYEE_CONTRIBUTION_RATE = 0.175;

/** Enters what each person was paid in the year of `firstTaxMonth`, before the company used the app. */
async function createOpeningBalances({ admin, employees }, firstTaxMonth) {
  const taxYear = getYear(firstTaxMonth);
  const earlierTaxMonths = listMonths(`${taxYear}-01`, firstTaxMonth).slice(0, -1);
  for (const employee of Object.values(employees).filter(
    ({ payrollTreatment }) => payrollTreatment !== 'excluded',
  )) {
    const monthCount = earlierTaxMonths.filter(month => month > getMonth(employee.hireDate)).length;
    const gross = getMonthlyWage(employee) * monthCount;
    const contributions = employee.payrollTreatment === 'full' ? gross * EMPLOYEE_CONTRIBUTION_RATE : 0;
    await admin.post('/opening-balances', {
      employeeId: employee.id,
      taxYear,
      monthCount,
      gross: toAmount(gross),
      contributions: toAmount(contributions),
      tax: applyTaxTable(ANNUAL_TAX_TABLE, gross - contributions - MONTHLY_BASIC_DEDUCTION * monthCount)
        .amount,
    });
  }
}

async function createPaySettings({ admin, employees, startDate }, fromMonth) {
  await admin.post('/contribution-rates', { ...findCityPreset('上海'), effectiveFrom: startDate });
  await admin.post('/contribution-bases', { employeeId: employees.cook.id, fromMonth, siBase: '8200' });
  for (const [key, category, monthlyAmount] of [
    ['admin', 'child_education', '2000'],
    ['admin', 'elder_care', '1500'],
    ['hr', 'rent', '1500'],
    ['chef', 'home_loan_interest', '1000'],
  ]) {
    await admin.post('/tax-deductions', {
      employeeId: employees[key].id,
      category,
      monthlyAmount,
      fromMonth,
    });
  }
}

async function createPayItems({ admin, employees, selectText }, [firstMonth, secondMonth, lastMonth]) {
  for (const [key, month, kind, name, amount] of [
    ['buyer', firstMonth, 'allowance', selectText('驻外补贴', 'Posting allowance'), '1200'],
    ['headWaiter', secondMonth, 'bonus', selectText('服务之星奖', 'Service award'), '600'],
    ['buyer', lastMonth, 'reimbursement', selectText('差旅报销', 'Travel expenses'), '864.50'],
    ['interviewer', lastMonth, 'commission', selectText('门店业绩提成', 'Sales commission'), '4200'],
  ]) {
    await admin.post('/pay-items', {
      employeeId: employees[key].id,
      month,
      kind,
      name,
      amount,
      isRecurring: kind === 'allowance',
    });
  }
}

async function createPaidRun({ backend, clients: { hr } }, payDate, fields, channel = 'alipay') {
  await backend.setTime(toInstant(payDate, '10:00'));
  const run = await approveRun(hr, await hr.post('/payroll-runs', { payDate, ...fields }));
  await hr.post(`/payroll-runs/${run.id}/disburse`, { channel });
  if (channel === 'bank_file') {
    const bankFile = await hr.post('/bank-files', { batchId: run.id, layout: 'ccb' });
    await hr.post(`/bank-files/${bankFile.id}/results`, { status: 'sent' });
  }
  await backend.runPendingJobs();
}

async function getLatestPayslipPath(client) {
  const { items } = await client.get('/payslips');
  return `/payslips/${items[0].id}`;
}

/** Pays two months and a part-timer's half month, and leaves last month as a draft that holds back pay. */
export async function seedStep(demo) {
  const { admin, backend, clients, employees, selectText, startDate, today } = demo;
  const months = listMonths(getMonth(startDate), addMonths(getMonth(today), -1));
  const [firstMonth, secondMonth, lastMonth] = months;
  await backend.setTime(toInstant(startDate, '00:20'));
  await createPaySettings(demo, firstMonth);
  await createOpeningBalances(demo, secondMonth);
  await createPayItems(demo, months);

  await createPaidRun(demo, `${secondMonth}-10`, { month: firstMonth }, 'bank_file');
  await clients.employee.post(`${await getLatestPayslipPath(clients.employee)}/confirm`);
  await createPaidRun(demo, `${lastMonth}-10`, { month: secondMonth });
  await createPaidRun(demo, `${lastMonth}-16`, {
    month: lastMonth,
    kind: 'off_cycle',
    employeeIds: [employees.partTimer.id],
    throughDate: `${lastMonth}-15`,
  });

  await backend.setTime(demo.now);
  await clients.waiter.post(`${await getLatestPayslipPath(clients.waiter)}/questions`, {
    question: selectText(
      '我的工资是 6200，为什么社保按 7546 扣？',
      'My salary is 6,200. Why is my insurance based on 7,546?',
    ),
  });
  await admin.post(`/employees/${employees.storekeeper.id}/pay-rates`, {
    effectiveFrom: `${secondMonth}-01`,
    baseSalary: '8100',
  });
  await clients.hr.post('/payroll-runs', { month: lastMonth });
}
