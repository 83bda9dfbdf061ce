import { groupBy, indexBy } from '@lingban/domain/collections';
import { findContractAlert, findProbationAlert } from '@lingban/domain/compliance/contracts';
import { findContributionAlert, findOutdatedRatesAlert } from '@lingban/domain/compliance/contributions';
import { findMinimumWageAlert } from '@lingban/domain/compliance/minimumWage';
import { findDispatchAlert } from '@lingban/domain/compliance/workforce';
import { findCityRates, findMinimumWage } from '@lingban/domain/contributions/cityRates';
import { addMonths, getMonth } from '@lingban/domain/dates';
import {
  selectContractEnds,
  selectCurrentEmployees,
  selectDeclaredBases,
  selectPayItemTotals,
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
export function listEmploymentAlerts({ today }, employees, companyRates) {
  const paidEmployees = employees.filter(employee => employee.payrollTreatment !== 'excluded');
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
