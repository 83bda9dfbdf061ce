// An entry is one roster row: `{ rowNumber, fields, status?, isPayBasisStated, issues, hasErrors }`.
// `fields` holds its valid employee fields, `issues` maps a column key to a message, and `hasErrors` marks
// a cell that the reader refused.
import { indexBy } from '@lingban/domain/collections';
import { MAX_DEPARTMENT_DEPTH } from '@lingban/domain/employees/departmentTree';
import { toComparableText } from '@lingban/domain/employees/rosterMatching';
import { employeeFieldsSchema } from '@lingban/domain/employees/schemas';
import { createErrorMap } from '@lingban/domain/validation/errorMap';
import { translateMessage } from '../../i18n/translate.js';

function parseFields(values, parseOptions) {
  const fields = {};
  const issues = {};
  for (const [field, value] of Object.entries(values).filter(([, cell]) => cell !== undefined)) {
    const { success, data, error } = employeeFieldsSchema.shape[field].safeParse(value, parseOptions);
    if (success) {
      fields[field] = data;
    } else {
      issues[field] = error.issues[0].message;
    }
  }
  return { fields, issues };
}

export function buildRosterEntries(rows, { language, partners, resolvePath }) {
  const parseOptions = { error: createErrorMap(language) };
  const partnersByName = indexBy(partners, partner => toComparableText(partner.name));

  return rows.map(({ values: { department, partnerName, status, exitDate, ...values }, ...row }) => {
    const { fields, issues } = parseFields(values, parseOptions);
    fields.exitDate = exitDate;
    if (department) {
      const { departmentId, errorCode } = resolvePath(department);
      fields.departmentId = departmentId;
      if (errorCode) {
        issues.department = translateMessage(language, errorCode, { maxDepth: MAX_DEPARTMENT_DEPTH });
      }
    }
    if (partnerName) {
      fields.partnerId = partnersByName.get(toComparableText(partnerName))?.id;
      if (!fields.partnerId) {
        issues.partnerName = translateMessage(language, 'roster_partner_unknown');
      }
    }
    return { fields, status, issues, ...row };
  });
}

export function isValidEntry({ hasErrors, issues }) {
  return !hasErrors && Object.keys(issues).length === 0;
}
