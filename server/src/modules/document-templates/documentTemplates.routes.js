import { templateIdSchema, templateSchema } from '@lingban/domain/documents/schemas';
import { z } from 'zod';
import { offsetPageQuerySchema, slicePage } from '../../http/pagination.js';
import { respondWithFile } from '../../http/responses.js';
import { MANAGERS } from '../../http/roles.js';
import {
  createTemplate,
  deleteTemplate,
  getTemplate,
  listTemplates,
  renderPreview,
  updateTemplate,
} from './documentTemplates.service.js';

const templateParamsSchema = z.object({ id: templateIdSchema });

export const routes = [
  {
    method: 'get',
    path: '/document-templates',
    summary: 'List document templates',
    roles: MANAGERS,
    query: offsetPageQuerySchema,
    handler: async (context, { query }) => slicePage(await listTemplates(context), query),
  },
  {
    method: 'post',
    path: '/document-templates',
    summary: 'Create a document template',
    roles: MANAGERS,
    body: templateSchema,
    status: 201,
    handler: (context, { body }) => createTemplate(context, body),
  },
  {
    method: 'patch',
    path: '/document-templates/:id',
    summary: 'Edit a template; existing documents keep their text',
    roles: MANAGERS,
    params: templateParamsSchema,
    body: templateSchema.partial(),
    handler: (context, { params, body }) => updateTemplate(context, params.id, body),
  },
  {
    method: 'delete',
    path: '/document-templates/:id',
    summary: 'Delete a template, or restore the text of a built-in one',
    roles: MANAGERS,
    params: templateParamsSchema,
    handler: (context, { params }) => deleteTemplate(context, params.id),
  },
  {
    method: 'get',
    path: '/document-templates/:id/preview',
    summary: 'Download a template as a PDF with its field names',
    roles: MANAGERS,
    params: templateParamsSchema,
    handler: async (context, { params }) =>
      respondWithFile(await renderPreview(context, await getTemplate(context, params.id))),
  },
];
