// Each search function returns matches for buildMatchCondition: the IDs of the records or, if there are many, their
// query. PostgreSQL can count a list of IDs, so it chooses well between look-ups and a scan in page order.
import { normalizePhone } from '@lingban/domain/identifiers/phone';
import sql, { join, raw } from 'sql-template-tag';
import { buildOpaqueIdArray } from './fragments.js';

const MAX_LISTED_ID_COUNT = 1000;
const MAX_SUFFIX_LENGTH = 100;
const LAST_CODE_POINT = '\u{10FFFF}';

export async function resolveMatches(db, idQuery) {
  const ids = await db.queryValue(sql`SELECT to_json(ARRAY(${idQuery} LIMIT ${MAX_LISTED_ID_COUNT + 1}))`);
  return ids.length > MAX_LISTED_ID_COUNT ? idQuery : ids;
}

// IS TRUE makes PostgreSQL hash a query's IDs. Otherwise it plans a join, which is quadratic without statistics.
export function buildMatchCondition(column, matches) {
  const condition = sql`${column} = ANY (${matches})`;
  if (!Array.isArray(matches)) {
    return sql`(${condition}) IS TRUE`;
  }
  return matches.length > 0 ? condition : sql`false`;
}

/**
 * For a `column` that has one row per match. It makes PostgreSQL look up a list of IDs, because the matches of a name
 * are adjacent in page order, where a scan could read the whole list before the first one.
 */
export function buildLookupCondition(column, matches) {
  return Array.isArray(matches)
    ? sql`${column} = ANY (${buildOpaqueIdArray(matches)})`
    : buildMatchCondition(column, matches);
}

/** Matches a row if any of its columns is among the matches given for it. */
export function buildAnyMatchCondition(matchesByColumn) {
  const conditions = Object.entries(matchesByColumn).map(([column, matches]) =>
    buildMatchCondition(raw(column), matches),
  );
  return sql`(${join(conditions, ' OR ')})`;
}

// Normalized in SQL like the stored text, because lower() and toLowerCase() differ outside ASCII. The subquery hides
// the value from the planner, which then reuses a prepared plan.
function buildSearchText(search) {
  return sql`(SELECT left(normalize_search_text(${normalizePhone(search) ?? search}), ${MAX_SUFFIX_LENGTH}))`;
}

/** Matches a row if one of `columns` contains `search`. It uses no index, so it is for short lists. */
export function buildContainsCondition(columns, search) {
  const conditions = columns.map(
    column => sql`strpos(normalize_search_text(${column}), ${buildSearchText(search)}) > 0`,
  );
  return sql`(${join(conditions, ' OR ')})`;
}

/** Selects the matching IDs of a table that the migrations have passed to enable_search. */
export function buildSuffixQuery(tableName, search, idType = sql`uuid`) {
  const prefix = buildSearchText(search);
  return sql`
    SELECT record_id::${idType}
    FROM search_suffixes
    WHERE table_name = ${tableName} AND suffix BETWEEN ${prefix} AND ${prefix} || ${LAST_CODE_POINT}
  `;
}

export function searchTable(db, tableName, search) {
  return resolveMatches(db.prepared, buildSuffixQuery(tableName, search));
}

/** Matches name, pinyin, initials or phone, whether or not the employee has been indexed yet. */
export function buildEmployeeIdQuery(search) {
  return sql`
    SELECT id FROM employees WHERE NOT is_search_indexed AND strpos(search_text, ${buildSearchText(search)}) > 0
    UNION ALL ${buildSuffixQuery('employees', search)}
  `;
}

export function searchEmployees(db, search) {
  return resolveMatches(db.prepared, buildEmployeeIdQuery(search));
}

/** Matches the rows of `employees`, or all of them without `search`. It is for a list in name order. */
export async function buildEmployeeLookupFilter(db, search) {
  return search ? buildLookupCondition(sql`employees.id`, await searchEmployees(db, search)) : sql`true`;
}

/** Matches the rows of another table whose `column` is the ID of a matching employee, or all without `search`. */
export async function buildEmployeeSearchFilter(db, column, search) {
  return search ? buildMatchCondition(column, await searchEmployees(db, search)) : sql`true`;
}

export function buildPartnerIdQuery(search) {
  return sql`SELECT id FROM partners WHERE ${buildContainsCondition([sql`name`], search)}`;
}

/** Matches account name, phone, legal name or employee record. */
export function buildUserIdQuery(search) {
  return sql`
    SELECT id FROM users WHERE employee_id = ANY (ARRAY(${buildEmployeeIdQuery(search)}))
    UNION ALL ${buildSuffixQuery('users', search)}
    UNION ALL ${buildSuffixQuery('payee_profiles', search)}
  `;
}

export function searchPartners(db, search) {
  return resolveMatches(db.prepared, buildPartnerIdQuery(search));
}

export function searchUsers(db, search) {
  return resolveMatches(db.prepared, buildUserIdQuery(search));
}
