// Each function receives the code's `link`, and the request as a route's handler or renderRefusal does.
import { renderPage } from '../../http/pages/renderPage.js';
import { translateMessage } from '../../i18n/translate.js';
import {
  pickTextValues,
  renderApplicationForm,
  renderApplicationReceipt,
} from '../applications/applicationPages.js';
import { getCompany } from '../companies/companies.service.js';
import { getPosition, listPositions } from '../positions/positions.service.js';
import { registerPoolMember, sendJoiningCode, submitReferredApplication } from './referralCredits.service.js';

const MAX_LISTED_POSITIONS = 50;

async function renderReferralPage(context, link, templateName, { body = {}, refusal, positions }) {
  const { name: companyName } = await getCompany(context);
  return renderPage(
    context,
    `modules/referrals/pages/${templateName}.eta`,
    {
      title: translateMessage(context.language, 'referral_page_title', { companyName }),
      pagePath: link.path,
      referrerName: link.referrerName,
      appDownloadUrl: context.config.appDownloadUrl,
      companyName,
      positions,
      refusal,
      values: pickTextValues(body),
      errors: refusal?.fields ?? {},
      buildUrl: suffix => `${link.path}${suffix}?lang=${context.language}`,
    },
    refusal?.status,
  );
}

export async function renderJoiningForm(context, link, request) {
  const { items: positions } = await listPositions(context, { status: 'open', limit: MAX_LISTED_POSITIONS });
  return renderReferralPage(context, link, 'join', { ...request, positions });
}

export function renderCodeForm(context, link, request) {
  return renderReferralPage(context, link, 'code', request);
}

export async function handleCodeRequest(context, link, { body }) {
  await sendJoiningCode(context, body.phone);
  return renderCodeForm(context, link, { body: { ...body, skillTags: body.skillTags.join(',') } });
}

export async function handleJoining(context, link, { body }) {
  await registerPoolMember(context, link, body);
  return renderReferralPage(context, link, 'joined', { body });
}

function buildFormPath(link, position) {
  return `${link.path}/positions/${position.id}`;
}

export async function renderPositionForm(context, link, { params, body, refusal }) {
  const position = await getPosition(context, params.positionId);
  return renderApplicationForm(context, position, { formPath: buildFormPath(link, position), body, refusal });
}

export async function handleApplication(context, link, { params, body, file }) {
  const position = await getPosition(context, params.positionId);
  await submitReferredApplication(context, link, { position, application: body, file });
  return renderApplicationReceipt(context, position, { formPath: buildFormPath(link, position) });
}
