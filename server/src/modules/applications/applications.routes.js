import { applicationSchema } from '@lingban/domain/recruiting/applicationSchemas';
import { renderRefusalPage } from '../../http/pages/renderPage.js';
import { renderApplicationForm, renderApplicationReceipt } from './applicationPages.js';
import { submitApplication } from './applications.service.js';
import { bindPosition, PAGE_ROUTE } from './pageRoute.js';

async function handleApplication(context, position, { body, file }) {
  await submitApplication(context, position, body, file);
  return renderApplicationReceipt(context, position);
}

export const routes = [
  {
    ...PAGE_ROUTE,
    method: 'get',
    path: '/apply/:code',
    summary: "The application form that a position's QR code opens",
    requestsPerHour: 1000,
    handler: bindPosition(renderApplicationForm),
    renderRefusal: renderRefusalPage,
  },
  {
    ...PAGE_ROUTE,
    method: 'post',
    path: '/apply/:code',
    summary: 'Apply for a position; a repeat gets the same page and changes nothing',
    uploadField: 'resume',
    body: applicationSchema,
    handler: bindPosition(handleApplication),
    renderRefusal: bindPosition(renderApplicationForm),
  },
];
