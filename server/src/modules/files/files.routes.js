import { respondWithFile } from '../../http/responses.js';
import { ALL_USERS } from '../../http/roles.js';
import { idParamsSchema } from '../../http/validation.js';
import { downloadFile, storeUpload } from './files.service.js';

export const routes = [
  {
    method: 'post',
    path: '/files',
    summary: 'Upload a file',
    roles: ALL_USERS,
    uploadField: 'file',
    status: 201,
    handler: (context, { file }) => storeUpload(context, file),
  },
  {
    method: 'get',
    path: '/files/:id',
    summary: 'Download a file',
    roles: ALL_USERS,
    params: idParamsSchema,
    handler: async (context, { params }) => respondWithFile(await downloadFile(context, params.id)),
  },
];
