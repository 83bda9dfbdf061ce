import { employeeImportSchema } from '@lingban/domain/employees/schemas';
import { respondWithFile } from '../../http/responses.js';
import { MANAGERS } from '../../http/roles.js';
import { importEmployees } from './employeeImports.service.js';
import { buildRosterTemplate, exportRoster } from './rosterExport.service.js';

export const routes = [
  {
    method: 'post',
    path: '/employee-imports',
    summary: 'Preview or import an uploaded roster; any error prevents every write',
    roles: MANAGERS,
    body: employeeImportSchema,
    handler: (context, { body }) => importEmployees(context, body),
  },
  {
    method: 'get',
    path: '/employee-imports/template',
    summary: 'Download the roster template',
    roles: MANAGERS,
    handler: async context => respondWithFile(await buildRosterTemplate(context)),
  },
  {
    method: 'get',
    path: '/employees/export',
    summary: 'Download the roster with full ID and account numbers, and audit the access',
    roles: MANAGERS,
    handler: async context => respondWithFile(await exportRoster(context)),
  },
];
