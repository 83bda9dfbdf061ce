import { ConflictError, ValidationError } from '../../http/errors.js';
import { recordAuditEntry } from '../audit/audit.service.js';
import { getDepartmentDepth, insertDepartment, selectDepartments } from './departments.queries.js';

const MAX_DEPTH = 20;

export function listDepartments({ db }) {
  return selectDepartments(db);
}

export async function createDepartment(context, { name, parentId = null }) {
  const { db } = context;
  await db.acquireLock('departments');
  if ((await getDepartmentDepth(db, parentId)) >= MAX_DEPTH) {
    throw new ValidationError('department_too_deep', { maxDepth: MAX_DEPTH }, { field: 'parentId' });
  }
  const department = await insertDepartment(db, { name, parentId });
  if (!department) {
    throw new ConflictError('department_name_taken', { name }, { field: 'name' });
  }
  await recordAuditEntry(context, {
    action: 'department_created',
    recordType: 'department',
    recordId: department.id,
    recordName: name,
  });
  return department;
}
