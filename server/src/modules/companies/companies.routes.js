import { companySchema, companySettingsSchema } from '@lingban/domain/accounts/schemas';
import { ADMINS, ANY_ACCOUNT, MANAGERS } from '../../http/roles.js';
import { createCompany, getCompany, updateCompany } from './companies.service.js';

export const routes = [
  {
    method: 'post',
    path: '/companies',
    summary: 'Create a company and become its Admin',
    roles: ANY_ACCOUNT,
    body: companySchema,
    status: 201,
    handler: (context, { body }) => createCompany(context, body),
  },
  {
    method: 'get',
    path: '/company',
    summary: "Get the company's settings",
    roles: MANAGERS,
    handler: context => getCompany(context),
  },
  {
    method: 'patch',
    path: '/company',
    summary: "Change the company's settings",
    roles: ADMINS,
    body: companySettingsSchema,
    handler: (context, { body }) => updateCompany(context, body),
  },
];
