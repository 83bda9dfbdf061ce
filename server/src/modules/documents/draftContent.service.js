import { buildFieldValues } from '@lingban/domain/documents/fieldValues';
import { findProbationViolation } from '@lingban/domain/documents/probation';
import { decryptField } from '../../db/encryption.js';
import { getCompany } from '../companies/companies.service.js';
import { listDayPlans } from '../day-plans/dayPlans.service.js';
import { exceedsLengthLimit, fillTemplate, listPlaceholders } from '../document-templates/templateText.js';
import { selectDrafts } from './drafts.queries.js';

function fillPlaceholders(placeholders, sources) {
  const values = { zh: buildFieldValues(sources, 'zh'), en: buildFieldValues(sources, 'en') };
  return placeholders.map(placeholder => ({
    ...placeholder,
    value: values[placeholder.name === placeholder.zh ? 'zh' : 'en'][placeholder.key] ?? null,
  }));
}

/** `target` is where the problem is corrected: "company", "record" or "draft". */
function listProblems(draft, placeholders, lines) {
  const missingFields = placeholders.filter(({ value, isOptional }) => value === null && !isOptional);

  function findMissingFieldProblem(target, sources) {
    const fields = missingFields.filter(({ source }) => sources.includes(source));
    return (
      fields.length > 0 && {
        target,
        code: `document_${target}_incomplete`,
        parameters: { fields, name: draft.legalName ?? draft.phone },
      }
    );
  }

  const probationViolation = findProbationViolation(draft);
  return [
    findMissingFieldProblem('company', ['company']),
    findMissingFieldProblem('record', ['record']) ||
      (!draft.phone && {
        target: 'record',
        code: 'document_phone_missing',
        parameters: { name: draft.legalName },
      }),
    findMissingFieldProblem('draft', ['term', 'input']),
    probationViolation && { target: 'draft', ...probationViolation },
    exceedsLengthLimit(lines) && { target: 'draft', code: 'document_too_long' },
  ].filter(Boolean);
}

/** Returns each draft with `valuesByName`, its filled `lines`, and the `problems` that prevent sending. */
export async function loadDrafts(context, documentIds) {
  const { db, config, today } = context;
  const company = await getCompany(context);
  const rows = await selectDrafts(db, documentIds);
  const employeeIds = [...new Set(rows.map(row => row.employeeId).filter(Boolean))];
  const dayPlans = await listDayPlans(context, { employeeIds, from: today, to: today });

  return rows.map(row => {
    const draft = {
      ...row,
      idNumber: decryptField(config, row.idNumberEncrypted),
      hourSystem: dayPlans.get(row.employeeId)?.[0].rule?.system,
    };
    const placeholders = fillPlaceholders(listPlaceholders(draft.body), { company, draft, today });
    const valuesByName = new Map(placeholders.map(({ name, value }) => [name, value]));
    const lines = fillTemplate(draft.body, Object.fromEntries(valuesByName));
    return { ...draft, valuesByName, lines, problems: listProblems(draft, placeholders, lines) };
  });
}
