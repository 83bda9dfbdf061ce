import Big from 'big.js';
import { z } from 'zod';
import { getMonthStart } from '../dates.js';
import { citySchema } from '../employees/cities.js';
import { describeIssue } from '../validation/errorMap.js';
import {
  amountSchema,
  buildTextSchema,
  dateSchema,
  idSchema,
  makeOptional,
  monthSchema,
  positiveAmountSchema,
} from '../validation/fields.js';
import { ROUNDING_UNITS } from './contributions.js';

export const SEPARATE_SCHEMES = ['pension', 'medical', 'unemployment', 'injury', 'maternity', 'housing_fund'];

/** "0.105" becomes "10.5". */
export function toPercent(rate) {
  return new Big(rate).times(100).toFixed();
}

function buildDecimalSchema(pattern, texts) {
  return z
    .union([z.string().trim(), z.number()])
    .refine(value => pattern.test(String(value)), { ...describeIssue(texts), abort: true });
}

const rateSchema = buildDecimalSchema(/^0(\.\d{1,6})?$/, {
  zh: '比例应为小于 1 的小数，如 0.08',
  en: 'A rate is a decimal below 1, such as 0.08',
}).transform(rate => new Big(rate).toFixed());

const percentSchema = buildDecimalSchema(/^\d{1,2}(\.\d{1,4})?$/, {
  zh: '请输入百分比，如 10.5',
  en: 'Enter a percentage, such as 10.5',
}).transform(percent => new Big(percent).div(100).toFixed());

const effectiveFromSchema = z.preprocess(
  value => (monthSchema.safeParse(value).success ? getMonthStart(value) : value),
  dateSchema,
);

const BASE_LIMITS_ISSUE = describeIssue(
  { zh: '上限不能低于下限', en: 'The ceiling cannot be below the floor' },
  ['baseMax'],
);

function hasOrderedLimits({ baseMin, baseMax }) {
  return !baseMin || !baseMax || Number(baseMin) <= Number(baseMax);
}

// The scheme social_insurance stands for all the insurance schemes together.
function hasDistinctSchemes(schemes) {
  const names = schemes.map(({ scheme }) => scheme);
  const insuranceCount = names.filter(name => name !== 'housing_fund').length;
  return (
    new Set(names).size === names.length && (!names.includes('social_insurance') || insuranceCount === 1)
  );
}

function buildRatesSchema(rateFieldSchema) {
  const schemeSchema = z
    .object({
      scheme: z.enum([...SEPARATE_SCHEMES, 'social_insurance']),
      employeeRate: rateFieldSchema,
      employerRate: rateFieldSchema,
      baseMin: amountSchema,
      baseMax: amountSchema,
      fixedAmount: makeOptional(amountSchema),
      roundingUnit: makeOptional(amountSchema.pipe(z.enum(ROUNDING_UNITS))),
    })
    .refine(hasOrderedLimits, BASE_LIMITS_ISSUE);
  return z.object({
    city: citySchema,
    effectiveFrom: effectiveFromSchema,
    monthlyMinimumWage: makeOptional(positiveAmountSchema),
    hourlyMinimumWage: makeOptional(positiveAmountSchema),
    schemes: z
      .array(schemeSchema)
      .min(1)
      .max(SEPARATE_SCHEMES.length)
      .refine(hasDistinctSchemes, describeIssue({ zh: '险种不能重复', en: 'List each scheme once' })),
  });
}

function requireSimpleRates(rates, context) {
  for (const field of ['siRate', 'hfRate', 'baseMin', 'baseMax']) {
    if (!rates.schemes && rates[field] === undefined) {
      context.addIssue(describeIssue({ zh: '请填写此项', en: 'This is required' }, [field]));
    }
  }
}

function expandSimpleRates({ siRate, hfRate, baseMin, baseMax, ...rates }) {
  const simpleSchemes = [
    { scheme: 'social_insurance', employeeRate: siRate, employerRate: '0', baseMin, baseMax },
    { scheme: 'housing_fund', employeeRate: hfRate, employerRate: hfRate, baseMin, baseMax },
  ];
  return { ...rates, schemes: rates.schemes ?? simpleSchemes };
}

/** Takes `schemes`, or `siRate`, `hfRate`, `baseMin` and `baseMax`. The output always has `schemes`. */
export const contributionRatesSchema = buildRatesSchema(rateSchema)
  .extend({ siRate: rateSchema, hfRate: rateSchema, baseMin: amountSchema, baseMax: amountSchema })
  .partial()
  .extend({ city: citySchema })
  .superRefine(requireSimpleRates)
  .refine(hasOrderedLimits, BASE_LIMITS_ISSUE)
  .transform(expandSimpleRates);

// The two forms take percentages. Their output is an input of contributionRatesSchema.
export const schemeRatesFormSchema = buildRatesSchema(percentSchema);
export const simpleRatesFormSchema = schemeRatesFormSchema
  .omit({ schemes: true })
  .extend({ siRate: percentSchema, hfRate: percentSchema, baseMin: amountSchema, baseMax: amountSchema })
  .refine(hasOrderedLimits, BASE_LIMITS_ISSUE);

export const contributionBaseSchema = z.object({
  employeeId: idSchema,
  fromMonth: monthSchema,
  siBase: positiveAmountSchema,
  hfBase: makeOptional(positiveAmountSchema),
});

export const contributionOverrideSchema = z.object({
  siEmployee: amountSchema,
  siEmployer: amountSchema,
  hfEmployee: amountSchema,
  hfEmployer: amountSchema,
  reason: buildTextSchema(200),
});
