import { companySchema } from '@lingban/domain/accounts/schemas';
import { ANY_ACCOUNT } from '../../http/roles.js';
import { createCompany } from './companies.service.js';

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
];
