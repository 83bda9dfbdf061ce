import { indexBy } from '@lingban/domain/collections';
import { findContractAlert, findProbationAlert } from '@lingban/domain/compliance/contracts';
import { findContributionAlert, findOutdatedRatesAlert } from '@lingban/domain/compliance/contributions';
import { findMinimumWageAlert, isNearMinimumWage } from '@lingban/domain/compliance/minimumWage';
import { findDispatchAlert } from '@lingban/domain/compliance/workforce';
import { findMinimumWage } from '@lingban/domain/contributions/cityRates';
import { addMonths, getMonth } from '@lingban/domain/dates';
import {
  selectContractEnds,
  selectCurrentEmployees,
  selectWageDetails,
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
  for (const employee of employees) {
    employee.hasContract = contracts.has(employee.id);
    employee.contractEnd = contracts.get(employee.id)?.contractEnd ?? null;
    employee.probationEnd = probations.get(employee.id)?.probationEnd ?? null;
    employee.zeroOverrideMonth = zeroOverrides.get(employee.id)?.month ?? null;
  }
  return indexBy(employees, employee => employee.id);
}

function listPayrollCities(employees) {
  const paidEmployees = employees.filter(employee => employee.payrollTreatment !== 'excluded');
  return [...new Set(paidEmployees.map(employee => employee.taxCity))];
}

async function findMinimumWageAlerts({ db, today }, employees, companyRates) {
  const minimumWages = new Map(
    listPayrollCities(employees).map(city => [city, findMinimumWage(companyRates, city, today)]),
  );
  const lowPaidEmployees = employees.filter(employee =>
    isNearMinimumWage(employee, minimumWages.get(employee.taxCity)),
  );
  const lowPaidIds = lowPaidEmployees.map(employee => employee.id);
  const wageDetails = indexByEmployee(await selectWageDetails(db, lowPaidIds, getMonth(today)));
  return lowPaidEmployees.map(employee =>
    findMinimumWageAlert(
      { ...employee, ...wageDetails.get(employee.id) },
      { minimumWage: minimumWages.get(employee.taxCity), companyRates, today },
    ),
  );
}

/** Returns the alerts on contracts, contributions, wages and the share of dispatched staff. */
export async function listEmploymentAlerts(context, employees, companyRates) {
  const { today } = context;
  return [
    ...employees.map(employee => findContractAlert(employee, today)),
    ...employees.map(employee => findProbationAlert(employee, today)),
    ...employees.map(employee => findContributionAlert(employee, companyRates, today)),
    ...listPayrollCities(employees).map(city => findOutdatedRatesAlert(city, companyRates, today)),
    ...(await findMinimumWageAlerts(context, employees, companyRates)),
    findDispatchAlert(employees),
  ].filter(Boolean);
}
