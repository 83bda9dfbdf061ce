import sql from 'sql-template-tag';
import { buildEmployeeFilter } from '../../db/fragments.js';

const UNCONFIRMED_PROBATIONS = sql`
  SELECT id, employee_id, probation_end
  FROM current_contracts
  WHERE probation_end >= business_today()
    AND NOT EXISTS (SELECT FROM probation_confirmations WHERE document_id = current_contracts.id)
`;

export function selectUnconfirmedProbations(db, employeeIds) {
  return db.queryRows(sql`${UNCONFIRMED_PROBATIONS} AND ${buildEmployeeFilter(employeeIds)}`);
}

/** Returns 0 if the employee has no running probation that is unconfirmed. */
export function insertProbationConfirmations(db, employeeId) {
  return db.executeStatement(sql`
    INSERT INTO probation_confirmations (document_id, employee_id)
    SELECT id, employee_id FROM (${UNCONFIRMED_PROBATIONS}) probation WHERE employee_id = ${employeeId}
    ON CONFLICT DO NOTHING
  `);
}
