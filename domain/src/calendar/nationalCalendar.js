import { listDates } from '../dates.js';

// Dates are MM-DD. `breaks` are inclusive ranges of days off, which contain the statutory holidays.
const NATIONAL_YEARS = {
  2026: {
    breaks: [
      ['01-01', '01-03'],
      ['02-15', '02-23'],
      ['04-04', '04-06'],
      ['05-01', '05-05'],
      ['06-19', '06-21'],
      ['09-25', '09-27'],
      ['10-01', '10-07'],
    ],
    statutoryHolidays: [
      '01-01',
      '02-16',
      '02-17',
      '02-18',
      '02-19',
      '04-05',
      '05-01',
      '05-02',
      '06-19',
      '09-25',
      '10-01',
      '10-02',
      '10-03',
    ],
    makeUpWorkdays: ['01-04', '02-14', '02-28', '05-09', '09-20', '10-10'],
  },
  2027: {
    breaks: [
      ['01-01', '01-03'],
      ['02-05', '02-13'],
      ['04-03', '04-05'],
      ['05-01', '05-05'],
      ['06-09', '06-09'],
      ['09-15', '09-15'],
      ['10-01', '10-07'],
    ],
    statutoryHolidays: [
      '01-01',
      '02-05',
      '02-06',
      '02-07',
      '02-08',
      '04-05',
      '05-01',
      '05-02',
      '06-09',
      '09-15',
      '10-01',
      '10-02',
      '10-03',
    ],
    makeUpWorkdays: ['01-31', '02-14', '05-08', '09-26', '10-09'],
  },
};

export const NATIONAL_CALENDAR_YEARS = Object.keys(NATIONAL_YEARS).map(Number);

/** `{ date, dayType }` entries. A later entry for a date replaces an earlier one. */
export const NATIONAL_CALENDAR_DAYS = Object.entries(NATIONAL_YEARS).flatMap(([year, days]) => [
  ...days.breaks
    .flatMap(([from, to]) => listDates(`${year}-${from}`, `${year}-${to}`))
    .map(date => ({ date, dayType: 'rest_day' })),
  ...days.statutoryHolidays.map(day => ({ date: `${year}-${day}`, dayType: 'statutory_holiday' })),
  ...days.makeUpWorkdays.map(day => ({ date: `${year}-${day}`, dayType: 'workday' })),
]);
