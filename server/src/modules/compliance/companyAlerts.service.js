import { findOutdatedRatesAlert } from '@lingban/domain/compliance/contributions';
import { findDispatchAlert } from '@lingban/domain/compliance/workforce';
import { waitForAll } from '../../db/waitForAll.js';
import { listMissingCalendarYears } from '../calendar/calendar.service.js';
import { listContributionRates } from '../contribution-rates/contributionRates.service.js';
import { listHeadcounts } from '../employees/employees.service.js';

/** Returns the alerts on the calendar, the rates of the cities in use and the share of dispatched staff. */
export async function listCompanyAlerts(context) {
  const [years, companyRates, headcounts] = await waitForAll([
    listMissingCalendarYears(context),
    listContributionRates(context),
    listHeadcounts(context),
  ]);
  const cities = new Set(
    headcounts.filter(group => group.payrollTreatment !== 'excluded').map(group => group.taxCity),
  );
  return [
    ...years.map(year => ({ kind: 'calendar_year_missing', dueDate: `${year - 1}-12-31`, year })),
    ...[...cities].map(city => findOutdatedRatesAlert(city, companyRates, context.today)),
    findDispatchAlert(headcounts),
  ].filter(Boolean);
}
