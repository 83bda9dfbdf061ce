import { findFinalPayAlert, findParttimePayAlert } from '@lingban/domain/compliance/payDeadlines';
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

export async function listOverduePayAlerts(context, employeesById, employeeIds) {
  const exits = await selectUnpaidExits(context.db, employeeIds);
  return [
    ...exits.map(findFinalPayAlert).filter(Boolean),
    ...(await listParttimePayAlerts(context, employeesById)),
  ];
}
