import { z } from 'zod';
import { addMonthsToDate } from '../dates.js';
import { getResidentIdBirthDate, isValidResidentId } from '../identifiers/identifiers.js';
import { describeIssue } from '../validation/errorMap.js';
import {
  alipayAccountSchema,
  amountSchema,
  bankAccountSchema,
  buildTextSchema,
  dateSchema,
  identifierSchema,
  idSchema,
  makeOptional,
  phoneSchema,
} from '../validation/fields.js';
import { citySchema } from './cities.js';
import { ID_TYPES, PAY_BASES, PAYROLL_TREATMENTS, WORKER_TYPES } from './workerTypes.js';

const MINIMUM_AGE_MONTHS = 16 * 12;

export const departmentSchema = z.object({
  name: buildTextSchema(50).refine(
    name => !name.includes('/'),
    describeIssue({ zh: '部门名称不能包含“/”', en: 'A department name cannot contain "/"' }),
  ),
  parentId: makeOptional(idSchema),
});

export const idNumberSchema = identifierSchema.refine(
  idNumber => /^[0-9A-Z]{6,20}$/.test(idNumber),
  describeIssue({
    zh: '证件号码应为 6 至 20 位数字或字母',
    en: 'An ID number has 6 to 20 letters and digits',
  }),
);

/** A zod `superRefine` callback for an object with `idType`, `idNumber` and `hireDate`. */
export function checkResidentId({ idType, idNumber, hireDate }, context) {
  if (!idNumber || idType !== 'resident_id') {
    return;
  }
  if (!isValidResidentId(idNumber)) {
    context.addIssue(
      describeIssue({ zh: '身份证号有误，请核对', en: 'This is not a valid resident ID number' }, [
        'idNumber',
      ]),
    );
  } else if (addMonthsToDate(getResidentIdBirthDate(idNumber), MINIMUM_AGE_MONTHS) > hireDate) {
    context.addIssue(
      describeIssue({ zh: '入职时未满 16 周岁，不能录用', en: 'Nobody under 16 can be hired' }, ['idNumber']),
    );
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
