import { PAYMENT_PROVIDERS } from '@lingban/domain/payments/channels';
import { alipayMerchantSchema, wechatMerchantSchema } from '@lingban/domain/payments/schemas';
import { z } from 'zod';
import { offsetPageQuerySchema, slicePage } from '../../http/pagination.js';
import { ADMINS } from '../../http/roles.js';
import {
  listMerchantAccounts,
  removeMerchantAccount,
  requestConnectionTest,
  saveMerchantAccount,
} from './merchantAccounts.service.js';
import { createCredentialToken } from './merchantCredentials.js';

const providerParamsSchema = z.object({ provider: z.enum(PAYMENT_PROVIDERS) });

export const routes = [
  {
    method: 'get',
    path: '/merchant-accounts',
    summary: 'List the payment providers with their settings and connection status, without secrets',
    roles: ADMINS,
    query: offsetPageQuerySchema,
    handler: async (context, { query }) => slicePage(await listMerchantAccounts(context), query),
  },
  {
    method: 'put',
    path: '/merchant-accounts/alipay',
    summary: 'Save the Alipay credentials and start a connection test',
    roles: ADMINS,
    body: alipayMerchantSchema,
    handler: (context, { body }) => saveMerchantAccount(context, 'alipay', body),
  },
  {
    method: 'put',
    path: '/merchant-accounts/wechat',
    summary: 'Save the WeChat Pay credentials and start a connection test',
    roles: ADMINS,
    body: wechatMerchantSchema,
    handler: (context, { body }) => saveMerchantAccount(context, 'wechat', body),
  },
  {
    method: 'post',
    path: '/merchant-accounts/credential-tokens',
    summary: 'Exchange a key or certificate file for an encrypted token, without storing the file',
    roles: ADMINS,
    uploadField: 'file',
    status: 201,
    handler: (context, { file }) => createCredentialToken(context, file),
  },
  {
    method: 'post',
    path: '/merchant-accounts/:provider/test',
    summary: 'Start a connection test, which moves no money',
    roles: ADMINS,
    params: providerParamsSchema,
    handler: (context, { params }) => requestConnectionTest(context, params.provider),
  },
  {
    method: 'delete',
    path: '/merchant-accounts/:provider',
    summary: "Delete a provider's credentials",
    roles: ADMINS,
    params: providerParamsSchema,
    handler: (context, { params }) => removeMerchantAccount(context, params.provider),
  },
];
