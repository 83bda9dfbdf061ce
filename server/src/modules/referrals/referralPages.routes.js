import { applicationSchema } from '@lingban/domain/recruiting/applicationSchemas';
import { poolRegistrationSchema, poolVerificationSchema } from '@lingban/domain/referrals/schemas';
import { idSchema } from '@lingban/domain/validation/fields';
import { renderRefusalPage } from '../../http/pages/renderPage.js';
import { codeParamsSchema, PAGE_ROUTE } from '../applications/pageRoute.js';
import { resolveReferralCode } from './referralCodes.service.js';
import {
  handleApplication,
  handleCodeRequest,
  handleJoining,
  renderCodeForm,
  renderJoiningForm,
  renderPositionForm,
} from './referralPages.js';

const positionParamsSchema = codeParamsSchema.extend({ positionId: idSchema });

/** Returns a route handler that calls `handlePage(companyContext, link, request)`. */
function bindLink(handlePage) {
  return async function handleLinkRequest(context, request) {
    const { companyContext, link } = await resolveReferralCode(context, request.params.code);
    return handlePage(companyContext, link, request);
  };
}

export const routes = [
  {
    ...PAGE_ROUTE,
    method: 'get',
    path: '/refer/:code',
    summary: 'The page that a personal QR code opens',
    handler: bindLink(renderJoiningForm),
    renderRefusal: renderRefusalPage,
  },
  {
    ...PAGE_ROUTE,
    method: 'post',
    path: '/refer/:code',
    summary: 'Consent to joining the talent pool, and request an SMS code',
    body: poolRegistrationSchema,
    handler: bindLink(handleCodeRequest),
    renderRefusal: bindLink(renderJoiningForm),
  },
  {
    ...PAGE_ROUTE,
    method: 'post',
    path: '/refer/:code/join',
    summary: 'Join the talent pool with the SMS code',
    body: poolVerificationSchema,
    handler: bindLink(handleJoining),
    renderRefusal: bindLink(renderCodeForm),
  },
  {
    ...PAGE_ROUTE,
    method: 'get',
    path: '/refer/:code/positions/:positionId',
    summary: "A position's application form, which credits the referrer",
    params: positionParamsSchema,
    handler: bindLink(renderPositionForm),
    renderRefusal: renderRefusalPage,
  },
  {
    ...PAGE_ROUTE,
    method: 'post',
    path: '/refer/:code/positions/:positionId',
    summary: 'Apply for a position through a referral link',
    params: positionParamsSchema,
    uploadField: 'resume',
    body: applicationSchema,
    handler: bindLink(handleApplication),
    renderRefusal: bindLink(renderPositionForm),
  },
];
