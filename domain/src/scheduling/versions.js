import { groupBy, indexBy } from '../collections.js';
import { addDays, toBusinessDate, toBusinessTime } from '../dates.js';
import { buildShift } from './shifts.js';

/** `versions` is sorted by `effectiveFrom`. The earliest version also covers earlier dates. */
export function findVersion(versions, date) {
  return versions.findLast(version => version.effectiveFrom <= date) ?? versions[0];
}

/** Returns the latest version of each template that has not been deleted. */
export function listActiveTemplates(templateVersions) {
  return [...indexBy(templateVersions, version => version.id).values()].filter(
    template => !template.isArchived,
  );
}

/** Returns a memoized `getShift(templateId, date)`, which uses the template's version of that date. */
export function createShiftResolver(templateVersions) {
  const versionsByTemplateId = groupBy(templateVersions, version => version.id);
  const shiftCaches = new Map([...versionsByTemplateId.keys()].map(templateId => [templateId, new Map()]));
  return function getShift(templateId, date) {
    const shiftsByDate = shiftCaches.get(templateId);
    if (!shiftsByDate.has(date)) {
      shiftsByDate.set(date, buildShift(findVersion(versionsByTemplateId.get(templateId), date), date));
    }
    return shiftsByDate.get(date);
  };
}

/**
 * Returns the first date to which edited working hours apply: today while all `startTimes` (HH:mm, before
 * and after the edit) are still ahead, otherwise tomorrow. An edit therefore makes nobody late in hindsight.
 */
export function getEffectiveDate(now, startTimes) {
  const today = toBusinessDate(now);
  return startTimes.every(startTime => toBusinessTime(now) < startTime) ? today : addDays(today, 1);
}
