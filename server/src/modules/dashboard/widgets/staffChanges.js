import { MANAGER_ROLES } from '@lingban/domain/accounts/roles';
import { getMonth, getMonthEnd, getMonthStart } from '@lingban/domain/dates';
import sql from 'sql-template-tag';
import { selectFirstRecords } from '../dashboard.queries.js';

const MAX_LISTED_EMPLOYEES = 3;

function selectStaffChanges(db, dateColumn, month) {
  const statement = sql`
    SELECT period.id, period.employee_id, employees.name, ${dateColumn} AS date
    FROM employment_periods period
    JOIN employees ON employees.id = period.employee_id
    WHERE period.is_arrival_confirmed AND ${dateColumn} BETWEEN ${getMonthStart(month)} AND ${getMonthEnd(month)}
    ORDER BY date DESC, employees.name_pinyin
  `;
  return selectFirstRecords(db, statement, MAX_LISTED_EMPLOYEES);
}

async function loadStaffChanges({ db, today }) {
  const month = getMonth(today);
  return {
    joiners: await selectStaffChanges(db, sql`period.hire_date`, month),
    leavers: await selectStaffChanges(db, sql`period.exit_date`, month),
  };
}

export const staffChangesWidget = {
  roles: MANAGER_ROLES,
  isVisibleByDefault: true,
  loadData: loadStaffChanges,
};
