import { bankFileSchema, bankResultImportSchema, bankResultSchema } from '@lingban/domain/payments/schemas';
import { buildTextSchema, idSchema } from '@lingban/domain/validation/fields';
import { z } from 'zod';
import {
  buildPageQuerySchema,
  offsetPageQuerySchema,
  searchSchema,
  slicePage,
} from '../../http/pagination.js';
import { respondWithFile } from '../../http/responses.js';
import { MANAGERS } from '../../http/roles.js';
import { idParamsSchema } from '../../http/validation.js';
import {
  createBankFile,
  exportBankFile,
  getBankFile,
  listBankFileLines,
  listBankFiles,
  withdrawUnexportedPayments,
} from './bankFiles.service.js';
import { confirmBankResults, importBankResults, recordBankReturn } from './bankResults.service.js';

export const routes = [
  {
    method: 'get',
    path: '/bank-files',
    summary: "List a batch's bank files",
    roles: MANAGERS,
    query: offsetPageQuerySchema.extend({ batchId: idSchema }),
    handler: async (context, { query }) => slicePage(await listBankFiles(context, query.batchId), query),
  },
  {
    method: 'post',
    path: '/bank-files',
    summary: "Create a bank file from a batch's bank payments that are in no file yet",
    roles: MANAGERS,
    body: bankFileSchema,
    status: 201,
    handler: (context, { body }) => createBankFile(context, body),
  },
  {
    method: 'post',
    path: '/payment-batches/:id/withdraw-unexported',
    summary: 'Withdraw the bank payments that are in no file yet, to pay them another way',
    roles: MANAGERS,
    params: idParamsSchema,
    handler: (context, { params }) => withdrawUnexportedPayments(context, params.id),
  },
  {
    method: 'get',
    path: '/bank-files/:id',
    summary: "Get a bank file's totals",
    roles: MANAGERS,
    params: idParamsSchema,
    handler: (context, { params }) => getBankFile(context, params.id),
  },
  {
    method: 'get',
    path: '/bank-files/:id/lines',
    summary: "List a bank file's lines, with accounts masked",
    roles: MANAGERS,
    params: idParamsSchema,
    query: buildPageQuerySchema(buildTextSchema(400), idSchema).extend({ search: searchSchema }),
    handler: (context, { params, query }) => listBankFileLines(context, params.id, query),
  },
  {
    method: 'get',
    path: '/bank-files/:id/export',
    summary: 'Download a bank file as .xlsx',
    roles: MANAGERS,
    params: idParamsSchema,
    handler: async (context, { params }) => respondWithFile(await exportBankFile(context, params.id)),
  },
  {
    method: 'post',
    path: '/bank-files/:id/results',
    summary: "Confirm the bank's results by hand",
    roles: MANAGERS,
    params: idParamsSchema,
    body: bankResultSchema,
    handler: (context, { params, body }) => confirmBankResults(context, params.id, body),
  },
  {
    method: 'post',
    path: '/bank-files/:id/result-imports',
    summary: "Preview or import the bank's result file",
    roles: MANAGERS,
    params: idParamsSchema,
    body: bankResultImportSchema,
    handler: (context, { params, body }) => importBankResults(context, params.id, body),
  },
  {
    method: 'post',
    path: '/bank-files/:id/returns',
    summary: 'Record that the bank returned a paid line',
    roles: MANAGERS,
    params: idParamsSchema,
    body: z.object({ paymentId: idSchema }),
    handler: (context, { params, body }) => recordBankReturn(context, params.id, body.paymentId),
  },
];
