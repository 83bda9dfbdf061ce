import { groupBy, indexBy } from '@lingban/domain/collections';
import { findContractAlert, findProbationAlert } from '@lingban/domain/compliance/contracts';
import { findContributionAlert, findOutdatedRatesAlert } from '@lingban/domain/compliance/contributions';
import { convertToHourlyRate, findMinimumWageAlert } from '@lingban/domain/compliance/minimumWage';
import { findDispatchAlert } from '@lingban/domain/compliance/workforce';
import { findCityRates, findMinimumWage } from '@lingban/domain/contributions/cityRates';
import { addMonths, getMonth, getMonthStart } from '@lingban/domain/dates';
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
export async function loadCurrentEmployees({ db, today }) {
  const employees = await selectCurrentEmployees(db);
  const contracts = indexByEmployee(await selectContractEnds(db));
  const probations = indexByEmployee(await selectUnconfirmedProbations(db));
  const zeroOverrides = indexByEmployee(await selectZeroOverrideMonths(db, addMonths(getMonth(today), -1)));
  const payItems = indexByEmployee(await selectPayItemTotals(db, getMonth(today)));
  const declaredBases = indexByEmployee(await selectDeclaredBases(db, getMonth(today)));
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

/** `employees` are those of `city` who are on the company's payroll. */
function listCityAlerts(city, employees, companyRates, today) {
  const minimumWage = findMinimumWage(companyRates, city, today);
  const schemes = findCityRates(companyRates, city, today)?.schemes ?? [];
  return [
    findOutdatedRatesAlert(city, companyRates, today),
    ...employees.map(employee => findMinimumWageAlert(employee, { minimumWage, schemes })),
  ];
}

/** Returns the alerts on contracts, contributions, wages and the share of dispatched staff. */
export async function listEmploymentAlerts(context, employees, companyRates) {
  const { today } = context;
  const paidEmployees = await convertParttimeRates(
    context,
    employees.filter(employee => employee.payrollTreatment !== 'excluded'),
  );
  const cityGroups = [...groupBy(paidEmployees, employee => employee.taxCity)];
  return [
    ...employees.map(employee => findContractAlert(employee, today)),
    ...employees.map(employee => findProbationAlert(employee, today)),
    ...employees.map(employee => findContributionAlert(employee, companyRates, today)),
    ...cityGroups.flatMap(([city, cityEmployees]) =>
      listCityAlerts(city, cityEmployees, companyRates, today),
    ),
    findDispatchAlert(employees),
  ].filter(Boolean);
}
