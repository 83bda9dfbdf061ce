// Each parser returns `{ value }`, or `{ errorCode }` with a message key.
import { addDays } from '@lingban/domain/dates';
import { toAmount } from '@lingban/domain/money';
import { dateSchema } from '@lingban/domain/validation/fields';
import { normalizeLabel } from './labels.js';
import { SERIAL_DATE_EPOCH } from './workbookXml.js';

// A formula's error value, or bytes that were not valid in the file's encoding.
const CORRUPT_VALUE = /^#(N\/A|REF!|VALUE!|DIV\/0!|NAME\?|NUM!|NULL!|#+)$|\uFFFD/;
const MONTH_NAMES = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
// Chinese tables pad a two-character name with a space, to align it with three-character names.
const PADDED_NAME = /^(\p{Script=Han}) (\p{Script=Han})$/u;
// Excel keeps 15 significant digits.
const FIRST_ROUNDED_NUMBER = 1e15;

function toHalfWidth(cell) {
  return String(cell).normalize('NFKC');
}

// Full-width punctuation is correct in Chinese text, so only letters and digits are converted.
function parseText(cell) {
  return {
    value: String(cell)
      .replace(/[０-９Ａ-Ｚａ-ｚ]/g, toHalfWidth)
      .replace(/\s+/g, ' ')
      .replace(PADDED_NAME, '$1$2'),
  };
}

function parseIdentifier(cell) {
  // A leading apostrophe and ="..." are the usual ways to keep a long number as text in a CSV file.
  const text = toHalfWidth(cell).replace(/^'|^="(.*)"$/, '$1');
  const isRounded =
    typeof cell === 'number' ? cell >= FIRST_ROUNDED_NUMBER : /^\d([.,]\d+)?E\+\d+$/i.test(text);
  return isRounded
    ? { errorCode: 'spreadsheet_number_rounded' }
    : { value: text.replace(/^(\d+)\.0+$/, '$1') };
}

function buildDate(year, month, day) {
  const date = `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
  return dateSchema.safeParse(date).success ? { value: date } : { errorCode: 'spreadsheet_date_nonexistent' };
}

function parseYearLastDate(first, second, year) {
  if (first <= 12 && second <= 12 && first !== second) {
    return { errorCode: 'spreadsheet_date_ambiguous' };
  }
  return first > 12 ? buildDate(year, second, first) : buildDate(year, first, second);
}

function parseDate(cell) {
  const text = toHalfWidth(cell).replace(/[ T]\d{1,2}:\d\d(:\d\d(\.\d+)?)?( ?[AP]M)?$/i, '');
  const yearFirst =
    text.match(/^(\d{4}) ?[-/.年] ?(\d{1,2}) ?[-/.月] ?(\d{1,2}) ?[日号]?$/) ??
    text.match(/^(\d{4})(\d\d)(\d\d)$/);
  if (yearFirst) {
    return buildDate(...yearFirst.slice(1));
  }
  const yearLast = text.match(/^(\d{1,2})[-/.](\d{1,2})[-/.](\d{4})$/);
  if (yearLast) {
    return parseYearLastDate(...yearLast.slice(1).map(Number));
  }
  const namedMonth =
    text.match(/^(?<day>\d{1,2})[ -](?<month>[a-z]{3})[a-z]*[ ,.-]+(?<year>\d{4})$/i) ??
    text.match(/^(?<month>[a-z]{3})[a-z]*\.? (?<day>\d{1,2}),? (?<year>\d{4})$/i);
  if (namedMonth) {
    const { year, month, day } = namedMonth.groups;
    return buildDate(year, MONTH_NAMES.indexOf(month.toLowerCase()) + 1, day);
  }
  // A date cell that has lost its format holds a serial number; these are the years 1954 to 2064.
  return /^[2-5]\d{4}$/.test(text)
    ? { value: addDays(SERIAL_DATE_EPOCH, Number(text)) }
    : { errorCode: 'spreadsheet_date_invalid' };
}

function parseMonth(cell) {
  const text = toHalfWidth(cell);
  const yearMonth = text.match(/^(\d{4})[-/年](\d{1,2})月?$/) ?? text.match(/^(\d{4})\.?(\d\d)$/);
  const { value: date } = yearMonth ? buildDate(yearMonth[1], yearMonth[2], 1) : parseDate(cell);
  return date ? { value: date.slice(0, 7) } : { errorCode: 'spreadsheet_month_invalid' };
}

function parseAmount(cell) {
  if (Number.isFinite(cell)) {
    return { value: toAmount(cell.toPrecision(15)) };
  }
  const text = toHalfWidth(cell).replace(/[\s¥元]|RMB|CNY/gi, '');
  if (/^-?(\d+|[1-9]\d{0,2}(,\d{3})+)(\.\d{1,2}|\.\d\d0{2,})?$/.test(text)) {
    return { value: toAmount(text.replaceAll(',', '')) };
  }
  const hasDecimalComma = /^-?(\d+|\d{1,3}(\.\d{3})+),\d{1,2}$/.test(text);
  return hasDecimalComma
    ? { value: toAmount(text.replaceAll('.', '').replace(',', '.')) }
    : { errorCode: 'spreadsheet_amount_invalid' };
}

function parseInteger(cell) {
  const text = toHalfWidth(cell);
  return /^-?\d{1,9}(\.00?)?$/.test(text)
    ? { value: Number(text) }
    : { errorCode: 'spreadsheet_integer_invalid' };
}

function createChoiceParser(choices) {
  const valuesByLabel = new Map(
    Object.entries(choices).flatMap(([value, labels]) =>
      [value, ...labels].map(label => [normalizeLabel(label), value]),
    ),
  );
  return cell => {
    const value = valuesByLabel.get(normalizeLabel(cell));
    return value ? { value } : { errorCode: 'spreadsheet_choice_invalid' };
  };
}

function createRateParser(units) {
  const parseUnit = createChoiceParser(units);
  return cell => {
    const [, amountText, unitText = ''] =
      toHalfWidth(cell).match(/^(.{1,30}?)(?:\/|每| per | an? )(.+)$/) ?? [];
    const { value: unit } = parseUnit(unitText);
    const { value: amount, errorCode } = parseAmount(unit ? amountText : cell);
    return errorCode ? { errorCode } : { value: { amount, unit } };
  };
}

const PARSERS = {
  text: parseText,
  identifier: parseIdentifier,
  date: parseDate,
  month: parseMonth,
  amount: parseAmount,
  integer: parseInteger,
};

function createValueParser({ type = 'text', choices, units }) {
  switch (type) {
    case 'choice':
      return createChoiceParser(choices);
    case 'rate':
      return createRateParser(units);
    default:
      return PARSERS[type];
  }
}

export function createCellParser(column) {
  const parseValue = createValueParser(column);
  return cell => (CORRUPT_VALUE.test(cell) ? { errorCode: 'spreadsheet_cell_corrupt' } : parseValue(cell));
}
