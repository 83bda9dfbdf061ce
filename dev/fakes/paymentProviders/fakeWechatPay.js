import { privateDecrypt, randomUUID, X509Certificate } from 'node:crypto';
import { Router } from 'express';
import { isSignedByMerchant, providerPrivateKey, signAsProvider, WECHAT_MERCHANT } from './credentials.js';
import { createTransferHandlers } from './transferHandlers.js';

const BILLS_PATH = '/v3/fund-app/mch-transfer/transfer-bills';
const AUTHORIZATION =
  /^WECHATPAY2-SHA256-RSA2048 mchid="(\d+)",serial_no="(\w+)",timestamp="(\d+)",nonce_str="(\w+)",signature="(.+)"$/;
const MERCHANT_SERIAL = new X509Certificate(WECHAT_MERCHANT.merchantCertificate).serialNumber;
const NAME_REQUIRED_FEN = 200_000;
const STATES = { processing: 'WAIT_USER_CONFIRM', paid: 'SUCCESS', failed: 'FAIL' };
const ERRORS = {
  credentials: { status: 401, code: 'SIGN_ERROR', message: '签名错误' },
  parameters: { status: 400, code: 'PARAM_ERROR', message: '参数错误' },
  payee: { status: 400, code: 'INVALID_REQUEST', message: 'openid 与 appid 不匹配' },
  notFound: { status: 404, code: 'NOT_FOUND', message: '记录不存在' },
  system: { status: 500, code: 'SYSTEM_ERROR', message: '系统异常' },
};

function isAuthorized(request) {
  const [, merchantId, serial, timestamp, nonce, signature] =
    request.get('Authorization')?.match(AUTHORIZATION) ?? [];
  return (
    merchantId === WECHAT_MERCHANT.merchantId &&
    serial === MERCHANT_SERIAL &&
    isSignedByMerchant([request.method, request.originalUrl, timestamp, nonce, request.body ?? ''], signature)
  );
}

function parseTransfer(body) {
  const payeeName =
    body.user_name && privateDecrypt(providerPrivateKey, Buffer.from(body.user_name, 'base64'));
  const isValid =
    body.appid === WECHAT_MERCHANT.appId &&
    /^[0-9A-Za-z]{1,32}$/.test(body.out_bill_no) &&
    Number.isInteger(body.transfer_amount) &&
    [...body.transfer_remark].length <= 32 &&
    body.transfer_scene_report_infos.length === 2 &&
    (body.transfer_amount < NAME_REQUIRED_FEN || payeeName);
  const amount = (body.transfer_amount / 100).toFixed(2);
  return isValid && { number: body.out_bill_no, account: body.openid, amount, state: 'processing' };
}

function sendTransfer(response, transfer, { isQuery, hasInvalidSignature }) {
  const body = JSON.stringify({
    out_bill_no: transfer.number,
    transfer_bill_no: transfer.sequence,
    state: STATES[transfer.state],
    fail_reason: transfer.state === 'failed' ? 'OVERDUE_CLOSE' : undefined,
    package_info: transfer.state === 'processing' && !isQuery ? `package-${transfer.sequence}` : undefined,
  });
  const timestamp = Math.floor(Date.now() / 1000);
  const nonce = randomUUID();
  response
    .set({
      'Wechatpay-Timestamp': timestamp,
      'Wechatpay-Nonce': nonce,
      'Wechatpay-Serial': WECHAT_MERCHANT.publicKeyId,
      'Wechatpay-Signature': signAsProvider([timestamp, nonce, hasInvalidSignature ? '' : body]),
    })
    .type('json')
    .send(body);
}

// Each authorization is a new WeChat user.
function authorizeUser(request, response) {
  const callbackUrl = new URL(request.query.redirect_uri);
  callbackUrl.searchParams.set('code', `code-${randomUUID().slice(0, 8)}`);
  response.redirect(callbackUrl.href);
}

function exchangeAuthorizationCode({ query }, response) {
  if (query.appid !== WECHAT_MERCHANT.appId || query.secret !== WECHAT_MERCHANT.appSecret) {
    response.json({ errcode: 40125, errmsg: 'invalid appsecret' });
  } else if (query.code.startsWith('code-')) {
    response.json({ openid: query.code.replace('code-', 'openid-'), scope: 'snsapi_base' });
  } else {
    response.json({ errcode: 40029, errmsg: 'invalid code' });
  }
}

export function createWechatPayRouter(providerState) {
  const { handleTransfer, handleQuery } = createTransferHandlers(providerState, {
    isAuthorized,
    parseTransfer,
    getQueriedNumber: request => request.params.number,
    errors: ERRORS,
    sendTransfer,
  });
  return Router()
    .post(BILLS_PATH, handleTransfer)
    .get(`${BILLS_PATH}/out-bill-no/:number`, handleQuery)
    .get('/connect/oauth2/authorize', authorizeUser)
    .get('/sns/oauth2/access_token', exchangeAuthorizationCode);
}
