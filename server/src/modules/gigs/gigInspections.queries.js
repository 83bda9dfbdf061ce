import sql, { empty } from 'sql-template-tag';
import { buildOpaqueIdArray } from '../../db/fragments.js';

const INSPECTION_COLUMNS = sql`
  inspection.id, inspection.sequence_id, task_id, worker_id, inspector_id, inspected_at, lat, lng, distance_m,
  is_location_mocked, result, notes, photo_file_ids,
  (SELECT name FROM user_names WHERE user_id = inspection.inspector_id) AS inspector_name,
  (SELECT name FROM user_names WHERE user_id = inspection.worker_id) AS worker_name
`;

export function selectInspectionPage(db, taskId, { cursor, limit }) {
  return db.queryRows(sql`
    SELECT ${INSPECTION_COLUMNS}
    FROM gig_inspections inspection
    WHERE task_id = ${taskId} ${cursor ? sql`AND sequence_id < ${cursor[0]}` : empty}
    ORDER BY sequence_id DESC
    LIMIT ${limit + 1}
  `);
}

export function selectAssignmentInspections(db, assignmentIds) {
  return db.prepared.queryRows(sql`
    SELECT assignment.id AS assignment_id, ${INSPECTION_COLUMNS}
    FROM gig_assignments assignment
    JOIN gig_inspections inspection USING (task_id, worker_id)
    WHERE assignment.id = ANY (${buildOpaqueIdArray(assignmentIds)})
    ORDER BY inspection.sequence_id
  `);
}

export function selectInspectionCounts(db, taskId) {
  return db.queryRow(sql`
    SELECT count(*) FILTER (WHERE result = 'pass')::integer AS pass,
      count(*) FILTER (WHERE result = 'fail')::integer AS fail
    FROM gig_inspections
    WHERE task_id = ${taskId}
  `);
}

export function insertInspection(db, inspection) {
  return db.queryRow(sql`
    INSERT INTO gig_inspections AS inspection (
      task_id, worker_id, inspector_id, lat, lng, distance_m, is_location_mocked, result, notes, photo_file_ids
    )
    VALUES (
      ${inspection.taskId}, ${inspection.workerId}, ${inspection.inspectorId}, ${inspection.lat}, ${inspection.lng},
      ${inspection.distanceM}, ${inspection.isLocationMocked}, ${inspection.result}, ${inspection.notes},
      ${inspection.photoFileIds}
    )
    RETURNING ${INSPECTION_COLUMNS}
  `);
}
