import { z } from 'zod';
import { taxIdSchema } from '../accounts/schemas.js';
import { addMonthsToDate } from '../dates.js';
import { getResidentIdBirthDate, isValidResidentId } from '../identifiers/identifiers.js';
import { describeIssue } from '../validation/errorMap.js';
import {
  alipayAccountSchema,
  amountSchema,
  bankAccountSchema,
  buildTextSchema,
  dateSchema,
  fileUrlSchema,
  identifierSchema,
  idSchema,
  makeOptional,
  monthSchema,
  phoneSchema,
} from '../validation/fields.js';
import { citySchema } from './cities.js';
import { PATH_SEPARATOR } from './departmentTree.js';
import { EXIT_REASONS } from './exitReasons.js';
import { ID_TYPES, PARTNER_KINDS, PAY_BASES, PAYROLL_TREATMENTS, WORKER_TYPES } from './workerTypes.js';

const MINIMUM_AGE_MONTHS = 16 * 12;
const INVALID_RESIDENT_ID = { zh: '身份证号有误，请核对', en: 'This is not a valid resident ID number' };
const UNDER_AGE = { zh: '入职时未满 16 周岁，不能录用', en: 'Nobody under 16 can be hired' };

export const departmentSchema = z.object({
  name: buildTextSchema(50).refine(
    name => !PATH_SEPARATOR.test(name),
    describeIssue({ zh: '部门名称不能包含“/”', en: 'A department name cannot contain "/"' }),
  ),
  parentId: makeOptional(idSchema),
});

/** `sortOrder` is the new index among the siblings. */
export const departmentChangesSchema = departmentSchema
  .extend({ sortOrder: z.int().min(0).max(100_000) })
  .partial();

export const idNumberSchema = identifierSchema.refine(
  idNumber => /^[0-9A-Z]{6,20}$/.test(idNumber),
  describeIssue({
    zh: '证件号码应为 6 至 20 位数字或字母',
    en: 'An ID number has 6 to 20 letters and digits',
  }),
);

/** Returns `{ zh, en }` if `idNumber` is invalid for `idType` or shows an age under 16 on `hireDate`. */
export function findIdNumberIssue({ idType, idNumber, hireDate }) {
  if (!idNumber) {
    return undefined;
  }
  // A residence permit can have the resident ID format too, and with it a birth date.
  if (!isValidResidentId(idNumber)) {
    return idType === 'resident_id' ? INVALID_RESIDENT_ID : undefined;
  }
  return addMonthsToDate(getResidentIdBirthDate(idNumber), MINIMUM_AGE_MONTHS) > hireDate
    ? UNDER_AGE
    : undefined;
}

/** A zod `superRefine` callback for an object with `idType`, `idNumber` and `hireDate`. */
export function checkResidentId(person, context) {
  const texts = findIdNumberIssue(person);
  if (texts) {
    context.addIssue(describeIssue(texts, ['idNumber']));
  }
}

export const employeeFieldsSchema = z.object({
  name: buildTextSchema(50),
  departmentId: idSchema,
  jobTitle: makeOptional(buildTextSchema(50)),
  workerType: z.enum(WORKER_TYPES),
  payrollTreatment: makeOptional(z.enum(PAYROLL_TREATMENTS)),
  partnerId: makeOptional(idSchema),
  hireDate: dateSchema,
  careerStartDate: makeOptional(dateSchema),
  payBasis: z.enum(PAY_BASES).default('monthly'),
  baseSalary: amountSchema,
  taxCity: citySchema,
  phone: makeOptional(phoneSchema),
  idType: z.enum(ID_TYPES).default('resident_id'),
  idNumber: makeOptional(idNumberSchema),
  address: makeOptional(buildTextSchema(200)),
  emergencyContactName: makeOptional(buildTextSchema(50)),
  emergencyContactPhone: makeOptional(phoneSchema),
  bankAccount: makeOptional(bankAccountSchema),
  bankName: makeOptional(buildTextSchema(100)),
  alipayAccount: makeOptional(alipayAccountSchema),
  attendanceRuleId: makeOptional(idSchema),
});

export const newEmployeeSchema = employeeFieldsSchema.superRefine(checkResidentId);

/** `effectiveMonth` dates a change of pay, worker type, payroll treatment or city. */
export const employeeChangesSchema = employeeFieldsSchema
  .extend({
    payBasis: z.enum(PAY_BASES),
    idType: z.enum(ID_TYPES),
    effectiveMonth: makeOptional(monthSchema),
  })
  .partial();

/** For moving the start of the latest terms back from `fromMonth`. */
export function buildTermsStartSchema(fromMonth) {
  return z.object({
    effectiveMonth: monthSchema.refine(
      month => month < fromMonth,
      describeIssue({ zh: '请选择更早的月份', en: 'Choose an earlier month' }),
    ),
  });
}

export const payoutAccountsSchema = employeeFieldsSchema.pick({
  bankAccount: true,
  bankName: true,
  alipayAccount: true,
});

export const bankPayoutSchema = payoutAccountsSchema.extend({ bankAccount: bankAccountSchema });

export const alipayPayoutSchema = z.object({ alipayAccount: alipayAccountSchema });

export const payRateSchema = employeeFieldsSchema.pick({ baseSalary: true }).extend({
  effectiveFrom: dateSchema,
  payBasis: z.enum(PAY_BASES).optional(),
});

export const exitSchema = z.object({ exitDate: dateSchema, exitReason: z.enum(EXIT_REASONS) });

/** A field that is left out keeps its value from the previous employment. */
export const rehireSchema = employeeChangesSchema
  .pick({
    departmentId: true,
    jobTitle: true,
    workerType: true,
    partnerId: true,
    payrollTreatment: true,
    payBasis: true,
    baseSalary: true,
    taxCity: true,
    phone: true,
  })
  .extend({ hireDate: dateSchema });

export const ruleAssignmentSchema = z
  .object({
    attendanceRuleId: idSchema.nullable(),
    departmentId: makeOptional(idSchema),
    employeeIds: z.array(idSchema).max(20_000).default([]),
    effectiveFrom: makeOptional(dateSchema),
  })
  .refine(
    ({ departmentId, employeeIds }) => departmentId || employeeIds.length > 0,
    describeIssue({ zh: '请选择部门或员工', en: 'Choose a department or people' }, ['departmentId']),
  );

export const partnerSchema = z.object({
  name: buildTextSchema(100),
  kind: z.enum(PARTNER_KINDS),
  taxId: makeOptional(taxIdSchema),
  contactName: makeOptional(buildTextSchema(50)),
  contactPhone: makeOptional(buildTextSchema(40)),
  ...payoutAccountsSchema.shape,
});

/** `defaults` fill the blank cells of new employees, and `skipsLeavers` omits the rows of people who have left. */
export const importOptionsSchema = z.object({
  defaults: z
    .object({
      departmentId: makeOptional(idSchema),
      workerType: makeOptional(z.enum(WORKER_TYPES)),
      taxCity: makeOptional(citySchema),
    })
    .default({}),
  sheetName: makeOptional(buildTextSchema(100)),
  skipsLeavers: z.boolean().default(false),
  effectiveMonth: makeOptional(monthSchema),
});

export const employeeImportSchema = importOptionsSchema.extend({
  fileUrl: fileUrlSchema,
  dryRun: z.boolean(),
});
