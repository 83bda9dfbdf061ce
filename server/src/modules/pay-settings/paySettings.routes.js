import { contributionBaseSchema } from '@lingban/domain/contributions/schemas';
import {
  basicDeductionSchema,
  openingBalanceImportSchema,
  openingBalanceSchema,
  taxDeductionSchema,
} from '@lingban/domain/tax/schemas';
import { respondWithFile } from '../../http/responses.js';
import { MANAGERS } from '../../http/roles.js';
import { idParamsSchema } from '../../http/validation.js';
import { getEmployee } from '../employees/employees.service.js';
import { buildOpeningBalanceTemplate, importOpeningBalances } from './openingBalanceImport.service.js';
import { saveOpeningBalances } from './openingBalances.service.js';
import {
  deleteContributionBase,
  deleteTaxDeduction,
  getPaySettings,
  saveBasicDeduction,
  saveContributionBase,
  saveTaxDeduction,
} from './paySettings.service.js';

export const routes = [
  {
    method: 'get',
    path: '/employees/:id/pay-settings',
    summary: "Get an employee's declared bases, tax deductions and opening balances",
    roles: MANAGERS,
    params: idParamsSchema,
    handler: async (context, { params }) => {
      const { name } = await getEmployee(context, params.id);
      return { employeeName: name, ...(await getPaySettings(context, [params.id])) };
    },
  },
  {
    method: 'post',
    path: '/contribution-bases',
    summary: "Declare an employee's contribution base from a month",
    roles: MANAGERS,
    body: contributionBaseSchema,
    status: 201,
    handler: (context, { body }) => saveContributionBase(context, body),
  },
  {
    method: 'delete',
    path: '/contribution-bases/:id',
    summary: 'Delete a declared contribution base',
    roles: MANAGERS,
    params: idParamsSchema,
    handler: (context, { params }) => deleteContributionBase(context, params.id),
  },
  {
    method: 'post',
    path: '/tax-deductions',
    summary: 'Add a special additional deduction',
    roles: MANAGERS,
    body: taxDeductionSchema,
    status: 201,
    handler: (context, { body }) => saveTaxDeduction(context, body),
  },
  {
    method: 'put',
    path: '/tax-deductions/:id',
    summary: 'Replace a special additional deduction',
    roles: MANAGERS,
    params: idParamsSchema,
    body: taxDeductionSchema,
    handler: (context, { params, body }) => saveTaxDeduction(context, body, params.id),
  },
  {
    method: 'delete',
    path: '/tax-deductions/:id',
    summary: 'Delete a special additional deduction',
    roles: MANAGERS,
    params: idParamsSchema,
    handler: (context, { params }) => deleteTaxDeduction(context, params.id),
  },
  {
    method: 'post',
    path: '/basic-deductions',
    summary: "Set how an employee's 5,000 deduction accumulates in a tax year",
    roles: MANAGERS,
    body: basicDeductionSchema,
    status: 201,
    handler: (context, { body }) => saveBasicDeduction(context, body),
  },
  {
    method: 'post',
    path: '/opening-balances',
    summary: 'Set what an employee was paid outside the app in a tax year',
    roles: MANAGERS,
    body: openingBalanceSchema,
    status: 201,
    handler: async (context, { body }) => (await saveOpeningBalances(context, [body]))[0],
  },
  {
    method: 'post',
    path: '/opening-balance-imports',
    summary: 'Preview or import opening balances from a spreadsheet',
    roles: MANAGERS,
    body: openingBalanceImportSchema,
    handler: (context, { body }) => importOpeningBalances(context, body),
  },
  {
    method: 'get',
    path: '/opening-balance-imports/template',
    summary: 'Download an empty opening balance spreadsheet',
    roles: MANAGERS,
    handler: async context => respondWithFile(await buildOpeningBalanceTemplate(context)),
  },
];
