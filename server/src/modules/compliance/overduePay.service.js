import { findParttimePayAlert } from '@lingban/domain/compliance/payDeadlines';
import { selectUnpaidExits, selectUnpaidWork } from './overduePay.queries.js';

async function listParttimePayAlerts({ db, today }, employeesById) {
  const parttimers = [...employeesById.values()].filter(
    ({ workerType, payrollTreatment }) => workerType === 'parttime' && payrollTreatment !== 'excluded',
  );
  const unpaidWork = await selectUnpaidWork(db, parttimers);
  return unpaidWork
    .map(work => findParttimePayAlert(employeesById.get(work.employeeId), work, today))
    .filter(Boolean);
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
