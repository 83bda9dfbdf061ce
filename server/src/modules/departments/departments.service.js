import { randomUUID } from 'node:crypto';
import { indexBy } from '@lingban/domain/collections';
import {
  getSubtreeIds,
  listDescendants,
  MAX_DEPARTMENT_DEPTH,
} from '@lingban/domain/employees/departmentTree';
import { ConflictError, requireRecord, ValidationError } from '../../http/errors.js';
import { describeChanges, recordAuditEntries, recordAuditEntry } from '../audit/audit.service.js';
import { getCachedValue } from '../caches/caches.service.js';
import {
  deleteDepartmentRow,
  insertDepartments,
  lockDepartment,
  selectDepartmentCounts,
  selectDepartments,
  updateDepartmentRow,
  updateSortOrders,
} from './departments.queries.js';

function requireDepartment(departments, departmentId) {
  return requireRecord(departments.find(department => department.id === departmentId));
}

function buildAuditEntry(action, { id, name }, changes) {
  return { action, recordType: 'department', recordId: id, recordName: name, changes };
}

/** Returns every department in tree order, with `pathNames`. */
export async function listDepartmentTree({ db }) {
  return listDescendants(await selectDepartments(db));
}

/** Adds `headcount` (active and leaving, in the whole subtree) and `employeeCount` (not left, directly in it). */
export async function listDepartments(context) {
  const countRows = await getCachedValue(context, 'department_counts', () =>
    selectDepartmentCounts(context.db),
  );
  const countsById = indexBy(countRows, counts => counts.departmentId);
  const departments = (await listDepartmentTree(context)).map(department => {
    const { headcount = 0, employeeCount = 0 } = countsById.get(department.id) ?? {};
    return { ...department, headcount, employeeCount };
  });
  const departmentsById = indexBy(departments, department => department.id);
  for (const department of departments.filter(({ parentId }) => parentId).toReversed()) {
    departmentsById.get(department.parentId).headcount += department.headcount;
  }
  return departments;
}

export async function listSubtreeIds({ db }, departmentId) {
  const departments = await selectDepartments(db);
  return getSubtreeIds(departments, requireDepartment(departments, departmentId).id);
}

function assertValidPosition(departments, { id, name, parentId }) {
  const descendants = listDescendants(departments, id);
  if (parentId === id || descendants.some(descendant => descendant.id === parentId)) {
    throw new ConflictError('department_cycle', {}, { field: 'parentId' });
  }
  const parentDepth = parentId ? requireDepartment(departments, parentId).pathNames.length : 0;
  const subtreeHeight = 1 + Math.max(0, ...descendants.map(descendant => descendant.pathNames.length));
  if (parentDepth + subtreeHeight > MAX_DEPARTMENT_DEPTH) {
    throw new ValidationError(
      'department_too_deep',
      { maxDepth: MAX_DEPARTMENT_DEPTH },
      { field: 'parentId' },
    );
  }
  if (departments.some(other => other.id !== id && other.parentId === parentId && other.name === name)) {
    throw new ConflictError('department_name_taken', { name }, { field: 'name' });
  }
}

/** Adds each `{ id, parentId, name }`. The caller holds the "departments" lock and has checked names and depth. */
export async function createDepartments(context, departments) {
  await insertDepartments(context.db, departments);
  await recordAuditEntries(
    context,
    departments.map(department => buildAuditEntry('department_created', department)),
  );
}

export async function createDepartment(context, { name, parentId = null }) {
  await context.db.acquireLock('departments');
  const department = { id: randomUUID(), name, parentId };
  assertValidPosition(await listDepartmentTree(context), department);
  await createDepartments(context, [department]);
  return requireDepartment(await listDepartments(context), department.id);
}

function describeDepartment({ name, pathNames, sortOrder }) {
  return { name, parentPath: pathNames.slice(0, -1).join(' / ') || null, rank: sortOrder + 1 };
}

/** Renames, moves or reorders a department. Without `sortOrder`, a moved department goes last. */
export async function updateDepartment(context, departmentId, { sortOrder, ...fields }) {
  const { db } = context;
  await db.acquireLock('departments');
  const departments = await listDepartmentTree(context);
  const before = requireDepartment(departments, departmentId);
  const department = { ...before, ...fields };
  assertValidPosition(departments, department);

  const siblingIds = departments
    .filter(({ parentId }) => parentId === department.parentId)
    .map(({ id }) => id);
  const currentIndex = siblingIds.includes(departmentId)
    ? siblingIds.indexOf(departmentId)
    : siblingIds.length;
  await updateDepartmentRow(db, department);
  await updateSortOrders(
    db,
    siblingIds.filter(id => id !== departmentId).toSpliced(sortOrder ?? currentIndex, 0, departmentId),
  );

  const after = requireDepartment(await listDepartments(context), departmentId);
  const changes = describeChanges(describeDepartment(before), describeDepartment(after));
  await recordAuditEntry(context, buildAuditEntry('department_updated', after, changes));
  return after;
}

export async function deleteDepartment(context, departmentId) {
  const { db } = context;
  await db.acquireLock('departments');
  await lockDepartment(db, departmentId);
  const departments = await listDepartments(context);
  const department = requireDepartment(departments, departmentId);
  if (department.employeeCount > 0) {
    throw new ConflictError('department_has_employees', department);
  }
  if (departments.some(({ parentId }) => parentId === departmentId)) {
    throw new ConflictError('department_has_children', department);
  }
  await deleteDepartmentRow(db, departmentId);
  await recordAuditEntry(context, buildAuditEntry('department_deleted', department));
}
