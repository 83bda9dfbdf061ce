import { getLaterDate } from '@lingban/domain/dates';
import { shiftTemplateSchema } from '@lingban/domain/scheduling/ruleSchemas';
import { getEffectiveDate, listActiveTemplates } from '@lingban/domain/scheduling/versions';
import { ConflictError, requireRecord } from '../../http/errors.js';
import { parseInput } from '../../http/validation.js';
import { describeChanges, recordAuditEntry } from '../audit/audit.service.js';
import {
  archiveTemplate,
  insertTemplate,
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

/** Returns `{ previous, template, hasNewHours }`. New hours apply from `template.effectiveFrom`. */
export async function saveShiftTemplate(context, templateId, fieldChanges) {
  const { db, now, language } = context;
  await db.acquireLock('schedule');
  const previous = await getShiftTemplate(context, templateId);
  const fields = parseInput(shiftTemplateSchema, { ...previous, ...fieldChanges }, language);
  const changes = describeChanges(previous, fields);
  const hasNewHours = Object.keys(changes).some(field => field !== 'name');

  await updateTemplateName(db, templateId, fields.name);
  if (hasNewHours) {
    const effectiveFrom = getLaterDate(
      previous.effectiveFrom,
      getEffectiveDate(now, [previous.start, fields.start]),
    );
    await replaceTemplateVersions(db, templateId, effectiveFrom, fields);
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
