import { PARTTIME_PAY_CYCLE_DAYS } from '@lingban/domain/compliance/payDeadlines';
import { addDays } from '@lingban/domain/dates';
import { selectUnpaidExits, selectUnpaidParttimeWork } from './overduePay.queries.js';

async function listParttimePayAlerts({ db, today }, employeesById) {
  const rows = await selectUnpaidParttimeWork(db, addDays(today, -PARTTIME_PAY_CYCLE_DAYS));
  return rows
    .filter(({ employeeId }) => employeesById.has(employeeId))
    .map(({ employeeId, ...unpaidWork }) => ({
      kind: 'parttime_pay_overdue',
      employee: employeesById.get(employeeId),
      dueDate: addDays(unpaidWork.unpaidFrom, PARTTIME_PAY_CYCLE_DAYS),
      ...unpaidWork,
    }));
}

// 工资支付暂行规定 art. 9: wages are paid in full when the contract ends.
async function listFinalPayAlerts({ db }) {
  const exits = await selectUnpaidExits(db);
  return exits.map(({ employeeId, name, exitDate, ...amounts }) => ({
    kind: 'final_pay_overdue',
    employee: { id: employeeId, name },
    dueDate: exitDate,
    ...amounts,
  }));
}

export async function listOverduePayAlerts(context, employeesById) {
  return [...(await listParttimePayAlerts(context, employeesById)), ...(await listFinalPayAlerts(context))];
}
