import { encryptField } from '../../db/encryption.js';
import { requireRecord } from '../../http/errors.js';
import { createLinkCodes, resolveLinkCode } from '../link-codes/linkCodes.service.js';
import { createNotifications } from '../notifications/notifications.service.js';
import { enqueueSmsMessages } from '../sms/sms.service.js';
import { markAttemptsDue } from './attempts.queries.js';
import { enqueueTransfers } from './enqueueTransfers.js';
import { getMerchantSettings } from './merchantAccounts.service.js';
import { buildPaymentTarget } from './paymentStatuses.js';
import { findConfirmation, findPayeeUser, updateAttemptConfirmation } from './wechatConfirmations.queries.js';

const LINK_KIND = 'wechat_confirmation';

export function buildConfirmationUrl(config, code) {
  return `${config.publicBaseUrl}/wechat/transfers/${code}`;
}

/** Sends the payee the page on which to accept the transfer, which expires after 24 hours. */
export async function requestPayeeConfirmation(context, attempt, packageInfo) {
  const { db, config } = context;
  const [code] = await createLinkCodes(context, LINK_KIND, [attempt.id]);
  await updateAttemptConfirmation(db, attempt.id, { packageInfo, codeEncrypted: encryptField(config, code) });

  const user = await findPayeeUser(db, attempt.paymentId);
  if (!user) {
    return;
  }
  const parameters = { title: attempt.title, amount: attempt.amount };
  await createNotifications(context, [
    {
      userId: user.id,
      kind: 'payment_confirmation',
      parameters,
      target: buildPaymentTarget(attempt.paymentId),
    },
  ]);
  await enqueueSmsMessages(context, [
    {
      phone: user.phone,
      messageKey: 'sms_payment_confirmation',
      parameters: { ...parameters, url: buildConfirmationUrl(config, code) },
    },
  ]);
}

async function resolveConfirmation(context, code) {
  const { companyContext, recordId } = requireRecord(await resolveLinkCode(context, LINK_KIND, code));
  return { companyContext, confirmation: await findConfirmation(companyContext.db, recordId) };
}

/** Returns the page's data. `status` is pending, sent or failed. */
export async function getConfirmation(context, code) {
  const { companyContext, confirmation } = await resolveConfirmation(context, code);
  const { wechat } = await getMerchantSettings(companyContext);
  const status = confirmation.state === 'closed' ? 'failed' : confirmation.paymentStatus;
  return { ...confirmation, status, merchantId: wechat?.merchantId, appId: wechat?.appId };
}

/** The page's report that the payee confirmed proves nothing, so it only starts a query. */
export async function requestTransferQuery(context, code) {
  const { companyContext, confirmation } = await resolveConfirmation(context, code);
  if (confirmation.state === 'open') {
    await markAttemptsDue(companyContext.db, [confirmation.paymentId]);
    await enqueueTransfers(companyContext);
  }
}
