import { randomUUID } from 'node:crypto';
import { subscribe } from 'node:diagnostics_channel';
import { ALIPAY_TRANSFER_SCENES } from '@lingban/domain/payments/schemas';
import { AlipaySdk } from 'alipay-sdk';
import { classifyProviderError, findReasonCode } from './providerErrors.js';

const PRODUCT_CODES = { alipay_account: 'TRANS_ACCOUNT_NO_PWD', bank_card: 'TRANS_BANKCARD_NO_PWD' };

// The misspelled codes are Alipay's.
const ERROR_CODES = {
  payee_not_found: ['PAYEE_NOT_EXIST', 'PAYEE_ACCOUNT_NOT_EXSIT'],
  payee_name_mismatch: ['PAYEE_USERINFO_ERROR'],
  payee_account_ambiguous: ['PAYEE_ACC_OCUPIED'],
  payee_account_restricted: ['PAYEE_ACCOUNT_STATUS_ERROR'],
  payee_not_verified: ['PAYEE_NOT_RELNAME_CERTIFY'],
  bank_card_invalid: ['PAYEE_CARD_INFO_ERROR', 'INVALID_CARDNO'],
  balance_insufficient: ['PAYER_BALANCE_NOT_ENOUGH', 'BALANCE_IS_NOT_ENOUGH'],
  merchant_restricted: ['PAYER_STATUS_ERROR'],
  request_invalid: ['INVALID_PARAMETER'],
  product_not_enabled: ['PRODUCT_NOT_SIGN'],
  credentials_invalid: ['invalid-signature'],
  address_not_allowed: ['illegal-client-ip'],
};

// The SDK's HTTP client, urllib, repeats a POST after a dropped connection, and has no option here to stop it.
// Its diagnostics channel reports every copy of a request.
const deliveryCounts = new Map();
subscribe('urllib:request', ({ request }) => {
  const requestId = request.args.headers?.['alipay-request-id'];
  if (deliveryCounts.has(requestId)) {
    deliveryCounts.set(requestId, deliveryCounts.get(requestId) + 1);
  }
});

function findAlipayReasonCode(providerCode) {
  if (/^EXCEED_LIMIT_/.test(providerCode)) {
    return 'limit_exceeded';
  }
  if (/^TRANSFER_SCENE_/.test(providerCode)) {
    return 'transfer_scene_invalid';
  }
  return findReasonCode(ERROR_CODES, providerCode);
}

function classifyError(error) {
  return classifyProviderError({
    status: error.responseHttpStatus,
    providerCode: error.responseHttpStatus && error.code,
    reasonCode: findAlipayReasonCode(error.code),
    networkCode: error.cause?.code,
  });
}

function classifyOrder(order, transfer) {
  // The SDK accepts a correctly signed response about another transfer.
  if (order.out_biz_no !== transfer.transferNumber) {
    return { outcome: 'unknown' };
  }
  switch (order.status) {
    case 'SUCCESS':
      return { outcome: 'succeeded', reference: order.order_id };
    case 'DEALING':
      return { outcome: 'processing' };
    case 'REFUND':
      return { outcome: 'failed', reasonCode: 'bank_returned', providerCode: order.error_code };
    case 'FAIL':
    case 'CLOSED':
      return {
        outcome: 'failed',
        reasonCode: findAlipayReasonCode(order.error_code) ?? 'transfer_failed',
        providerCode: order.error_code,
      };
    default:
      return { outcome: 'unknown', providerCode: order.status };
  }
}

function buildOrderKey({ transferNumber, method }) {
  return { out_biz_no: transferNumber, product_code: PRODUCT_CODES[method], biz_scene: 'DIRECT_TRANSFER' };
}

function buildPayeeInfo({ method, account, payeeName, bankName, isCorporate }) {
  if (method === 'alipay_account') {
    return { identity_type: 'ALIPAY_LOGON_ID', identity: account, name: payeeName };
  }
  return {
    identity_type: 'BANKCARD_ACCOUNT',
    identity: account,
    name: payeeName,
    bankcard_ext_info: isCorporate ? { account_type: '1', inst_name: bankName } : { account_type: '2' },
  };
}

function buildTransferBody(transfer, { transferScene }) {
  return {
    ...buildOrderKey(transfer),
    trans_amount: transfer.amount,
    order_title: transfer.title,
    remark: transfer.title,
    payee_info: buildPayeeInfo(transfer),
    ...(transferScene && {
      transfer_scene_name: transferScene,
      transfer_scene_report_infos: [
        { info_type: ALIPAY_TRANSFER_SCENES[transferScene], info_content: transfer.title },
      ],
    }),
  };
}

export function createAlipayClient(merchant, { baseUrl, timeoutMs }) {
  const sdk = new AlipaySdk({
    appId: merchant.appId,
    privateKey: merchant.privateKey.trim(),
    keyType: 'PKCS8',
    appCertContent: merchant.appCertificate,
    alipayPublicCertContent: merchant.alipayCertificate,
    alipayRootCertContent: merchant.rootCertificate,
    endpoint: baseUrl,
    gateway: `${baseUrl}/gateway.do`,
    timeout: timeoutMs,
  });

  async function sendTransfer(transfer) {
    const requestId = randomUUID().replaceAll('-', '');
    deliveryCounts.set(requestId, 0);
    try {
      const body = buildTransferBody(transfer, merchant);
      const { data } = await sdk.curl('POST', '/v3/alipay/fund/trans/uni/transfer', { body, requestId });
      return classifyOrder(data, transfer);
    } catch (error) {
      const result = classifyError(error);
      // A refusal of the second copy says nothing about the first.
      const isRefusalUncertain = result.outcome === 'refused' && deliveryCounts.get(requestId) !== 1;
      return isRefusalUncertain ? { outcome: 'unknown', providerCode: result.providerCode } : result;
    } finally {
      deliveryCounts.delete(requestId);
    }
  }

  async function queryTransfer(transfer) {
    try {
      const query = buildOrderKey(transfer);
      const { data } = await sdk.curl('GET', '/v3/alipay/fund/trans/common/query', { query });
      return classifyOrder(data, transfer);
    } catch (error) {
      return error.code === 'ORDER_NOT_EXIST' ? { outcome: 'not_found' } : classifyError(error);
    }
  }

  return { sendTransfer, queryTransfer };
}
