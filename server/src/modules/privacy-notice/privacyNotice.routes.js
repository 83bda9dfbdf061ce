import { formatDate } from '@lingban/domain/formatting';
import { PRIVACY_NOTICE_DATE, PRIVACY_NOTICES } from '@lingban/domain/privacy/notice';
import { renderPage, renderRefusalPage } from '../../http/pages/renderPage.js';
import { PUBLIC } from '../../http/roles.js';

export const routes = [
  {
    method: 'get',
    path: '/privacy',
    summary: 'The privacy notice as a public page',
    roles: PUBLIC,
    requestsPerHour: 2000,
    handler: context =>
      renderPage(context, 'modules/privacy-notice/pages/notice.eta', {
        ...PRIVACY_NOTICES[context.language],
        date: formatDate(PRIVACY_NOTICE_DATE, context.language),
        operator: context.config.operator,
      }),
    renderRefusal: renderRefusalPage,
  },
  {
    method: 'get',
    path: '/operator',
    summary: "Get the operator's name and contact, for the privacy notice",
    roles: PUBLIC,
    requestsPerHour: 2000,
    handler: context => context.config.operator,
  },
];
