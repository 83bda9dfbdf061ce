import { ConflictError } from '../../http/errors.js';
import { recordAuditEntry } from '../audit/audit.service.js';
import { getEmployee } from '../employees/employees.service.js';
import { insertProbationConfirmations } from './probation.queries.js';

export async function confirmProbation(context, employeeId) {
  const employee = await getEmployee(context, employeeId);
  if ((await insertProbationConfirmations(context.db, employeeId)) === 0) {
    throw new ConflictError('probation_not_running', { name: employee.name });
  }
  await recordAuditEntry(context, {
    action: 'probation_confirmed',
    recordType: 'employee',
    recordId: employeeId,
    recordName: employee.name,
    employeeId,
  });
  return employee;
}
