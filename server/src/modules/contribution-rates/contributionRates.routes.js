import { contributionRatesSchema } from '@lingban/domain/contributions/schemas';
import { offsetPageQuerySchema, slicePage } from '../../http/pagination.js';
import { ADMINS, MANAGERS } from '../../http/roles.js';
import { idParamsSchema } from '../../http/validation.js';
import {
  deleteContributionRates,
  listContributionRates,
  saveContributionRates,
} from './contributionRates.service.js';

export const routes = [
  {
    method: 'get',
    path: '/contribution-rates',
    summary: 'List the dated social insurance and housing fund rates of each city',
    roles: MANAGERS,
    query: offsetPageQuerySchema,
    handler: async (context, { query }) => slicePage(await listContributionRates(context), query),
  },
  {
    method: 'post',
    path: '/contribution-rates',
    summary: "Add or replace a city's rates from a date",
    roles: ADMINS,
    body: contributionRatesSchema,
    status: 201,
    handler: (context, { body }) => saveContributionRates(context, body),
  },
  {
    method: 'delete',
    path: '/contribution-rates/:id',
    summary: "Delete one dated set of a city's rates",
    roles: ADMINS,
    params: idParamsSchema,
    handler: (context, { params }) => deleteContributionRates(context, params.id),
  },
];
