import { PREVIOUS_STATUSES } from '@lingban/domain/gigs/statuses';
import sql, { empty } from 'sql-template-tag';
import { buildContainsCondition } from '../../db/search.js';

const WORKER_NAME = sql`(SELECT name FROM user_names WHERE user_id = assignment.worker_id)`;
const CHANGED_COLUMNS = sql`
  id, worker_id, ${WORKER_NAME} AS worker_name,
  (SELECT employee_id FROM users WHERE id = assignment.worker_id) AS employee_id
`;

export function findAssignment(db, assignmentId) {
  return db.queryRow(
    sql`SELECT id, task_id, worker_id, status FROM gig_assignments WHERE id = ${assignmentId}`,
  );
}

export function findWorkerAssignment(db, taskId, workerId) {
  return db.queryRow(sql`
    SELECT id, status FROM gig_assignments WHERE task_id = ${taskId} AND worker_id = ${workerId}
  `);
}

/** `search` matches a worker within `taskId`, and otherwise a task. Without `limit`, returns every match. */
export function selectAssignments(
  db,
  { assignmentId, taskId, workerId, statuses, minEndDate, search, cursor, limit },
) {
  const searchedColumn = taskId ? WORKER_NAME : sql`task.title`;
  return db.queryRows(sql`
    SELECT assignment.id, assignment.sequence_id, task_id, worker_id, assignment.status, proof_file_ids, proof_note,
      submitted_at, rejection_reason, ${WORKER_NAME} AS worker_name,
      task.title, task.mode, task.start_date AS start, task.end_date AS "end",
      json_build_object('name', site_name, 'lat', site_lat, 'lng', site_lng, 'radiusM', radius_m) AS site
    FROM gig_assignments assignment
    JOIN gig_tasks task ON task.id = assignment.task_id
    WHERE true
      ${assignmentId ? sql`AND assignment.id = ${assignmentId}` : empty}
      ${taskId ? sql`AND task_id = ${taskId}` : empty}
      ${workerId ? sql`AND worker_id = ${workerId}` : empty}
      ${statuses ? sql`AND assignment.status = ANY (${statuses})` : empty}
      ${minEndDate ? sql`AND task.end_date >= ${minEndDate}` : empty}
      ${search ? sql`AND ${buildContainsCondition([searchedColumn], search)}` : empty}
      ${cursor ? sql`AND assignment.sequence_id < ${cursor[0]}` : empty}
    ORDER BY assignment.sequence_id DESC
    ${limit ? sql`LIMIT ${limit + 1}` : empty}
  `);
}

export function selectAssignmentEvents(db, assignmentIds) {
  return db.queryRows(sql`
    SELECT assignment.id AS assignment_id, event.id, kind, at, received_at, distance_m, valid, review_reason
    FROM gig_assignments assignment
    JOIN clock_events event ON event.gig_task_id = assignment.task_id AND event.user_id = assignment.worker_id
    WHERE assignment.id = ANY (${assignmentIds})
    ORDER BY at
  `);
}

/** Returns the new and the restored assignments. A worker who is on the task stays as they are. */
export function upsertAssignments(db, taskId, workerIds) {
  return db.queryRows(sql`
    INSERT INTO gig_assignments AS assignment (task_id, worker_id)
    SELECT ${taskId}, unnest(${workerIds}::uuid[])
    ON CONFLICT (company_id, task_id, worker_id) DO UPDATE SET status = 'assigned'
    WHERE assignment.status = ANY (${PREVIOUS_STATUSES.assigned})
    RETURNING ${CHANGED_COLUMNS}
  `);
}

export function updateProof(db, assignmentId, { fileIds, proofNote }) {
  return db.executeStatement(sql`
    UPDATE gig_assignments
    SET proof_file_ids = ${fileIds}, proof_note = ${proofNote}, submitted_at = business_now(),
      earlier_file_ids = ARRAY(SELECT DISTINCT unnest(earlier_file_ids || proof_file_ids))
    WHERE id = ${assignmentId}
  `);
}

/** Returns the changed assignments. */
export function updateAssignmentStatuses(db, filter, { status, reason }) {
  const { taskId, fromStatuses, assignmentId, excludedWorkerId } = filter;
  return db.queryRows(sql`
    UPDATE gig_assignments assignment
    SET status = ${status}, rejection_reason = coalesce(${reason}, rejection_reason)
    WHERE task_id = ${taskId} AND status = ANY (${fromStatuses})
      ${assignmentId ? sql`AND id = ${assignmentId}` : empty}
      ${excludedWorkerId ? sql`AND worker_id <> ${excludedWorkerId}` : empty}
    RETURNING ${CHANGED_COLUMNS}
  `);
}
