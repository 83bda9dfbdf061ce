import { randomUUID } from 'node:crypto';
import { splitIntoBatches } from '@lingban/domain/collections';
import { hashField } from '../../db/encryption.js';
import { processBatches } from '../../db/processBatches.js';
import { waitForAll } from '../../db/waitForAll.js';
import { ConflictError, requireRecord } from '../../http/errors.js';
import { buildPage } from '../../http/pagination.js';
import { recordAuditEntries, recordAuditEntry } from '../audit/audit.service.js';
import { getCachedValue } from '../caches/caches.service.js';
import { listSubtreeIds } from '../departments/departments.service.js';
import { buildEmployeeRow, decryptEmployee, maskEmployee } from './employeeRecords.js';
import {
  findCurrentEmployeeByPhone,
  findEmployeeByIdNumberHash,
  insertEmployees,
  selectAllEmployees,
  selectEmployeeKeyPage,
  selectEmployeesByIds,
  selectHeadcounts,
  selectSortedEmployees,
  selectTaxCities,
} from './employees.queries.js';
import { enqueueEmployeeIndexing } from './searchIndex.service.js';

const CREATION_BATCH_SIZE = 200;
const REVEAL_ACTIONS = {
  idNumber: 'id_number_revealed',
  bankAccount: 'bank_account_revealed',
  alipayAccount: 'alipay_account_revealed',
};

export function buildEmployeeAuditEntry(action, employeeId, changes) {
  return { action, recordType: 'employee', recordId: employeeId, employeeId, changes };
}

/** Returns full ID and account numbers. A caller that shows or exports them records an audit entry. */
export async function listUnmaskedEmployees({ db, config }, employeeIds) {
  const rows = await selectEmployeesByIds(db, employeeIds);
  return rows.map(row => decryptEmployee(config, row));
}

export async function listAllUnmaskedEmployees({ db, config }) {
  const rows = await selectAllEmployees(db);
  return rows.map(row => decryptEmployee(config, row));
}

export async function getEmployee({ db, config }, employeeId) {
  const [employee] = await listUnmaskedEmployees({ db: db.prepared, config }, [employeeId]);
  return maskEmployee(requireRecord(employee));
}

/** Returns the employee with full numbers, and holds the lock that every change of employees takes. */
export async function lockEmployee(context, employeeId) {
  await context.db.acquireLock('employees');
  const [employee] = await listUnmaskedEmployees(context, [employeeId]);
  return requireRecord(employee);
}

export async function revealEmployeeField(context, employeeId, field) {
  const [employee] = await listUnmaskedEmployees(context, [employeeId]);
  const value = requireRecord(employee)[field];
  await recordAuditEntry(context, buildEmployeeAuditEntry(REVEAL_ACTIONS[field], employeeId));
  return { value };
}

export async function listEmployees(context, { departmentId, includesSubdepartments, ...query }) {
  const departmentIds =
    departmentId && (includesSubdepartments ? await listSubtreeIds(context, departmentId) : [departmentId]);
  const keys = await selectEmployeeKeyPage(context.db, { ...query, departmentIds });
  // nextCursor comes from the keys, because an employee can be deleted or renamed before the rows are read.
  const { items, nextCursor } = buildPage(keys, query.limit, key => [key.namePinyin, key.id]);
  const employeeIds = items.map(key => key.id);
  const rows = await selectSortedEmployees(context.db, employeeIds);
  return { items: rows.map(row => maskEmployee(decryptEmployee(context.config, row))), nextCursor };
}

export function listTaxCities(context) {
  return getCachedValue(context, 'tax_cities', () => selectTaxCities(context.db));
}

/** Returns `{ workerType, payrollTreatment, taxCity, headcount }` for each group of today's employees. */
export function listHeadcounts({ db }) {
  return selectHeadcounts(db);
}

/** Returns the new IDs. The caller holds the "employees" lock and has checked phones and ID numbers. */
export async function createEmployees(context, employees, { isArrivalConfirmed = true } = {}) {
  const newEmployees = employees.map(employee => ({ id: randomUUID(), isArrivalConfirmed, employee }));
  await processBatches(splitIntoBatches(newEmployees, CREATION_BATCH_SIZE), {
    transformBatch: batch =>
      batch.map(({ employee, ...fields }) =>
        Object.assign(buildEmployeeRow(context.config, employee), fields),
      ),
    writeBatch: rows => {
      const auditEntries = rows.map(({ id }) => buildEmployeeAuditEntry('employee_created', id));
      return waitForAll([insertEmployees(context.db, rows), recordAuditEntries(context, auditEntries)]);
    },
  });
  await enqueueEmployeeIndexing(context);
  return newEmployees.map(({ id }) => id);
}

/** An ID number is unique in the company, and a phone among the employees who have not left. */
export async function assertIdentityUnused({ db, config }, { idNumber, phone }) {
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
