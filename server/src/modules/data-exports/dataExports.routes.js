import { addEvidenceSubject, evidenceExportSchema } from '@lingban/domain/privacy/schemas';
import { buildPageQuerySchema, sequenceIdSchema } from '../../http/pagination.js';
import { respondWithFile } from '../../http/responses.js';
import { ALL_USERS, MANAGERS } from '../../http/roles.js';
import { idParamsSchema } from '../../http/validation.js';
import {
  downloadExport,
  listEvidenceExports,
  listPersonalExports,
  retryExport,
  startEvidenceExport,
  startPersonalExport,
} from './dataExports.service.js';

const pageQuerySchema = buildPageQuerySchema(sequenceIdSchema);

export const routes = [
  {
    method: 'post',
    path: '/evidence-exports',
    summary: "Start a zip of one person's records for a period",
    roles: MANAGERS,
    body: evidenceExportSchema,
    status: 202,
    handler: (context, { body }) => startEvidenceExport(context, body),
  },
  {
    method: 'get',
    path: '/evidence-exports',
    summary: "List a person's evidence exports, with their progress",
    roles: MANAGERS,
    query: addEvidenceSubject(pageQuerySchema),
    handler: (context, { query }) => listEvidenceExports(context, query),
  },
  {
    method: 'post',
    path: '/personal-exports',
    summary: "Start a zip of the user's own data",
    roles: ALL_USERS,
    requestsPerHour: 100,
    status: 202,
    handler: context => startPersonalExport(context),
  },
  {
    method: 'get',
    path: '/personal-exports',
    summary: "List the user's own exports, with their progress",
    roles: ALL_USERS,
    query: pageQuerySchema,
    handler: (context, { query }) => listPersonalExports(context, query),
  },
  {
    method: 'post',
    path: '/data-exports/:id/retry',
    summary: 'Restart a failed export',
    roles: ALL_USERS,
    params: idParamsSchema,
    status: 202,
    handler: (context, { params }) => retryExport(context, params.id),
  },
  {
    method: 'get',
    path: '/data-exports/:id/file',
    summary: "Download an export's zip",
    roles: ALL_USERS,
    params: idParamsSchema,
    handler: async (context, { params }) => respondWithFile(await downloadExport(context, params.id)),
  },
];
