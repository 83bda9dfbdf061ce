import sql from 'sql-template-tag';

const SELECT_FORMER_EMPLOYEES = sql`
  SELECT employees.id, employees.name
  FROM employees
  JOIN employment_statuses employment ON employment.employee_id = employees.id
  WHERE employment.status = 'left'
`;

/** Matches the candidate's ID number, else the name and phone of someone with no ID number on file. */
export function findFormerEmployee(db, candidateId) {
  return db.queryRow(sql`
    ${SELECT_FORMER_EMPLOYEES}
      AND (
        id_number_hash = (SELECT id_number_hash FROM onboarding_details WHERE candidate_id = ${candidateId})
        OR id_number_hash IS NULL AND (name, phone) = (SELECT name, phone FROM candidates WHERE id = ${candidateId})
      )
    ORDER BY id_number_hash NULLS LAST, employment.exit_date DESC
    LIMIT 1
  `);
}

/** Finds only someone with an ID number on file, by which a rehire can be recognized. */
export function findFormerEmployeeByPhone(db, phone) {
  return db.queryRow(sql`${SELECT_FORMER_EMPLOYEES} AND phone = ${phone} AND id_number_hash IS NOT NULL`);
}
