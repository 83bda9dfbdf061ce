import { z } from 'zod';
import { getMonth } from '../dates.js';
import { END_MONTH_ISSUE } from '../tax/schemas.js';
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
import { PAY_ITEM_KINDS } from './payItemKinds.js';

export const RUN_KINDS = ['regular', 'off_cycle'];
export const PAY_ITEM_STATUSES = ['pending', 'approved', 'paid'];
export const PAYROLL_EXPORT_KINDS = ['register', 'tax', 'contributions', 'departments'];
const MAX_OFF_CYCLE_EMPLOYEES = 20_000;

export const payItemSchema = z
  .object({
    employeeId: idSchema,
    month: monthSchema,
    kind: z.enum(Object.keys(PAY_ITEM_KINDS)),
    name: buildTextSchema(100),
    amount: positiveAmountSchema,
    isRecurring: z.boolean().default(false),
    toMonth: makeOptional(monthSchema),
    taxExemptAmount: makeOptional(amountSchema),
  })
  .refine(({ isRecurring, month, toMonth }) => !isRecurring || !toMonth || toMonth >= month, END_MONTH_ISSUE)
  .refine(
    ({ isRecurring, kind }) => !isRecurring || PAY_ITEM_KINDS[kind].canRecur,
    describeIssue({ zh: '这类项目不能每月重复', en: 'This kind of item cannot repeat monthly' }, [
      'isRecurring',
    ]),
  );

export const payrollRunSchema = z
  .object({
    month: monthSchema,
    payDate: makeOptional(dateSchema),
    kind: z.enum(RUN_KINDS).default('regular'),
    employeeIds: makeOptional(z.array(idSchema).max(MAX_OFF_CYCLE_EMPLOYEES)),
    throughDate: makeOptional(dateSchema),
  })
  .refine(
    ({ kind, employeeIds }) => kind === 'regular' || employeeIds?.length > 0,
    describeIssue({ zh: '请选择员工', en: 'Choose at least one employee' }, ['employeeIds']),
  )
  .refine(
    ({ kind, employeeIds, throughDate }) => kind === 'off_cycle' || (!employeeIds?.length && !throughDate),
    describeIssue(
      {
        zh: '只有单独发放可以指定员工和截止日期',
        en: 'Only an off-cycle run takes employees and a last day',
      },
      ['kind'],
    ),
  )
  .refine(
    ({ month, throughDate }) => !throughDate || getMonth(throughDate) === month,
    describeIssue({ zh: '截止日期应在所选月份内', en: 'Choose a day in the month worked' }, ['throughDate']),
  );

export const recalculationSchema = z.object({ payDate: makeOptional(dateSchema) });

export const revisionSchema = z.object({ revision: z.int().min(0).max(1_000_000_000) });

export const voidRunSchema = z.object({ reason: buildTextSchema(200) });

export const payslipQuestionSchema = z.object({ question: buildTextSchema(500) });

export const payslipAnswerSchema = z.object({ answer: buildTextSchema(500) });
