import { groupBy, indexBy } from '@lingban/domain/collections';
import { findContractAlert, findProbationAlert } from '@lingban/domain/compliance/contracts';
import { findContributionAlert } from '@lingban/domain/compliance/contributions';
import { convertToHourlyRate, findMinimumWageAlert } from '@lingban/domain/compliance/minimumWage';
import { findCityRates, findMinimumWage } from '@lingban/domain/contributions/cityRates';
import { addMonths, getMonth, getMonthStart } from '@lingban/domain/dates';
import { waitForAll } from '../../db/waitForAll.js';
import {
  selectContractEnds,
  selectCurrentEmployees,
  selectDeclaredBases,
  selectPayItemTotals,
  selectScheduledMinutes,
  selectZeroOverrideMonths,
} from './compliance.queries.js';
import { selectUnconfirmedProbations } from './probation.queries.js';

function indexByEmployee(rows) {
  return indexBy(rows, row => row.employeeId);
}

/** Returns a Map of ID to the `employee` that the rules in domain/compliance take. */
export async function loadCurrentEmployees({ db, today }, employeeIds) {
  const month = getMonth(today);
  const [employees, ...rowLists] = await waitForAll([
    selectCurrentEmployees(db, employeeIds),
    selectContractEnds(db, employeeIds),
    selectUnconfirmedProbations(db, employeeIds),
    selectZeroOverrideMonths(db, employeeIds, addMonths(month, -1)),
    selectPayItemTotals(db, employeeIds, month),
    selectDeclaredBases(db, employeeIds, month),
  ]);
  const [contracts, probations, zeroOverrides, payItems, declaredBases] = rowLists.map(indexByEmployee);
  for (const employee of employees) {
    employee.hasContract = contracts.has(employee.id);
    employee.contractEnd = contracts.get(employee.id)?.contractEnd ?? null;
    employee.probationEnd = probations.get(employee.id)?.probationEnd ?? null;
    employee.zeroOverrideMonth = zeroOverrides.get(employee.id)?.month ?? null;
    employee.payItemTotal = payItems.get(employee.id)?.total ?? '0';
    employee.declaredBase = declaredBases.get(employee.id);
  }
  return indexBy(employees, employee => employee.id);
}

/** A part-timer's minimum wage is hourly, so other pay is converted with their schedule since last month. */
async function convertParttimeRates({ db, today }, employees) {
  const employeeIds = employees
    .filter(({ workerType, payBasis }) => workerType === 'parttime' && payBasis !== 'hourly')
    .map(({ id }) => id);
  if (employeeIds.length === 0) {
    return employees;
  }
  const from = getMonthStart(addMonths(getMonth(today), -1));
  const schedules = indexByEmployee(await selectScheduledMinutes(db, employeeIds, from));
  return employees.map(employee => {
    const scheduledMin = schedules.get(employee.id)?.[employee.payBasis];
    return scheduledMin ? { ...employee, ...convertToHourlyRate(employee, scheduledMin) } : employee;
  });
}

function isOnPayroll(employee) {
  return employee.payrollTreatment !== 'excluded';
}

function listMinimumWageAlerts(city, cityEmployees, companyRates, today) {
  const minimumWage = findMinimumWage(companyRates, city, today);
  const schemes = findCityRates(companyRates, city, today)?.schemes ?? [];
  return cityEmployees.map(employee => findMinimumWageAlert(employee, { minimumWage, schemes }));
}

/** Returns the alerts on the contract, contributions and wage of each of `employees`. */
export async function listEmploymentAlerts(context, employees, companyRates) {
  const { today } = context;
  const paidEmployees = await convertParttimeRates(context, employees.filter(isOnPayroll));
  const cityGroups = [...groupBy(paidEmployees, employee => employee.taxCity)];
  return [
    ...employees.map(employee => findContractAlert(employee, today)),
    ...employees.map(employee => findProbationAlert(employee, today)),
    ...employees.map(employee => findContributionAlert(employee, companyRates, today)),
    ...cityGroups.flatMap(([city, cityEmployees]) =>
      listMinimumWageAlerts(city, cityEmployees, companyRates, today),
    ),
  ].filter(Boolean);
}
