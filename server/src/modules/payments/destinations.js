import { toInstant } from '@lingban/domain/dates';
import { maskAccount } from '@lingban/domain/identifiers/identifiers';
import { sumAmounts, toAmount } from '@lingban/domain/money';
import { PAYMENT_CHANNELS, PAYMENT_PROVIDERS, selectDestination } from '@lingban/domain/payments/channels';
import { decryptField } from '../../db/encryption.js';
import { ConflictError } from '../../http/errors.js';
import { translateMessage } from '../../i18n/translate.js';
import { getMerchantSettings } from './merchantAccounts.service.js';
import { describePaymentReason } from './paymentReasons.js';
import { selectPayablePayments, selectWechatAmountsSince } from './payments.queries.js';

/** A WeChat openid means nothing to a user, so it is not shown. */
export function maskDestination({ method, account }) {
  return account && method !== 'wechat' ? maskAccount(account) : null;
}

async function loadPayables(context, filter) {
  const { db, config, today } = context;
  const merchantSettings = await getMerchantSettings(context);
  const rows = await selectPayablePayments(db, filter, merchantSettings.wechat?.appId);
  const payments = rows.map(row => ({
    ...row,
    payee: {
      alipayAccount: decryptField(config, row.alipayAccountEncrypted),
      bankAccount: decryptField(config, row.bankAccountEncrypted),
      bankName: row.bankName,
      wechatOpenId: decryptField(config, row.openIdEncrypted),
    },
  }));
  return { merchantSettings, payments, wechatAmounts: await selectWechatAmountsSince(db, toInstant(today)) };
}

function assignDestinations({ merchantSettings, payments, wechatAmounts }, channel) {
  const wechatAmountsByPayee = new Map(wechatAmounts.map(({ payeeId, amount }) => [payeeId, amount]));
  return payments.map(payment => {
    const { payeeId, amount } = payment;
    const payee = { ...payment.payee, wechatAmountToday: wechatAmountsByPayee.get(payeeId) ?? 0 };
    const destination = selectDestination({ channel, payee, amount, merchantSettings });
    if (destination.method === 'wechat') {
      wechatAmountsByPayee.set(payeeId, sumAmounts([payee.wechatAmountToday, amount]));
    }
    return { ...payment, destination };
  });
}

/** Returns the unstarted and failed payments of `filter`, each with its `destination` on `channel`. */
export async function planPayments(context, filter, channel) {
  const payables = await loadPayables(context, filter);
  if (PAYMENT_PROVIDERS.includes(channel) && !payables.merchantSettings[channel]) {
    throw new ConflictError(`${channel}_channel_unavailable`);
  }
  return assignDestinations(payables, channel);
}

function isChannelAvailable(channel, merchantSettings) {
  if (channel === 'bank') {
    return Boolean(merchantSettings.alipay?.isBankCardEnabled);
  }
  return channel === 'bank_file' || Boolean(merchantSettings[channel]);
}

function previewChannel(language, payables, channel) {
  if (!isChannelAvailable(channel, payables.merchantSettings)) {
    return {
      channel,
      isAvailable: false,
      reason: translateMessage(language, `${channel}_channel_unavailable`),
    };
  }
  const payments = assignDestinations(payables, channel);
  const routedPayments = payments.filter(payment => payment.destination.method);
  const blockedPayments = payments.filter(payment => !payment.destination.method);
  return {
    channel,
    isAvailable: routedPayments.length > 0,
    reason: describePaymentReason(language, blockedPayments[0]?.destination ?? {}),
    amount: toAmount(sumAmounts(routedPayments.map(payment => payment.amount))),
    payeeCount: new Set(routedPayments.map(payment => payment.payeeId)).size,
    blockedCount: blockedPayments.length,
    account: payments.length === 1 ? maskDestination(payments[0].destination) : null,
  };
}

/** Returns what each channel would pay, or the `reason` why it cannot. */
export async function previewChannels(context, filter) {
  const payables = await loadPayables(context, filter);
  return PAYMENT_CHANNELS.map(channel => previewChannel(context.language, payables, channel));
}
