import { DEFAULT_PAYROLL_TREATMENTS } from '@lingban/domain/employees/workerTypes';
import { maskAccount, maskIdentifier } from '@lingban/domain/identifiers/identifiers';
import { decryptField, encryptField, hashField } from '../../db/encryption.js';
import { buildNameSearchKeys } from './nameSearchKeys.js';

export function decryptEmployee(
  config,
  { idNumberEncrypted, bankAccountEncrypted, alipayAccountEncrypted, ...employee },
) {
  return Object.assign(employee, {
    idNumber: decryptField(config, idNumberEncrypted),
    bankAccount: decryptField(config, bankAccountEncrypted),
    alipayAccount: decryptField(config, alipayAccountEncrypted),
  });
}

export function maskEmployee(employee) {
  return {
    ...employee,
    idNumber: employee.idNumber && maskIdentifier(employee.idNumber),
    bankAccount: employee.bankAccount && maskAccount(employee.bankAccount),
    alipayAccount: employee.alipayAccount && maskAccount(employee.alipayAccount),
  };
}

export function buildEmployeeRow(
  config,
  { idNumber, bankAccount, alipayAccount, payrollTreatment, ...employee },
) {
  return {
    payrollTreatment: payrollTreatment ?? DEFAULT_PAYROLL_TREATMENTS[employee.workerType],
    ...employee,
    ...buildNameSearchKeys(employee.name),
    idNumberEncrypted: encryptField(config, idNumber),
    idNumberHash: hashField(config, idNumber),
    bankAccountEncrypted: encryptField(config, bankAccount),
    alipayAccountEncrypted: encryptField(config, alipayAccount),
  };
}
