import sql from 'sql-template-tag';

const QUESTION_COLUMNS = sql`id, pay_line_id, question, asked_at, answer, answered_at`;

export function selectConfirmations(db, payLineIds) {
  return db.queryRows(
    sql`SELECT pay_line_id, confirmed_at FROM payslip_confirmations WHERE pay_line_id = ANY (${payLineIds})`,
  );
}

export function insertConfirmation(db, payLineId) {
  return db.executeStatement(
    sql`INSERT INTO payslip_confirmations (pay_line_id) VALUES (${payLineId}) ON CONFLICT DO NOTHING`,
  );
}

export function selectQuestions(db, payLineId) {
  return db.queryRows(sql`
    SELECT ${QUESTION_COLUMNS} FROM payslip_questions WHERE pay_line_id = ${payLineId} ORDER BY asked_at
  `);
}

/** Returns undefined if the payslip already has an unanswered question. */
export function insertQuestion(db, payLineId, question) {
  return db.queryRow(sql`
    INSERT INTO payslip_questions (pay_line_id, question)
    VALUES (${payLineId}, ${question})
    ON CONFLICT DO NOTHING
    RETURNING ${QUESTION_COLUMNS}
  `);
}

export function lockQuestion(db, questionId) {
  return db.queryRow(
    sql`SELECT ${QUESTION_COLUMNS} FROM payslip_questions WHERE id = ${questionId} FOR UPDATE`,
  );
}

export function updateAnswer(db, questionId, answer) {
  return db.queryRow(sql`
    UPDATE payslip_questions
    SET answer = ${answer}, answered_at = business_now()
    WHERE id = ${questionId}
    RETURNING ${QUESTION_COLUMNS}
  `);
}
