import sql from 'sql-template-tag';

export function selectScheduleRule(db) {
  return db.prepared.queryRow(sql`SELECT id, max_consecutive_days, min_rest_hours FROM schedule_rules`);
}

export function upsertScheduleRule(db, { maxConsecutiveDays, minRestHours }) {
  return db.queryRow(sql`
    INSERT INTO schedule_rules (max_consecutive_days, min_rest_hours)
    VALUES (${maxConsecutiveDays}, ${minRestHours})
    ON CONFLICT (company_id) DO UPDATE
    SET max_consecutive_days = excluded.max_consecutive_days, min_rest_hours = excluded.min_rest_hours
    RETURNING id, max_consecutive_days, min_rest_hours
  `);
}
