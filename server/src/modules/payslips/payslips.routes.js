import { payslipAnswerSchema, payslipQuestionSchema } from '@lingban/domain/payroll/schemas';
import { idSchema, makeOptional } from '@lingban/domain/validation/fields';
import { z } from 'zod';
import { buildPageQuerySchema } from '../../http/pagination.js';
import { respondWithFile } from '../../http/responses.js';
import { MANAGERS, STAFF_AND_FORMER } from '../../http/roles.js';
import { idParamsSchema } from '../../http/validation.js';
import {
  answerPayslipQuestion,
  confirmPayslip,
  createPayslipQuestion,
  getPayslip,
  getPayslipPdf,
  listPayslips,
} from './payslips.service.js';

const READERS = [...MANAGERS, ...STAFF_AND_FORMER];

export const routes = [
  {
    method: 'get',
    path: '/payslips',
    summary: "List the caller's payslips, or for HR those of employeeId, newest first",
    roles: READERS,
    query: buildPageQuerySchema(z.int32()).extend({ employeeId: makeOptional(idSchema) }),
    handler: (context, { query }) => listPayslips(context, query),
  },
  {
    method: 'get',
    path: '/payslips/:id',
    summary: 'Get a payslip with the calculation of each item, and its questions',
    roles: READERS,
    params: idParamsSchema,
    handler: (context, { params }) => getPayslip(context, params.id),
  },
  {
    method: 'get',
    path: '/payslips/:id/pdf',
    summary: 'Download a payslip as a PDF',
    roles: READERS,
    params: idParamsSchema,
    handler: async (context, { params }) => respondWithFile(await getPayslipPdf(context, params.id)),
  },
  {
    method: 'post',
    path: '/payslips/:id/confirm',
    summary: "Confirm the caller's own payslip",
    roles: STAFF_AND_FORMER,
    params: idParamsSchema,
    handler: (context, { params }) => confirmPayslip(context, params.id),
  },
  {
    method: 'post',
    path: '/payslips/:id/questions',
    summary: "Raise a question about the caller's own payslip",
    roles: STAFF_AND_FORMER,
    params: idParamsSchema,
    body: payslipQuestionSchema,
    status: 201,
    handler: (context, { params, body }) => createPayslipQuestion(context, params.id, body),
  },
  {
    method: 'post',
    path: '/payslip-questions/:id/answer',
    summary: 'Answer a payslip question',
    roles: MANAGERS,
    params: idParamsSchema,
    body: payslipAnswerSchema,
    handler: (context, { params, body }) => answerPayslipQuestion(context, params.id, body),
  },
];
