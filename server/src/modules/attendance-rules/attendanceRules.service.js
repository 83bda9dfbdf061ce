import { indexBy } from '@lingban/domain/collections';
import { addDays, toBusinessDate } from '@lingban/domain/dates';
import { attendanceRuleSchema } from '@lingban/domain/scheduling/ruleSchemas';
import { findVersion, getEffectiveDate } from '@lingban/domain/scheduling/versions';
import { ConflictError, requireRecord } from '../../http/errors.js';
import { parseInput } from '../../http/validation.js';
import { describeChanges, recordAuditEntry } from '../audit/audit.service.js';
import { getCachedValue } from '../caches/caches.service.js';
import { getShiftTemplate, listTemplateVersions } from '../shift-templates/shiftTemplates.service.js';
import {
  archiveRule,
  countEmployeesByRule,
  insertRule,
  replaceRuleVersions,
  selectRuleEmployeeIds,
  selectRuleVersions,
  updateRuleName,
} from './attendanceRules.queries.js';

const FIRST_SITE_FIELDS = ['lat', 'lng', 'radiusM'];

function recordRuleAudit(context, action, { id, name }, changes) {
  return recordAuditEntry(context, {
    action,
    recordType: 'attendance_rule',
    recordId: id,
    recordName: name,
    changes,
  });
}

/** Returns the latest version of each rule. `lat`, `lng` and `radiusM` repeat its first site. */
export async function listAttendanceRules(context) {
  const { db } = context;
  const latestVersions = indexBy(await selectRuleVersions(db), version => version.id);
  const countRows = await getCachedValue(context, 'rule_counts', () => countEmployeesByRule(db));
  const countsByRuleId = indexBy(countRows, row => row.ruleId);
  return [...latestVersions.values()].map(rule => {
    const [{ lat, lng, radiusM }] = rule.sites;
    return { ...rule, lat, lng, radiusM, employeeCount: countsByRuleId.get(rule.id)?.employeeCount ?? 0 };
  });
}

export async function getAttendanceRule(context, ruleId) {
  const rules = await listAttendanceRules(context);
  return requireRecord(rules.find(rule => rule.id === ruleId));
}

/** Returns everyone to whom one of the rules is or was assigned. */
export function listRuleEmployeeIds({ db }, ruleIds) {
  return selectRuleEmployeeIds(db, ruleIds);
}

async function assertDefaultShiftExists(context, { defaultShiftTemplateId }) {
  if (defaultShiftTemplateId) {
    await getShiftTemplate(context, defaultShiftTemplateId);
  }
}

export async function createAttendanceRule(context, rule) {
  const { db, today } = context;
  await db.acquireLock('schedule');
  await assertDefaultShiftExists(context, rule);
  const id = await insertRule(db, rule.name);
  await replaceRuleVersions(db, id, today, rule);
  await recordRuleAudit(context, 'attendance_rule_created', { id, ...rule });
  return getAttendanceRule(context, id);
}

// A changed `lat`, `lng` or `radiusM` edits the first site.
function mergeRuleChanges(previous, changes) {
  const [firstSite, ...otherSites] = changes.sites ?? previous.sites;
  const siteChanges = FIRST_SITE_FIELDS.filter(
    field => (changes[field] ?? previous[field]) !== previous[field],
  ).map(field => [field, changes[field]]);
  return {
    ...previous,
    ...changes,
    sites: [{ ...firstSite, ...Object.fromEntries(siteChanges) }, ...otherSites],
  };
}

function findDefaultShift(rule, templateVersions, date) {
  return findVersion(
    templateVersions.filter(version => version.id === rule.defaultShiftTemplateId),
    date,
  );
}

function describeRule({ defaultShiftTemplateId, sites, ...fields }, templateVersions) {
  return {
    ...fields,
    defaultShift: templateVersions.find(version => version.id === defaultShiftTemplateId)?.name ?? null,
    sites: sites
      .map(({ name, lat, lng, radiusM }) => `${name ?? ''} (${lat}, ${lng}; ${radiusM} m)`.trim())
      .join(', '),
  };
}

/** Sites change at once. Working hours change with the next working day that has not started. */
async function saveRuleVersions({ db, now, today }, ruleId, rule, templateVersions) {
  const versions = (await selectRuleVersions(db)).filter(version => version.id === ruleId);
  const currentVersion = findVersion(versions, today);
  // Without a default shift or core hours, work can start at any time of the day.
  const startTimes = [currentVersion, rule].map(
    version => findDefaultShift(version, templateVersions, today)?.start ?? version.coreStart ?? '00:00',
  );
  const isCreatedToday = toBusinessDate(currentVersion.createdAt) === today;
  // The earliest version also covers its employees' earlier days, so it must outlast the edit.
  if (versions[0].effectiveFrom >= today && (await selectRuleEmployeeIds(db, [ruleId])).length > 0) {
    await replaceRuleVersions(db, ruleId, addDays(today, -1), versions[0]);
  }
  await replaceRuleVersions(db, ruleId, today, { ...currentVersion, sites: rule.sites });
  await replaceRuleVersions(db, ruleId, isCreatedToday ? today : getEffectiveDate(now, startTimes), rule);
}

/** The caller recalculates today's attendance. */
export async function saveAttendanceRule(context, ruleId, fieldChanges) {
  const { db, language } = context;
  await db.acquireLock('schedule');
  const previous = await getAttendanceRule(context, ruleId);
  const rule = parseInput(attendanceRuleSchema, mergeRuleChanges(previous, fieldChanges), language);
  await assertDefaultShiftExists(context, rule);
  const templateVersions = await listTemplateVersions(context);

  await updateRuleName(db, ruleId, rule.name);
  await saveRuleVersions(context, ruleId, rule, templateVersions);
  const changes = describeChanges(
    describeRule(previous, templateVersions),
    describeRule(rule, templateVersions),
  );
  await recordRuleAudit(context, 'attendance_rule_updated', { id: ruleId, ...rule }, changes);
  return getAttendanceRule(context, ruleId);
}

export async function deleteAttendanceRule(context, ruleId) {
  await context.db.acquireLock('employees');
  const rule = await getAttendanceRule(context, ruleId);
  if (rule.employeeCount > 0) {
    throw new ConflictError('attendance_rule_has_employees', rule);
  }
  await archiveRule(context.db, ruleId);
  await recordRuleAudit(context, 'attendance_rule_deleted', rule);
}
