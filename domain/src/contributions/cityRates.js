// `companyRates` is every dated rate set of a company, in order of `effectiveFrom`.
// `city` is a result of normalizeCity.
import Big from 'big.js';
import { toAmount } from '../money.js';
import { findCityPreset, NET_MINIMUM_WAGE_CITIES } from './presets.js';

/** Returns the rates in force on `date`. A city's earliest rates also cover earlier dates. */
export function findCityRates(companyRates, city, date) {
  const cityRates = companyRates.filter(rates => rates.city === city);
  return cityRates.findLast(rates => rates.effectiveFrom <= date) ?? cityRates[0];
}

/** Returns `{ monthly, hourly, isNet }` from the company's figures, else the preset's, or null without either. */
export function findMinimumWage(companyRates, city, date) {
  const rates = findCityRates(companyRates, city, date);
  const preset = findCityPreset(city);
  const monthly = rates?.monthlyMinimumWage ?? preset?.monthlyMinimumWage ?? null;
  const hourly = rates?.hourlyMinimumWage ?? preset?.hourlyMinimumWage ?? null;
  return monthly || hourly ? { monthly, hourly, isNet: NET_MINIMUM_WAGE_CITIES.includes(city) } : null;
}

/** The exemption is 3 times the local average annual wage, and the pension ceiling 3 times the monthly one. */
export function findSeveranceExemption(companyRates, city, date) {
  const pension = [findCityRates(companyRates, city, date), findCityPreset(city)]
    .flatMap(rates => rates?.schemes ?? [])
    .find(({ scheme }) => scheme === 'pension' || scheme === 'social_insurance');
  return pension ? toAmount(new Big(pension.baseMax).times(12)) : null;
}
