import { randomUUID } from 'node:crypto';
import { DEFAULT_PAYROLL_TREATMENTS } from '@lingban/domain/employees/workerTypes';
import { maskAccount, maskIdentifier } from '@lingban/domain/identifiers/identifiers';
import { decryptField, encryptField, hashField } from '../../db/encryption.js';
import { ConflictError, requireRecord } from '../../http/errors.js';
import { buildPage } from '../../http/pagination.js';
import { recordAuditEntries } from '../audit/audit.service.js';
import {
  findCurrentEmployeeByPhone,
  findEmployeeByIdNumberHash,
  insertEmployees,
  selectEmployeePage,
  selectEmployeesByIds,
} from './employees.queries.js';
import { buildNameSearchKeys } from './nameSearchKeys.js';

function decryptEmployee(
  config,
  { idNumberEncrypted, bankAccountEncrypted, alipayAccountEncrypted, ...employee },
) {
  return {
    ...employee,
    idNumber: decryptField(config, idNumberEncrypted),
    bankAccount: decryptField(config, bankAccountEncrypted),
    alipayAccount: decryptField(config, alipayAccountEncrypted),
  };
}

function maskEmployee(employee) {
  return {
    ...employee,
    idNumber: employee.idNumber && maskIdentifier(employee.idNumber),
    bankAccount: employee.bankAccount && maskAccount(employee.bankAccount),
    alipayAccount: employee.alipayAccount && maskAccount(employee.alipayAccount),
  };
}

function buildEmployeeRow(config, { idNumber, bankAccount, alipayAccount, ...employee }) {
  return {
    ...employee,
    ...buildNameSearchKeys(employee.name),
    payrollTreatment: employee.payrollTreatment ?? DEFAULT_PAYROLL_TREATMENTS[employee.workerType],
    idNumberEncrypted: encryptField(config, idNumber),
    idNumberHash: hashField(config, idNumber),
    bankAccountEncrypted: encryptField(config, bankAccount),
    alipayAccountEncrypted: encryptField(config, alipayAccount),
  };
}

/** Returns full ID and account numbers. A caller that shows or exports them records an audit entry. */
export async function listUnmaskedEmployees({ db, config }, employeeIds) {
  const rows = await selectEmployeesByIds(db, employeeIds);
  return rows.map(row => decryptEmployee(config, row));
}

export async function getEmployee(context, employeeId) {
  const [employee] = await listUnmaskedEmployees(context, [employeeId]);
  return maskEmployee(requireRecord(employee));
}

export async function listEmployees({ db, config }, query) {
  const rows = await selectEmployeePage(db, query);
  const employees = rows.map(row => maskEmployee(decryptEmployee(config, row)));
  return buildPage(employees, query.limit, employee => [employee.namePinyin, employee.id]);
}

/** Returns the new IDs. The caller holds the "employees" lock and has checked phones and ID numbers. */
export async function createEmployees(context, employees, { isArrivalConfirmed = true } = {}) {
  const rows = employees.map(employee => ({
    ...buildEmployeeRow(context.config, employee),
    id: randomUUID(),
    isArrivalConfirmed,
  }));
  await insertEmployees(context.db, rows);
  await recordAuditEntries(
    context,
    rows.map(({ id }) => ({
      action: 'employee_created',
      recordType: 'employee',
      recordId: id,
      employeeId: id,
    })),
  );
  return rows.map(row => row.id);
}

async function assertIdentityUnused({ db, config }, { idNumber, phone }) {
  const idNumberOwner = idNumber && (await findEmployeeByIdNumberHash(db, hashField(config, idNumber)));
  if (idNumberOwner) {
    throw new ConflictError('employee_id_number_taken', idNumberOwner, { field: 'idNumber' });
  }
  const phoneOwner = phone && (await findCurrentEmployeeByPhone(db, phone));
  if (phoneOwner) {
    throw new ConflictError('employee_phone_taken', phoneOwner, { field: 'phone' });
  }
}

export async function createEmployee(context, employee, options) {
  await context.db.acquireLock('employees');
  await assertIdentityUnused(context, employee);
  const [employeeId] = await createEmployees(context, [employee], options);
  return getEmployee(context, employeeId);
}
