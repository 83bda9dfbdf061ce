// The legal sources of these periods are in docs/security-and-privacy.md.
import { addDays, addMonthsToDate, getYear } from '../dates.js';

export const EXPORT_RETENTION_DAYS = 7;
export const UNATTACHED_UPLOAD_RETENTION_DAYS = 7;
export const REJECTED_CANDIDATE_RETENTION_DAYS = 180;
// A notification can name a candidate, so it must not be kept longer than the candidate.
export const NOTIFICATION_RETENTION_DAYS = REJECTED_CANDIDATE_RETENTION_DAYS;

// A bank can return a transfer after it was reported as sent.
export const CONTACT_RETENTION_DAYS = 30;
export const RETENTION_YEARS = { documents: 2, attendance: 3, pay: 10 };

export const RETENTION_CATEGORIES = ['contact', 'documents', 'attendance', 'pay', 'name'];

function findLatestDate(...dates) {
  return dates.filter(Boolean).sort().at(-1);
}

function addYears(date, yearCount) {
  return date && addMonthsToDate(date, 12 * yearCount);
}

/** Maps each category to its last day of retention, or to no value if the person has no such record. */
function calculateEndDates({
  employmentEndDate,
  lastWorkDate,
  lastDocumentDate,
  lastPayDate,
  lastReviewDate,
}) {
  const lastActivityDate = findLatestDate(employmentEndDate, lastPayDate);
  const contact = lastActivityDate && addDays(lastActivityDate, CONTACT_RETENTION_DAYS);
  const documents =
    lastDocumentDate &&
    addYears(findLatestDate(lastDocumentDate, lastWorkDate, employmentEndDate), RETENTION_YEARS.documents);
  const attendance =
    lastWorkDate && addYears(findLatestDate(lastWorkDate, employmentEndDate), RETENTION_YEARS.attendance);
  const pay = lastPayDate ? `${getYear(lastPayDate) + RETENTION_YEARS.pay}-12-31` : contact;
  // A reviewer's name is part of other people's attendance and wage records.
  const reviews = addYears(lastReviewDate, RETENTION_YEARS.attendance);
  return { contact, documents, attendance, pay, name: findLatestDate(documents, attendance, pay, reviews) };
}

/**
 * Returns `{ category, keepUntil }` for each category of a closed account that must be kept on `today`.
 * `keepUntil` is null while `facts.isEmployed` or `facts.isPayOwed`, because no period has started yet.
 */
export function listRetainedData(facts, today) {
  const isOpenEnded = facts.isEmployed || facts.isPayOwed;
  const endDates = calculateEndDates(isOpenEnded ? { ...facts, employmentEndDate: today } : facts);
  return RETENTION_CATEGORIES.filter(category => facts.isEmployed || endDates[category] >= today).map(
    category => ({ category, keepUntil: isOpenEnded ? null : endDates[category] }),
  );
}

/** Returns the first date on which a category of `retainedData` may have expired, or null if it is empty. */
export function getNextReviewDate(retainedData, today) {
  const [firstEndDate] = retainedData.map(({ keepUntil }) => keepUntil ?? today).sort();
  return firstEndDate ? addDays(firstEndDate, 1) : null;
}
