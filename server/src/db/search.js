import sql from 'sql-template-tag';

/** Returns a LIKE pattern that matches `text` literally, anywhere in a value. */
export function buildContainsPattern(text) {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}

/** Matches name, pinyin, initials or phone. `table` has `name` and `phone`, and is left-joined to `employees`. */
export function buildPersonSearchCondition(table, search) {
  const pattern = buildContainsPattern(search.toLowerCase());
  return sql`(
    coalesce(employees.name, ${table}.name) ILIKE ${pattern} OR ${table}.phone LIKE ${pattern}
    OR employees.name_pinyin LIKE ${pattern} OR employees.name_initials LIKE ${pattern}
  )`;
}
