import { MINUTE_MS } from '@lingban/domain/dates';
import { encryptField } from '../../db/encryption.js';
import { runInCompany } from '../../db/transaction.js';
import { ConflictError, NotFoundError, requireRecord } from '../../http/errors.js';
import { recordAuditEntry } from '../audit/audit.service.js';
import { createLinkCodes, resolveLinkCode } from '../link-codes/linkCodes.service.js';
import { enqueueSmsMessages } from '../sms/sms.service.js';
import { findMerchant, getMerchantSettings } from './merchantAccounts.service.js';
import {
  deleteWechatLink,
  findUnexpiredLinkRequest,
  findWechatLink,
  updateLinkRequestStatus,
  upsertLinkRequest,
  upsertWechatLink,
} from './wechatLinks.queries.js';

const LINK_KIND = 'wechat_link';
const LINK_LIFETIME_MS = 15 * MINUTE_MS;

export function buildLinkUrl(config, code) {
  return `${config.publicBaseUrl}/wechat/links/${code}`;
}

function recordLinkAudit(context, action, { userId, employeeId }) {
  return recordAuditEntry(context, { action, recordType: 'user', recordId: userId, employeeId });
}

export async function getWechatLink(context) {
  const { wechat } = await getMerchantSettings(context);
  const link = await findWechatLink(context.db, context.actor.userId, wechat?.appId);
  return { isAvailable: Boolean(wechat), isLinked: Boolean(link), linkedAt: link?.linkedAt ?? null };
}

export async function createLinkRequest(context) {
  const { wechat } = await getMerchantSettings(context);
  if (!wechat) {
    throw new ConflictError('wechat_channel_unavailable');
  }
  const expiresAt = new Date(context.now.getTime() + LINK_LIFETIME_MS);
  const requestId = await upsertLinkRequest(context.db, context.actor.userId, expiresAt);
  const [code] = await createLinkCodes(context, LINK_KIND, [requestId]);
  return { url: buildLinkUrl(context.config, code), expiresAt };
}

export async function unlinkWechat(context) {
  requireRecord(await deleteWechatLink(context.db, context.actor.userId));
  await recordLinkAudit(context, 'wechat_unlinked', context.actor);
}

async function resolveLinkRequest(context, code) {
  const link = await resolveLinkCode(context, LINK_KIND, code);
  const request = link && (await findUnexpiredLinkRequest(context.db, link.recordId));
  const merchant = request && (await findMerchant(link.companyContext, 'wechat'));
  if (!merchant) {
    throw new NotFoundError('wechat_link_expired');
  }
  return { companyId: link.companyContext.companyId, request, merchant };
}

export async function getLinkRequest(context, code) {
  const { request, merchant } = await resolveLinkRequest(context, code);
  const redirectUrl = `${buildLinkUrl(context.config, code)}/callback?lang=${context.language}`;
  return {
    ...request,
    authorizationUrl: context.paymentChannels.wechat.buildAuthorizationUrl(merchant, redirectUrl),
  };
}

async function storeLinkResult(context, request, { appId, openId }) {
  const updatedCount = await updateLinkRequestStatus(context.db, request.id, openId ? 'linked' : 'failed');
  if (!openId || updatedCount === 0) {
    return;
  }
  const openIdEncrypted = encryptField(context.config, openId);
  await upsertWechatLink(context.db, { userId: request.userId, appId, openIdEncrypted });
  await recordLinkAudit(context, 'wechat_linked', request);
  await enqueueSmsMessages(context, [
    {
      phone: request.phone,
      messageKey: 'sms_wechat_linked',
      parameters: { companyName: request.companyName },
    },
  ]);
}

/** Calls WeChat after the transaction has ended and before the response is sent. */
export async function completeLinkRequest(context, code, authorizationCode) {
  const { companyId, request, merchant } = await resolveLinkRequest(context, code);
  context.runAfterCommit(async () => {
    const openId = await context.paymentChannels.wechat
      .fetchOpenId(merchant, authorizationCode)
      .catch(error => context.logger.warn({ err: error }, 'WeChat authorization failed'));
    await runInCompany(context, companyId, companyContext =>
      storeLinkResult(companyContext, request, { appId: merchant.appId, openId }),
    );
  });
}
