import { describeChanges } from '../audit/audit.service.js';

/** `before` is omitted for a new setting, and `after` for a deleted one. */
export function buildSettingAuditEntry(action, { before = {}, after }) {
  const { id, employeeId, ...values } = after ?? before;
  const newValues = after ? values : Object.fromEntries(Object.keys(values).map(field => [field, null]));
  return {
    action,
    recordType: 'pay_setting',
    recordId: id,
    employeeId,
    changes: describeChanges(before, newValues),
  };
}
