import { randomUUID } from 'node:crypto';
import { indexBy } from '@lingban/domain/collections';
import { formatDocumentTitle } from '@lingban/domain/documents/documentTitles';
import { runPdfTask } from '../../adapters/pdf/runPdfTask.js';
import { requireRecord, ValidationError } from '../../http/errors.js';
import { recordAuditEntry } from '../audit/audit.service.js';
import { getCompany } from '../companies/companies.service.js';
import { BUILT_IN_TEMPLATES } from './builtInTemplates.js';
import { deleteTemplateRow, selectTemplates, upsertTemplate } from './documentTemplates.queries.js';
import {
  assertValidTemplate,
  exceedsLengthLimit,
  fillTemplate,
  listFormFields,
  listPlaceholders,
} from './templateText.js';

function isCustomTitle({ id, title }) {
  return !BUILT_IN_TEMPLATES.some(template => template.id === id && template.title === title);
}

function describeTemplate(template, language) {
  const hasCustomTitle = isCustomTitle(template);
  return {
    ...template,
    hasCustomTitle,
    name: formatDocumentTitle({ title: template.title, hasCustomTitle }, language),
    formFields: listFormFields(template.body, language),
  };
}

/** Returns the built-in templates as the company has edited them, then the company's own. */
export async function listTemplates({ db, language }) {
  const templatesById = indexBy(
    BUILT_IN_TEMPLATES.map(template => ({ ...template, isBuiltIn: true, isEdited: false })),
    template => template.id,
  );
  for (const row of await selectTemplates(db)) {
    templatesById.set(row.id, { isBuiltIn: false, ...templatesById.get(row.id), ...row, isEdited: true });
  }
  return [...templatesById.values()].map(template => describeTemplate(template, language));
}

export async function getTemplate(context, templateId) {
  return requireRecord((await listTemplates(context)).find(template => template.id === templateId));
}

function recordTemplateChange(context, action, template) {
  const recordType = isCustomTitle(template) ? 'custom_document_template' : 'document_template';
  return recordAuditEntry(context, { action, recordType, recordName: template.title });
}

async function storeTemplate(context, template) {
  assertValidTemplate(template.body);
  await upsertTemplate(context.db, template);
  await recordTemplateChange(context, 'document_template_saved', template);
  return getTemplate(context, template.id);
}

export function createTemplate(context, template) {
  return storeTemplate(context, { ...template, id: randomUUID() });
}

export async function updateTemplate(context, templateId, changes) {
  const template = await getTemplate(context, templateId);
  if (template.isBuiltIn && changes.kind && changes.kind !== template.kind) {
    throw new ValidationError('template_kind_fixed', {}, { field: 'kind' });
  }
  return storeTemplate(context, { ...template, ...changes });
}

/** A built-in template returns to its original text. */
export async function deleteTemplate(context, templateId) {
  const template = await getTemplate(context, templateId);
  await deleteTemplateRow(context.db, templateId);
  await recordTemplateChange(
    context,
    template.isBuiltIn ? 'document_template_restored' : 'document_template_deleted',
    template,
  );
}

/** Renders a PDF that is marked as a preview. A required field without a value shows its name. */
export async function renderPreview(context, { title, body }, valuesByName = new Map()) {
  const company = await getCompany(context);
  const values = listPlaceholders(body).map(({ name, isOptional }) => [
    name,
    valuesByName.get(name) ?? (isOptional ? null : `【${name}】`),
  ]);
  const lines = fillTemplate(body, Object.fromEntries(values));
  if (exceedsLengthLimit(lines)) {
    throw new ValidationError('document_too_long');
  }
  const { content } = await runPdfTask('renderOriginalPdf', {
    title,
    lines,
    companyName: company.name,
    createdAt: context.now,
  });
  return { name: `${title}.pdf`, mediaType: 'application/pdf', content };
}
