import {
  DOCUMENT_KINDS,
  DOCUMENT_STATUSES,
  draftContentSchema,
  newDraftSchema,
  paperDocumentSchema,
  signingCodeRequestSchema,
  signingSchema,
  voidingSchema,
} from '@lingban/domain/documents/schemas';
import { idSchema, makeOptional } from '@lingban/domain/validation/fields';
import { z } from 'zod';
import { buildPageQuerySchema, searchSchema, sequenceIdSchema } from '../../http/pagination.js';
import { respondWithFile } from '../../http/responses.js';
import { ALL_USERS, MANAGERS } from '../../http/roles.js';
import { idParamsSchema } from '../../http/validation.js';
import { downloadDocumentFile, filePaperDocument, getDocument, listDocuments } from './documents.service.js';
import { createDraft, deleteDraft, previewDraft, updateDraft } from './drafts.service.js';
import { remindSigner, sendDocument, voidDocument, withdrawDocument } from './sending.service.js';
import { sendSigningCode, signDocument } from './signing.service.js';

const documentQuerySchema = buildPageQuerySchema(sequenceIdSchema).extend({
  isOwn: makeOptional(z.stringbool()),
  employeeId: makeOptional(idSchema),
  batchId: makeOptional(idSchema),
  kind: makeOptional(z.enum(DOCUMENT_KINDS)),
  status: makeOptional(z.enum([...DOCUMENT_STATUSES, 'unsigned'])),
  search: searchSchema,
});

export const routes = [
  {
    method: 'get',
    path: '/documents',
    summary: "List documents, newest first; a worker's list has only their own",
    roles: ALL_USERS,
    query: documentQuerySchema,
    handler: (context, { query }) => listDocuments(context, query),
  },
  {
    method: 'post',
    path: '/documents',
    summary: 'Draft a document from a template',
    roles: MANAGERS,
    body: newDraftSchema,
    status: 201,
    handler: (context, { body }) => createDraft(context, body),
  },
  {
    method: 'post',
    path: '/documents/paper',
    summary: 'File an uploaded paper document, which counts as signed',
    roles: MANAGERS,
    body: paperDocumentSchema,
    status: 201,
    handler: (context, { body }) => filePaperDocument(context, body),
  },
  {
    method: 'get',
    path: '/documents/:id',
    summary: 'Get a document',
    roles: ALL_USERS,
    params: idParamsSchema,
    handler: (context, { params }) => getDocument(context, params.id),
  },
  {
    method: 'put',
    path: '/documents/:id',
    summary: "Replace a draft's dates and typed fields",
    roles: MANAGERS,
    params: idParamsSchema,
    body: draftContentSchema,
    handler: (context, { params, body }) => updateDraft(context, params.id, body),
  },
  {
    method: 'delete',
    path: '/documents/:id',
    summary: 'Delete a draft',
    roles: MANAGERS,
    params: idParamsSchema,
    handler: (context, { params }) => deleteDraft(context, params.id),
  },
  {
    method: 'get',
    path: '/documents/:id/preview',
    summary: 'Download a draft as a PDF',
    roles: MANAGERS,
    params: idParamsSchema,
    handler: async (context, { params }) => respondWithFile(await previewDraft(context, params.id)),
  },
  {
    method: 'get',
    path: '/documents/:id/files/:fileId',
    summary: "Download a document's current file, which its fileUrl names",
    roles: ALL_USERS,
    params: idParamsSchema.extend({ fileId: idSchema }),
    handler: async (context, { params }) =>
      respondWithFile(await downloadDocumentFile(context, params.id, params.fileId)),
  },
  {
    method: 'post',
    path: '/documents/:id/send',
    summary: "Freeze a draft's PDF and ask its recipient to sign",
    roles: MANAGERS,
    params: idParamsSchema,
    handler: (context, { params }) => sendDocument(context, params.id),
  },
  {
    method: 'post',
    path: '/documents/:id/remind',
    summary: 'Remind the signer, at most once a day',
    roles: MANAGERS,
    params: idParamsSchema,
    handler: (context, { params }) => remindSigner(context, params.id),
  },
  {
    method: 'post',
    path: '/documents/:id/withdraw',
    summary: 'Turn a sent document back into a draft',
    roles: MANAGERS,
    params: idParamsSchema,
    handler: (context, { params }) => withdrawDocument(context, params.id),
  },
  {
    method: 'post',
    path: '/documents/:id/void',
    summary: 'Void a signed document; its file is kept',
    roles: MANAGERS,
    params: idParamsSchema,
    body: voidingSchema,
    handler: (context, { params, body }) => voidDocument(context, params.id, body.reason),
  },
  {
    method: 'post',
    path: '/documents/:id/signing-code',
    summary: "Send the signer a code that is bound to the PDF's hash",
    roles: ALL_USERS,
    params: idParamsSchema,
    body: signingCodeRequestSchema,
    handler: (context, { params, body }) => sendSigningCode(context, params.id, body),
  },
  {
    method: 'post',
    path: '/documents/:id/sign',
    summary: 'Sign a document with a drawn signature and the code',
    roles: ALL_USERS,
    params: idParamsSchema,
    body: signingSchema,
    handler: (context, { params, body }) => signDocument(context, params.id, body),
  },
];
