import Big from 'big.js';

export const PAYMENT_CHANNELS = ['alipay', 'wechat', 'bank', 'bank_file'];
export const PAYMENT_PROVIDERS = ['alipay', 'wechat'];
export const BANK_FILE_LAYOUTS = ['generic', 'ccb', 'cmb'];
export const MIN_TRANSFER_AMOUNT = '0.10';

/** The provider of each online method. The methods bank_file and external have none. */
export const METHOD_PROVIDERS = { alipay_account: 'alipay', bank_card: 'alipay', wechat: 'wechat' };

function selectBankDestination(method, { bankAccount, bankName }) {
  if (!bankAccount) {
    return { reasonCode: 'bank_account_missing' };
  }
  return { method, account: bankAccount, bankName };
}

function selectAlipayDestination(payee, { isBankCardEnabled }) {
  if (payee.alipayAccount) {
    return { method: 'alipay_account', account: payee.alipayAccount };
  }
  if (payee.bankAccount && isBankCardEnabled) {
    return selectBankDestination('bank_card', payee);
  }
  return { reasonCode: 'alipay_account_missing' };
}

function selectWechatDestination(payee, amount, { transferLimit, payeeDailyLimit }) {
  if (!payee.wechatOpenId) {
    return { reasonCode: 'wechat_not_linked' };
  }
  if (new Big(amount).gt(transferLimit)) {
    return { reasonCode: 'wechat_transfer_limit', reasonDetail: transferLimit };
  }
  if (new Big(amount).plus(payee.wechatAmountToday).gt(payeeDailyLimit)) {
    return { reasonCode: 'wechat_daily_limit', reasonDetail: payeeDailyLimit };
  }
  return { method: 'wechat', account: payee.wechatOpenId };
}

/**
 * Returns `{ method, account, bankName? }`, or `{ reasonCode, reasonDetail? }` if `channel` cannot pay `payee`.
 * `merchantSettings` maps each connected provider to its settings.
 */
export function selectDestination({ channel, payee, amount, merchantSettings }) {
  switch (channel) {
    case 'alipay':
      return selectAlipayDestination(payee, merchantSettings.alipay);
    case 'wechat':
      return selectWechatDestination(payee, amount, merchantSettings.wechat);
    case 'bank':
      return selectBankDestination(
        merchantSettings.alipay?.isBankCardEnabled ? 'bank_card' : 'bank_file',
        payee,
      );
    default:
      return selectBankDestination('bank_file', payee);
  }
}
