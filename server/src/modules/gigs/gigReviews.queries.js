import sql from 'sql-template-tag';

/** Counts the submitted work that has no clock event from `fromAt` to `toAt`, an invalid one, or a failed inspection. */
export function countFlaggedSubmissions(db, taskId, { fromAt, toAt }) {
  return db.queryValue(sql`
    SELECT count(*)::integer
    FROM gig_assignments
    WHERE task_id = ${taskId} AND status = 'submitted' AND (
      worker_id IN (SELECT worker_id FROM gig_inspections WHERE task_id = ${taskId} AND result = 'fail')
      OR worker_id NOT IN (
        SELECT user_id
        FROM clock_events
        WHERE gig_task_id = ${taskId}
        GROUP BY user_id
        HAVING bool_and(valid) AND bool_or(at >= ${fromAt} AND at < ${toAt})
      )
    )
  `);
}

/** Returns one `{ names }` for each ID number that several of the task's workers have. */
export function selectDuplicateWorkers(db, taskId, statuses) {
  return db.queryRows(sql`
    SELECT array_agg(user_names.name ORDER BY assignment.sequence_id) AS names
    FROM gig_assignments assignment
    JOIN payee_profiles profile ON profile.user_id = assignment.worker_id
    JOIN user_names ON user_names.user_id = assignment.worker_id
    WHERE assignment.task_id = ${taskId} AND assignment.status = ANY (${statuses})
    GROUP BY profile.id_number_hash
    HAVING count(*) > 1
  `);
}
