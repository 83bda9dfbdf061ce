import sql from 'sql-template-tag';

export function selectSupervisors(db, taskId) {
  return db.queryRows(sql`
    SELECT users.id, user_names.name
    FROM gig_supervisors supervisor
    JOIN users ON users.id = supervisor.user_id AND users.removed_at IS NULL
    JOIN user_names ON user_names.user_id = users.id
    WHERE supervisor.task_id = ${taskId}
    ORDER BY user_names.name
  `);
}

export function hasSupervisedTasks(db, userId) {
  return db.queryValue(sql`SELECT EXISTS (SELECT FROM gig_supervisors WHERE user_id = ${userId})`);
}

export function hasInactiveUser(db, userIds) {
  return db.queryValue(sql`
    SELECT EXISTS (
      SELECT FROM users
      LEFT JOIN employment_statuses employment ON employment.employee_id = users.employee_id
      WHERE users.id = ANY (${userIds}) AND (users.removed_at IS NOT NULL OR employment.status = 'left')
    )
  `);
}

/** Returns the IDs of the users who were added. */
export function replaceSupervisors(db, taskId, userIds) {
  return db.queryValue(sql`
    WITH deleted AS (
      DELETE FROM gig_supervisors WHERE task_id = ${taskId} AND user_id <> ALL (${userIds})
    ), inserted AS (
      INSERT INTO gig_supervisors (task_id, user_id)
      SELECT ${taskId}, unnest(${userIds}::uuid[])
      ON CONFLICT DO NOTHING
      RETURNING user_id
    )
    SELECT ARRAY(SELECT user_id FROM inserted)
  `);
}

export function insertInvitations(db, taskId, userIds) {
  return db.executeStatement(sql`
    INSERT INTO gig_invitations (task_id, user_id)
    SELECT ${taskId}, unnest(${userIds}::uuid[])
    ON CONFLICT DO NOTHING
  `);
}

export function selectWorkerPhones(db, taskId, statuses) {
  return db.queryRows(sql`
    SELECT users.id, users.phone
    FROM gig_assignments assignment
    JOIN users ON users.id = assignment.worker_id AND users.removed_at IS NULL
    WHERE assignment.task_id = ${taskId} AND assignment.status = ANY (${statuses})
  `);
}

/** Returns `{ id, phone }` for each of `userIds` who has no employee record, and no payee profile that can be paid. */
export function selectUnpayableUsers(db, userIds) {
  return db.queryRows(sql`
    SELECT id, phone
    FROM users
    WHERE id = ANY (${userIds}) AND employee_id IS NULL AND removed_at IS NULL AND NOT EXISTS (
      SELECT FROM payee_profiles profile
      LEFT JOIN wechat_links link USING (user_id)
      WHERE profile.user_id = users.id
        AND num_nonnulls(alipay_account_encrypted, bank_account_encrypted, open_id_encrypted) > 0
    )
  `);
}
