import { moveContractTerm } from '@lingban/domain/documents/contractTerm';
import { findProbationViolation, getPeriodEnd } from '@lingban/domain/documents/probation';
import { maskIdentifier } from '@lingban/domain/identifiers/identifiers';
import { ValidationError } from '../../http/errors.js';
import { describeChanges } from '../audit/audit.service.js';
import {
  getTemplate,
  listTemplates,
  renderPreview,
} from '../document-templates/documentTemplates.service.js';
import { getEmployee } from '../employees/employees.service.js';
import { assertTermOrdered, getDocument, lockDocument, recordDocumentChanges } from './documents.service.js';
import { loadDrafts } from './draftContent.service.js';
import {
  deleteDraftRow,
  insertDrafts,
  lockDraftContracts,
  selectDrafts,
  updateDraftContent,
  updateDraftTerms,
} from './drafts.queries.js';

const DEFAULT_TERM_MONTHS = 12;

/** A contract starts on the hire date unless `termStart` is given. */
async function resolveTermStart(context, { kind, employeeId, termStart }) {
  if (kind !== 'contract') {
    return termStart;
  }
  if (!employeeId) {
    throw new ValidationError('contract_requires_employee', {}, { field: 'templateId' });
  }
  return termStart ?? (await getEmployee(context, employeeId)).hireDate;
}

async function assertProbationLawful({ db }, documentId) {
  const [draft] = await selectDrafts(db, [documentId]);
  const violation = findProbationViolation(draft);
  if (violation) {
    throw new ValidationError(violation.code, violation.parameters, { field: 'probationEnd' });
  }
}

export async function createDraft(context, { templateId, employeeId, userId, fields = {}, ...term }) {
  const template = await getTemplate(context, templateId);
  const termStart = await resolveTermStart(context, { ...term, kind: template.kind, employeeId });
  assertTermOrdered({ ...term, termStart });
  const [draft] = await insertDrafts(context.db, {
    ...term,
    template,
    fields,
    recipients: [{ employeeId, userId, termStart }],
  });
  await assertProbationLawful(context, draft.id);
  await recordDocumentChanges(context, 'document_drafted', [draft]);
  return getDocument(context, draft.id);
}

/** Drafts the contract for a new hire's worker type, or returns null if the company signs none with them. */
export async function createDraftContract(context, employeeId) {
  const { workerType, hireDate } = await getEmployee(context, employeeId);
  const template = (await listTemplates(context)).find(({ workerTypes }) =>
    workerTypes?.includes(workerType),
  );
  if (!template) {
    return null;
  }
  return createDraft(context, {
    templateId: template.id,
    employeeId,
    termEnd: getPeriodEnd(hireDate, DEFAULT_TERM_MONTHS),
  });
}

/** Each update is `{ employee, changes }`. A draft contract that starts on the hire date follows a change of it. */
export async function moveDraftContracts({ db }, updates) {
  const hireDateChanges = updates
    .filter(({ changes }) => changes.hireDate)
    .map(({ employee, changes }) => ({
      employeeId: employee.id,
      from: employee.hireDate,
      to: changes.hireDate,
    }));
  const drafts = await lockDraftContracts(db, hireDateChanges);
  await updateDraftTerms(
    db,
    drafts.map(draft => ({ id: draft.id, ...moveContractTerm(draft, draft.newStart) })),
  );
}

/** Replaces the draft's dates and typed fields. */
export async function updateDraft(
  context,
  documentId,
  { termStart = null, termEnd = null, probationEnd = null, fields },
) {
  const draft = await lockDocument(context, documentId, 'draft');
  const term = { termStart: await resolveTermStart(context, { ...draft, termStart }), termEnd, probationEnd };
  assertTermOrdered(term);
  await updateDraftContent(context.db, documentId, { ...term, fields });
  await assertProbationLawful(context, documentId);
  await recordDocumentChanges(context, 'document_edited', [draft], describeChanges(draft, term));
  return getDocument(context, documentId);
}

export async function deleteDraft(context, documentId) {
  const draft = await lockDocument(context, documentId, 'draft');
  await deleteDraftRow(context.db, documentId);
  await recordDocumentChanges(context, 'document_deleted', [draft]);
}

/** A preview is not audited, so it masks the ID number. */
export async function previewDraft(context, documentId) {
  await lockDocument(context, documentId, 'draft');
  const [draft] = await loadDrafts(context, [documentId]);
  const maskedValues = [...draft.valuesByName].map(([name, value]) => [
    name,
    value && value === draft.idNumber ? maskIdentifier(value) : value,
  ]);
  return renderPreview(context, draft, new Map(maskedValues));
}
