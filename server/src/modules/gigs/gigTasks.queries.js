import sql, { empty } from 'sql-template-tag';
import { buildContainsCondition } from '../../db/search.js';

const TASK_COLUMNS = sql`
  id, sequence_id, title, description, mode, partner_id, site_name, site_lat, site_lng, radius_m, fee,
  headcount, start_date AS start, end_date AS "end", status, worker_count, assignment_counts, is_closed,
  invoice_id, settled_at,
  (SELECT name FROM partners WHERE id = task.partner_id) AS partner_name,
  (SELECT invoice_no FROM invoices WHERE id = task.invoice_id) AS invoice_no
`;
const SELECT_TASKS = sql`SELECT ${TASK_COLUMNS} FROM gig_tasks task`;
const INVOICEABLE_AMOUNT = sql`
  (SELECT coalesce(sum(gross), 0.00) FROM service_fees WHERE batch_id = task.id AND method <> 'payroll')
`;

const HAS_VACANCY = sql`NOT is_closed AND end_date >= business_today() AND worker_count < headcount`;

function buildInvitationCondition(userId) {
  return sql`EXISTS (SELECT FROM gig_invitations WHERE task_id = task.id AND user_id = ${userId})`;
}

/** Without an invitation, a task is not offered to its supervisors, nor a partner's task to outsiders. */
function buildOfferCondition({ userId, partnerId }) {
  return sql`(
    ${buildInvitationCondition(userId)} OR (
      (task.partner_id IS NULL OR task.partner_id = ${partnerId})
      AND NOT EXISTS (SELECT FROM gig_supervisors WHERE task_id = task.id AND user_id = ${userId})
    )
  )`;
}

/** A subcontract without a partner is listed only by invitation, because nobody would pay its workers yet. */
function buildAvailabilityCondition(worker) {
  return sql`
    AND ${HAS_VACANCY} AND ${buildOfferCondition(worker)}
    AND (mode = 'crowdsource' OR partner_id IS NOT NULL OR ${buildInvitationCondition(worker.userId)})
    AND NOT EXISTS (
      SELECT FROM gig_assignments WHERE task_id = task.id AND worker_id = ${worker.userId} AND status <> 'withdrawn'
    )
  `;
}

export function findTask(db, taskId) {
  return db.queryRow(sql`${SELECT_TASKS} WHERE id = ${taskId}`);
}

export function lockTaskRow(db, taskId) {
  return db.queryRow(sql`${SELECT_TASKS} WHERE id = ${taskId} FOR NO KEY UPDATE`);
}

export function isTaskOffered(db, taskId, worker) {
  return db.queryValue(sql`
    SELECT EXISTS (SELECT FROM gig_tasks task WHERE id = ${taskId} AND ${buildOfferCondition(worker)})
  `);
}

/** `availableTo` is `{ userId, partnerId }`. */
export function selectTaskPage(
  db,
  { availableTo, supervisorId, hasVacancy, needsInvoice, status, search, cursor, limit },
) {
  return db.queryRows(sql`
    SELECT ${TASK_COLUMNS} ${needsInvoice ? sql`, ${INVOICEABLE_AMOUNT} AS invoiceable_amount` : empty}
    FROM gig_tasks task
    WHERE true
      ${availableTo ? buildAvailabilityCondition(availableTo) : empty}
      ${supervisorId ? sql`AND id IN (SELECT task_id FROM gig_supervisors WHERE user_id = ${supervisorId})` : empty}
      ${hasVacancy ? sql`AND ${HAS_VACANCY}` : empty}
      ${needsInvoice ? sql`AND id IN (SELECT id FROM uninvoiced_gig_tasks)` : empty}
      ${status ? sql`AND status = ${status}` : empty}
      ${search ? sql`AND ${buildContainsCondition([sql`title`, sql`site_name`], search)}` : empty}
      ${cursor ? sql`AND sequence_id < ${cursor[0]}` : empty}
    ORDER BY sequence_id DESC
    LIMIT ${limit + 1}
  `);
}

export function upsertTask(db, task) {
  return db.executeStatement(sql`
    INSERT INTO gig_tasks (
      id, title, description, mode, partner_id, site_name, site_lat, site_lng, radius_m,
      fee, headcount, start_date, end_date
    )
    VALUES (
      ${task.id}, ${task.title}, ${task.description}, ${task.mode}, ${task.partnerId}, ${task.siteName},
      ${task.siteLat}, ${task.siteLng}, ${task.radiusM}, ${task.fee}, ${task.headcount}, ${task.start}, ${task.end}
    )
    ON CONFLICT (company_id, id) DO UPDATE
    SET title = excluded.title, description = excluded.description, mode = excluded.mode,
      partner_id = excluded.partner_id, site_name = excluded.site_name, site_lat = excluded.site_lat,
      site_lng = excluded.site_lng, radius_m = excluded.radius_m, fee = excluded.fee,
      headcount = excluded.headcount, start_date = excluded.start_date, end_date = excluded.end_date
  `);
}

export function selectAssignmentCounts(db, taskId) {
  return db.queryValue(sql`
    SELECT coalesce(json_object_agg(status, assignment_count), '{}')
    FROM (
      SELECT status, count(*) AS assignment_count FROM gig_assignments WHERE task_id = ${taskId} GROUP BY status
    ) counts
  `);
}

export function updateTaskProgress(db, taskId, { status, workerCount, assignmentCounts, isClosed }) {
  return db.executeStatement(sql`
    UPDATE gig_tasks
    SET status = ${status}, worker_count = ${workerCount}, assignment_counts = ${JSON.stringify(assignmentCounts)},
      is_closed = ${isClosed}
    WHERE id = ${taskId}
  `);
}

export function markTaskSettled(db, taskId, invoiceId) {
  return db.executeStatement(sql`
    UPDATE gig_tasks SET status = 'settled', invoice_id = ${invoiceId}, settled_at = business_now() WHERE id = ${taskId}
  `);
}

export function hasWorkRecords(db, taskId) {
  return db.queryValue(sql`
    SELECT EXISTS (SELECT FROM clock_events WHERE gig_task_id = ${taskId})
      OR EXISTS (
        SELECT FROM gig_assignments WHERE task_id = ${taskId} AND (submitted_at IS NOT NULL OR status = 'accepted')
      )
      OR EXISTS (SELECT FROM gig_inspections WHERE task_id = ${taskId})
  `);
}

export function deleteTaskRow(db, taskId) {
  return db.executeStatement(sql`DELETE FROM gig_tasks WHERE id = ${taskId}`);
}
