import { z } from 'zod';
import { describeIssue } from '../validation/errorMap.js';
import {
  amountSchema,
  fileUrlSchema,
  idSchema,
  makeOptional,
  monthSchema,
  positiveAmountSchema,
} from '../validation/fields.js';

/** The standard monthly amount of each special additional deduction. */
export const STANDARD_TAX_DEDUCTIONS = {
  child_education: '2000',
  continuing_education: '400',
  home_loan_interest: '1000',
  rent: '1500',
  elder_care: '3000',
  child_under_3: '2000',
};
export const TAX_DEDUCTION_CATEGORIES = Object.keys(STANDARD_TAX_DEDUCTIONS);

// monthly: 5,000 per month paid. first_job: 5,000 per calendar month. upfront: 60,000 from January.
export const BASIC_DEDUCTION_METHODS = ['monthly', 'first_job', 'upfront'];

const taxYearSchema = z.int().min(2000).max(2099);

export const END_MONTH_ISSUE = describeIssue(
  { zh: '结束月份不能早于开始月份', en: 'The final month cannot be before the first' },
  ['toMonth'],
);

export const taxDeductionSchema = z
  .object({
    employeeId: idSchema,
    category: z.enum(TAX_DEDUCTION_CATEGORIES),
    monthlyAmount: positiveAmountSchema,
    fromMonth: monthSchema,
    toMonth: makeOptional(monthSchema),
  })
  .refine(({ fromMonth, toMonth }) => !toMonth || toMonth >= fromMonth, END_MONTH_ISSUE);

export const basicDeductionSchema = z.object({
  employeeId: idSchema,
  taxYear: taxYearSchema,
  method: z.enum(BASIC_DEDUCTION_METHODS),
});

export const openingBalanceSchema = z
  .object({
    employeeId: idSchema,
    taxYear: taxYearSchema,
    monthCount: z.int().min(0).max(12).default(0),
    gross: amountSchema.default('0.00'),
    contributions: amountSchema.default('0.00'),
    specialDeductions: makeOptional(amountSchema),
    tax: amountSchema.default('0.00'),
    owedFromMonth: makeOptional(monthSchema),
  })
  .refine(
    ({ gross, tax }) => Number(tax) <= Number(gross),
    describeIssue({ zh: '已缴个税不能超过累计收入', en: 'Tax withheld cannot exceed the income' }, ['tax']),
  )
  .refine(
    ({ gross, monthCount }) => monthCount > 0 || Number(gross) === 0,
    describeIssue({ zh: '请填写这些收入对应的月数', en: 'Enter how many months this income covers' }, [
      'monthCount',
    ]),
  );

export const openingBalanceImportSchema = z.object({
  fileUrl: fileUrlSchema,
  taxYear: taxYearSchema,
  dryRun: z.boolean().default(false),
});
