import { leaveTypeSchema } from '@lingban/domain/leave/schemas';
import { ConflictError, requireRecord } from '../../http/errors.js';
import { parseInput } from '../../http/validation.js';
import { translateMessage } from '../../i18n/translate.js';
import { describeChanges, recordAuditEntry } from '../audit/audit.service.js';
import { getCompanyLanguage } from '../companies/companies.service.js';
import { insertLeaveTypes, selectLeaveTypes, updateLeaveTypeRow } from './leave.queries.js';

const DEFAULT_LEAVE_TYPES = [
  { nameKey: 'leave_type_annual', category: 'annual', payPercent: 100 },
  { nameKey: 'leave_type_personal', category: 'other', payPercent: 0 },
  { nameKey: 'leave_type_sick', category: 'sick', payPercent: 80 },
  { nameKey: 'leave_type_marriage', category: 'other', payPercent: 100 },
  { nameKey: 'leave_type_maternity', category: 'other', payPercent: 100 },
  { nameKey: 'leave_type_paternity', category: 'other', payPercent: 100 },
  { nameKey: 'leave_type_bereavement', category: 'other', payPercent: 100 },
  { nameKey: 'leave_type_injury', category: 'other', payPercent: 100 },
];

/** The first call creates the default types in the company's language. A type is disabled, never deleted. */
export async function listLeaveTypes(context) {
  const leaveTypes = await selectLeaveTypes(context.db);
  if (leaveTypes.length > 0) {
    return leaveTypes;
  }
  const language = await getCompanyLanguage(context);
  await insertLeaveTypes(
    context.db,
    DEFAULT_LEAVE_TYPES.map(({ nameKey, ...fields }) => ({
      ...fields,
      name: translateMessage(language, nameKey),
      isEnabled: true,
    })),
  );
  return selectLeaveTypes(context.db);
}

export async function getLeaveType(context, leaveTypeId) {
  const leaveTypes = await selectLeaveTypes(context.db);
  return requireRecord(leaveTypes.find(leaveType => leaveType.id === leaveTypeId));
}

async function assertNameUnused(context, name, ownId) {
  await context.db.acquireLock('leave-types');
  const leaveTypes = await listLeaveTypes(context);
  if (leaveTypes.some(leaveType => leaveType.name === name && leaveType.id !== ownId)) {
    throw new ConflictError('leave_type_name_taken', { name }, { field: 'name' });
  }
}

function selectAuditedFields({ name, category, payPercent, isEnabled }) {
  return { name, leaveCategory: category, payPercent, isEnabled };
}

function auditLeaveType(context, action, before, after) {
  return recordAuditEntry(context, {
    action,
    recordType: 'leave_type',
    recordId: after.id,
    recordName: after.name,
    changes: describeChanges(selectAuditedFields(before), selectAuditedFields(after)),
  });
}

export async function createLeaveType(context, fields) {
  await assertNameUnused(context, fields.name);
  const [leaveType] = await insertLeaveTypes(context.db, [fields]);
  await auditLeaveType(context, 'leave_type_created', {}, leaveType);
  return leaveType;
}

/** Existing requests keep the category and pay percentage with which they were made. */
export async function updateLeaveType(context, leaveTypeId, changes) {
  const before = await getLeaveType(context, leaveTypeId);
  const fields = parseInput(leaveTypeSchema, { ...before, ...changes }, context.language);
  await assertNameUnused(context, fields.name, leaveTypeId);
  const leaveType = await updateLeaveTypeRow(context.db, leaveTypeId, fields);
  await auditLeaveType(context, 'leave_type_updated', before, leaveType);
  return leaveType;
}
