import sql, { empty } from 'sql-template-tag';

const SELECT_INTERVIEWS = sql`
  SELECT interviews.id, candidate_id, candidates.name AS candidate_name, candidates.stage AS candidate_stage,
    candidates.introduction, candidates.resume_file_id, positions.title AS position_title,
    start_at, end_at, place, result, invite_at, invited_at, signed_in_at, candidate_note, cancelled_at,
    (SELECT name FROM files WHERE id = resume_file_id) AS resume_name,
    (
      SELECT json_agg(
        json_build_object(
          'userId', user_id, 'score', score, 'notes', notes,
          'name', (SELECT name FROM user_names WHERE user_id = assignments.user_id)
        )
        ORDER BY user_id
      )
      FROM interview_assignments assignments
      WHERE interview_id = interviews.id
    ) AS interviewers
  FROM interviews
  JOIN candidates ON candidates.id = interviews.candidate_id
  JOIN positions ON positions.id = candidates.position_id
`;

function buildAssignmentCondition(interviewerId) {
  return interviewerId
    ? sql`AND EXISTS (
        SELECT FROM interview_assignments WHERE interview_id = interviews.id AND user_id = ${interviewerId}
      )`
    : empty;
}

/** With `interviewerId`, finds only an interview that is assigned to that user. */
export function findInterview(db, interviewId, interviewerId) {
  return db.queryRow(
    sql`${SELECT_INTERVIEWS} WHERE interviews.id = ${interviewId} ${buildAssignmentCondition(interviewerId)}`,
  );
}

export function selectCandidateInterviews(db, candidateId) {
  return db.queryRows(sql`${SELECT_INTERVIEWS} WHERE candidate_id = ${candidateId} ORDER BY start_at DESC`);
}

export function selectInterviewPage(db, { interviewerId, startsFrom, startsBefore, cursor, limit }) {
  return db.queryRows(sql`
    ${SELECT_INTERVIEWS}
    WHERE cancelled_at IS NULL
      ${buildAssignmentCondition(interviewerId)}
      ${startsFrom ? sql`AND start_at >= ${startsFrom}` : empty}
      ${startsBefore ? sql`AND start_at < ${startsBefore}` : empty}
      ${cursor ? sql`AND (start_at, interviews.id) > (${new Date(cursor[0])}, ${cursor[1]})` : empty}
    ORDER BY start_at, interviews.id
    LIMIT ${limit + 1}
  `);
}

export function selectInterviewers(db, roles) {
  return db.queryRows(sql`
    SELECT users.id, user_names.name, users.role
    FROM users
    JOIN user_names ON user_names.user_id = users.id
    LEFT JOIN employment_statuses employment ON employment.employee_id = users.employee_id
    WHERE users.removed_at IS NULL AND users.role = ANY (${roles}) AND employment.status IS DISTINCT FROM 'left'
    ORDER BY users.role_rank DESC, user_names.name
  `);
}

/** Returns another interview that one of `interviewerIds` has between `startAt` and `endAt`. */
export function findOverlappingInterview(db, { id, interviewerIds, startAt, endAt }) {
  return db.queryRow(sql`
    SELECT user_names.name AS interviewer_name, candidates.name AS candidate_name, start_at, end_at
    FROM interview_assignments assignments
    JOIN user_names ON user_names.user_id = assignments.user_id
    JOIN interviews ON interviews.id = assignments.interview_id
    JOIN candidates ON candidates.id = interviews.candidate_id
    WHERE assignments.user_id = ANY (${interviewerIds}) AND interviews.id <> ${id}
      AND reserved_period && tstzrange(${startAt}, ${endAt})
    ORDER BY start_at
    LIMIT 1
  `);
}

/** A new start time clears the candidate's sign-in. */
export function upsertInterview(db, { id, candidateId, startAt, endAt, place, inviteAt }) {
  return db.executeStatement(sql`
    INSERT INTO interviews (id, candidate_id, start_at, end_at, place, invite_at)
    VALUES (${id}, ${candidateId}, ${startAt}, ${endAt}, ${place}, ${inviteAt})
    ON CONFLICT (company_id, id) DO UPDATE
    SET start_at = excluded.start_at, end_at = excluded.end_at, place = excluded.place, invite_at = excluded.invite_at,
      signed_in_at = CASE WHEN interviews.start_at = excluded.start_at THEN interviews.signed_in_at END
  `);
}

/** Keeps the feedback of each interviewer who stays assigned. */
export function replaceAssignments(db, { id, interviewerIds, startAt, endAt }) {
  return db.executeStatement(sql`
    WITH removed AS (
      DELETE FROM interview_assignments WHERE interview_id = ${id} AND user_id <> ALL (${interviewerIds})
    )
    INSERT INTO interview_assignments (interview_id, user_id, reserved_period)
    SELECT ${id}, unnest(${interviewerIds}::uuid[]), tstzrange(${startAt}, ${endAt})
    ON CONFLICT (company_id, interview_id, user_id) DO UPDATE SET reserved_period = excluded.reserved_period
  `);
}

export function markInterviewCancelled(db, interviewId) {
  return db.executeStatement(sql`
    WITH released AS (
      UPDATE interview_assignments SET reserved_period = NULL WHERE interview_id = ${interviewId}
    )
    UPDATE interviews SET cancelled_at = business_now(), invite_at = NULL WHERE id = ${interviewId}
  `);
}

export function markInterviewInvited(db, interviewId) {
  return db.executeStatement(
    sql`UPDATE interviews SET invited_at = business_now(), invite_at = NULL WHERE id = ${interviewId}`,
  );
}

/** Clears and returns the planned invitations whose time has come. */
export function claimDueInvitations(db) {
  return db.queryRows(sql`
    UPDATE interviews SET invite_at = NULL
    WHERE invite_at <= business_now()
    RETURNING id, candidate_id, start_at, end_at, place
  `);
}

export function updateFeedback(db, interviewId, userId, { score, notes }) {
  return db.executeStatement(sql`
    UPDATE interview_assignments SET score = ${score}, notes = ${notes}
    WHERE interview_id = ${interviewId} AND user_id = ${userId}
  `);
}

export function updateResult(db, interviewId, result) {
  return db.executeStatement(sql`UPDATE interviews SET result = ${result} WHERE id = ${interviewId}`);
}

export function markCandidateSignedIn(db, interviewId) {
  return db.executeStatement(
    sql`UPDATE interviews SET signed_in_at = business_now() WHERE id = ${interviewId}`,
  );
}

export function updateCandidateNote(db, interviewId, note) {
  return db.executeStatement(sql`UPDATE interviews SET candidate_note = ${note} WHERE id = ${interviewId}`);
}
