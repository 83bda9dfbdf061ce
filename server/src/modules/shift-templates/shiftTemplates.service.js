import { addDays } from '@lingban/domain/dates';
import { shiftTemplateSchema } from '@lingban/domain/scheduling/ruleSchemas';
import { findVersion, getEffectiveDate, listActiveTemplates } from '@lingban/domain/scheduling/versions';
import { ConflictError, requireRecord } from '../../http/errors.js';
import { parseInput } from '../../http/validation.js';
import { describeChanges, recordAuditEntry } from '../audit/audit.service.js';
import {
  archiveTemplate,
  insertTemplate,
  isTemplateReferenced,
  replaceTemplateVersions,
  selectTemplateUsage,
  selectTemplateVersions,
  updateTemplateName,
} from './shiftTemplates.queries.js';

function recordTemplateAudit(context, action, { id, name }, changes) {
  return recordAuditEntry(context, {
    action,
    recordType: 'shift_template',
    recordId: id,
    recordName: name,
    changes,
  });
}

/** Returns every dated version, those of deleted templates too. */
export function listTemplateVersions({ db }) {
  return selectTemplateVersions(db);
}

export async function listShiftTemplates(context) {
  return listActiveTemplates(await listTemplateVersions(context));
}

export async function getShiftTemplate(context, templateId) {
  const templates = await listShiftTemplates(context);
  return requireRecord(templates.find(template => template.id === templateId));
}

export async function createShiftTemplate(context, fields) {
  const { db, today } = context;
  const id = await insertTemplate(db, fields.name);
  await replaceTemplateVersions(db, id, today, fields);
  await recordTemplateAudit(context, 'shift_template_created', { id, ...fields });
  return getShiftTemplate(context, id);
}

async function saveTemplateHours({ db, now, today }, templateId, hours) {
  const versions = (await selectTemplateVersions(db)).filter(version => version.id === templateId);
  if (!(await isTemplateReferenced(db, templateId))) {
    await replaceTemplateVersions(db, templateId, versions[0].effectiveFrom, hours);
    return;
  }
  const effectiveFrom = getEffectiveDate(now, [findVersion(versions, today).start, hours.start]);
  // The earliest version also covers backdated shifts, so it must outlast the edit.
  if (versions[0].effectiveFrom >= effectiveFrom) {
    await replaceTemplateVersions(db, templateId, addDays(effectiveFrom, -1), versions[0]);
  }
  await replaceTemplateVersions(db, templateId, effectiveFrom, hours);
}

/** Returns `{ previous, template, hasNewHours }`. New hours apply from `template.effectiveFrom`. */
export async function saveShiftTemplate(context, templateId, fieldChanges) {
  const { db, language } = context;
  await db.acquireLock('schedule');
  const previous = await getShiftTemplate(context, templateId);
  const fields = parseInput(shiftTemplateSchema, { ...previous, ...fieldChanges }, language);
  const changes = describeChanges(previous, fields);
  const hasNewHours = Object.keys(changes).some(field => field !== 'name');

  await updateTemplateName(db, templateId, fields.name);
  if (hasNewHours) {
    await saveTemplateHours(context, templateId, fields);
  }
  await recordTemplateAudit(context, 'shift_template_updated', { id: templateId, ...fields }, changes);
  return { previous, template: await getShiftTemplate(context, templateId), hasNewHours };
}

export async function deleteShiftTemplate(context, templateId) {
  const { db } = context;
  await db.acquireLock('schedule');
  const template = await getShiftTemplate(context, templateId);
  const { ruleName, shiftCount } = await selectTemplateUsage(db, templateId);
  if (ruleName) {
    throw new ConflictError('shift_template_is_default', { name: template.name, ruleName });
  }
  if (shiftCount > 0) {
    throw new ConflictError('shift_template_is_scheduled', { name: template.name, shiftCount });
  }
  await archiveTemplate(db, templateId);
  await recordTemplateAudit(context, 'shift_template_deleted', template);
}
