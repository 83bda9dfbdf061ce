import { randomUUID } from 'node:crypto';
import { Router } from 'express';
import { ALIPAY_MERCHANT, isSignedByMerchant, signAsProvider } from './credentials.js';
import { createTransferHandlers } from './transferHandlers.js';

const AUTHORIZATION =
  /^ALIPAY-SHA256withRSA (app_id=(\d+),app_cert_sn=\w+,nonce=.+,timestamp=\d+),sign=(.+)$/;
const IDENTITY_TYPES = { TRANS_ACCOUNT_NO_PWD: 'ALIPAY_LOGON_ID', TRANS_BANKCARD_NO_PWD: 'BANKCARD_ACCOUNT' };
const STATUSES = { processing: 'DEALING', paid: 'SUCCESS', failed: 'FAIL', returned: 'REFUND' };
const ERRORS = {
  credentials: { status: 401, code: 'invalid-signature', message: '验签出错' },
  parameters: { status: 400, code: 'INVALID_PARAMETER', message: '参数有误' },
  payee: { status: 400, code: 'PAYEE_NOT_EXIST', message: '收款账号不存在' },
  notFound: { status: 400, code: 'ORDER_NOT_EXIST', message: '转账订单不存在' },
  system: { status: 400, code: 'SYSTEM_ERROR', message: '系统繁忙' },
};

function isAuthorized(request) {
  const [, parameters, appId, signature] = request.get('Authorization')?.match(AUTHORIZATION) ?? [];
  return (
    appId === ALIPAY_MERCHANT.appId &&
    Boolean(request.get('alipay-root-cert-sn')) &&
    isSignedByMerchant([parameters, request.method, request.originalUrl, request.body ?? ''], signature)
  );
}

function parseTransfer(body) {
  const { payee_info: payee } = body;
  const isValid =
    body.biz_scene === 'DIRECT_TRANSFER' &&
    /^\d+\.\d\d$/.test(body.trans_amount) &&
    Number(body.trans_amount) >= 0.1 &&
    body.order_title &&
    payee.name &&
    payee.identity_type === IDENTITY_TYPES[body.product_code] &&
    (payee.identity_type === 'ALIPAY_LOGON_ID' || payee.bankcard_ext_info?.account_type);
  return (
    isValid && { number: body.out_biz_no, account: payee.identity, amount: body.trans_amount, state: 'paid' }
  );
}

function sendTransfer(response, transfer, { hasInvalidSignature }) {
  const body = JSON.stringify({
    out_biz_no: transfer.number,
    order_id: transfer.sequence,
    status: STATUSES[transfer.state],
    error_code: transfer.state === 'failed' ? 'PAYEE_CARD_INFO_ERROR' : undefined,
  });
  const timestamp = Date.now();
  const nonce = randomUUID();
  response
    .set({
      'alipay-timestamp': timestamp,
      'alipay-nonce': nonce,
      'alipay-signature': signAsProvider([timestamp, nonce, hasInvalidSignature ? '' : body]),
    })
    .type('json')
    .send(body);
}

export function createAlipayRouter(providerState) {
  const { handleTransfer, handleQuery } = createTransferHandlers(providerState, {
    isAuthorized,
    parseTransfer,
    getQueriedNumber: request => request.query.out_biz_no,
    errors: ERRORS,
    sendTransfer,
  });
  return Router()
    .post('/v3/alipay/fund/trans/uni/transfer', handleTransfer)
    .get('/v3/alipay/fund/trans/common/query', handleQuery);
}
