import { formatYuan } from '@lingban/domain/money';
import { buildTextSchema } from '@lingban/domain/validation/fields';
import { z } from 'zod';
import { renderPage, renderRefusalPage } from '../../http/pages/renderPage.js';
import { respondWithRedirect } from '../../http/responses.js';
import { ALL_USERS, PUBLIC } from '../../http/roles.js';
import { translateMessage } from '../../i18n/translate.js';
import { getConfirmation, requestTransferQuery } from './wechatConfirmations.service.js';
import {
  buildLinkUrl,
  completeLinkRequest,
  createLinkRequest,
  getLinkRequest,
  getWechatLink,
  unlinkWechat,
} from './wechatLinks.service.js';

const PUBLIC_PAGE = {
  roles: PUBLIC,
  requestsPerHour: 3000,
  params: z.object({ code: buildTextSchema(40) }),
  renderRefusal: renderRefusalPage,
};

export const routes = [
  {
    method: 'get',
    path: '/wechat-link',
    summary: 'Get whether the user has linked WeChat for payments',
    roles: ALL_USERS,
    handler: getWechatLink,
  },
  {
    method: 'post',
    path: '/wechat-link/requests',
    summary: 'Create a single-use link that the user opens in WeChat',
    roles: ALL_USERS,
    status: 201,
    handler: createLinkRequest,
  },
  {
    method: 'delete',
    path: '/wechat-link',
    summary: "Unlink the user's WeChat",
    roles: ALL_USERS,
    handler: unlinkWechat,
  },
  {
    ...PUBLIC_PAGE,
    method: 'get',
    path: '/wechat/links/:code',
    summary: 'Show the page that links WeChat',
    handler: async (context, { params }) =>
      renderPage(context, 'modules/payments/pages/wechatLink.eta', {
        title: translateMessage(context.language, 'page_wechat_link_title'),
        request: await getLinkRequest(context, params.code),
      }),
  },
  {
    ...PUBLIC_PAGE,
    method: 'get',
    path: '/wechat/links/:code/callback',
    summary: "Receive WeChat's authorization code",
    query: z.object({ code: buildTextSchema(200) }),
    handler: async (context, { params, query }) => {
      await completeLinkRequest(context, params.code, query.code);
      return respondWithRedirect(`${buildLinkUrl(context.config, params.code)}?lang=${context.language}`);
    },
  },
  {
    ...PUBLIC_PAGE,
    method: 'get',
    path: '/wechat/transfers/:code',
    summary: 'Show the page on which a payee accepts a WeChat transfer',
    handler: async (context, { params }) => {
      const transfer = await getConfirmation(context, params.code);
      return renderPage(context, 'modules/payments/pages/wechatTransfer.eta', {
        title: translateMessage(context.language, 'page_wechat_transfer_title'),
        amountText: formatYuan(transfer.amount),
        transfer,
      });
    },
  },
  {
    ...PUBLIC_PAGE,
    method: 'post',
    path: '/wechat/transfers/:code',
    summary: 'Query a WeChat transfer after the payee has accepted it',
    handler: (context, { params }) => requestTransferQuery(context, params.code),
  },
];
