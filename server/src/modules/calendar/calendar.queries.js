import sql from 'sql-template-tag';

export function selectCalendarDays(db) {
  return db.prepared.queryRows(sql`SELECT date, day_type FROM calendar_days`);
}

export function upsertCalendarDays(db, days) {
  return db.executeStatement(sql`
    INSERT INTO calendar_days (date, day_type)
    SELECT date, "dayType" FROM json_to_recordset(${JSON.stringify(days)}) AS day (date date, "dayType" text)
    ON CONFLICT (company_id, date) DO UPDATE SET day_type = excluded.day_type
  `);
}

export function selectCalendarYears(db) {
  return db.queryValue(sql`SELECT ARRAY(SELECT year FROM calendar_years)`);
}

/** Returns 0 if the year is already recorded. */
export function insertCalendarYear(db, year) {
  return db.executeStatement(sql`INSERT INTO calendar_years (year) VALUES (${year}) ON CONFLICT DO NOTHING`);
}
