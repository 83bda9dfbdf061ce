import sql, { empty } from 'sql-template-tag';
import { buildContainsCondition } from '../../db/search.js';

const SELECT_POSITIONS = sql`
  SELECT positions.id, positions.company_id, sequence_id, title, department_id, departments.name AS department_name,
    openings, description, referral_reward, status, application_code, created_at
  FROM positions
  LEFT JOIN departments ON departments.id = positions.department_id
`;

export function findPosition(db, positionId) {
  return db.queryRow(sql`${SELECT_POSITIONS} WHERE positions.id = ${positionId}`);
}

export function selectPositionPage(db, { status, search, cursor, limit }) {
  return db.queryRows(sql`
    ${SELECT_POSITIONS}
    WHERE true
      ${status ? sql`AND status = ${status}` : empty}
      ${search ? sql`AND ${buildContainsCondition([sql`title`], search)}` : empty}
      ${cursor ? sql`AND sequence_id < ${cursor[0]}` : empty}
    ORDER BY sequence_id DESC
    LIMIT ${limit + 1}
  `);
}

export function selectStageCounts(db) {
  return db.queryRows(sql`
    SELECT position_id, json_object_agg(stage, candidate_count) AS stage_counts
    FROM (
      SELECT position_id, stage, count(*) AS candidate_count
      FROM candidates
      GROUP BY position_id, stage
    ) counts
    GROUP BY position_id
  `);
}

export function upsertPosition(db, position) {
  const { id, title, departmentId, openings, description, referralReward, status, applicationCode } =
    position;
  return db.executeStatement(sql`
    INSERT INTO positions (id, title, department_id, openings, description, referral_reward, status, application_code)
    VALUES (
      ${id}, ${title}, ${departmentId}, ${openings}, ${description}, ${referralReward}, ${status}, ${applicationCode}
    )
    ON CONFLICT (company_id, id) DO UPDATE
    SET title = excluded.title, department_id = excluded.department_id, openings = excluded.openings,
      description = excluded.description, referral_reward = excluded.referral_reward, status = excluded.status
  `);
}
