import { formatDateTime } from '@lingban/domain/formatting';
import { identifierSchema } from '@lingban/domain/validation/fields';
import { z } from 'zod';
import { renderPage, renderRefusalPage } from '../../http/pages/renderPage.js';
import { PUBLIC } from '../../http/roles.js';
import { translateMessage } from '../../i18n/translate.js';
import { getVerification } from './verification.service.js';

async function renderVerificationPage(context, code) {
  return renderPage(context, 'modules/documents/pages/verification.eta', {
    ...(await getVerification(context, code)),
    title: translateMessage(context.language, 'verification_title'),
    formatInstant: instant => formatDateTime(instant, context.language),
  });
}

export const routes = [
  {
    method: 'get',
    path: '/verify/:code',
    summary: "The page that a document's QR code opens",
    roles: PUBLIC,
    requestsPerHour: 300,
    params: z.object({ code: identifierSchema }),
    handler: (context, { params }) => renderVerificationPage(context, params.code),
    renderRefusal: renderRefusalPage,
  },
];
