import sql from 'sql-template-tag';

const SELECT_FORMER_EMPLOYEES = sql`
  SELECT employees.id, employees.name
  FROM employees
  JOIN employment_statuses employment ON employment.employee_id = employees.id
  WHERE employment.status = 'left'
`;

/** Matches the ID number in the candidate's onboarding details. */
export function findFormerEmployeeByIdNumber(db, candidateId) {
  return db.queryRow(sql`
    ${SELECT_FORMER_EMPLOYEES}
      AND id_number_hash = (SELECT id_number_hash FROM onboarding_details WHERE candidate_id = ${candidateId})
  `);
}

/** Finds only someone with an ID number on file, by which a rehire can be recognized. */
export function findFormerEmployeeByPhone(db, phone) {
  return db.queryRow(sql`${SELECT_FORMER_EMPLOYEES} AND phone = ${phone} AND id_number_hash IS NOT NULL`);
}
