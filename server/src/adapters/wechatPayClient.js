import { createPrivateKey, createPublicKey, X509Certificate } from 'node:crypto';
import Big from 'big.js';
import { Rsa, Wechatpay } from 'wechatpay-axios-plugin';
import { classifyProviderError, findReasonCode } from './providerErrors.js';

const BILLS_PATH = 'v3/fund-app/mch-transfer/transfer-bills';
// WeChat Pay checks the payee's real name when it is sent, and does not accept one for a smaller amount.
const NAME_CHECK_MIN_FEN = 30;

const ERROR_CODES = {
  balance_insufficient: ['NOT_ENOUGH'],
  request_invalid: ['PARAM_ERROR', 'INVALID_REQUEST'],
  product_not_enabled: ['NO_AUTH'],
  credentials_invalid: ['SIGN_ERROR', 'APPID_MCHID_NOT_MATCH'],
};

const FAIL_REASONS = {
  payee_not_found: ['OPENID_INVALID', 'ACCOUNT_NOT_EXIST'],
  payee_name_mismatch: ['NAME_NOT_CORRECT'],
  payee_not_verified: ['REAL_NAME_CHECK_FAIL'],
  payee_account_restricted: ['ACCOUNT_FROZEN', 'PAYEE_ACCOUNT_ABNORMAL'],
  merchant_restricted: ['PAYER_ACCOUNT_ABNORMAL'],
  limit_exceeded: ['TRANSFER_QUOTA_EXCEED', 'DAY_RECEIVED_QUOTA_EXCEED', 'MONTH_RECEIVED_QUOTA_EXCEED'],
  confirmation_expired: ['OVERDUE_CLOSE'],
};

function classifyError(error) {
  const providerCode = error.response?.data?.code;
  return classifyProviderError({
    status: error.response?.status,
    providerCode,
    reasonCode: findReasonCode(ERROR_CODES, providerCode),
    networkCode: error.code,
  });
}

function classifyBill(bill, transfer) {
  // The library accepts a correctly signed response about another transfer.
  if (bill.out_bill_no !== transfer.transferNumber) {
    return { outcome: 'unknown' };
  }
  switch (bill.state) {
    case 'SUCCESS':
      return { outcome: 'succeeded', reference: bill.transfer_bill_no };
    case 'FAIL':
    case 'CANCELLED':
      return {
        outcome: 'failed',
        reasonCode: findReasonCode(FAIL_REASONS, bill.fail_reason) ?? 'transfer_failed',
        providerCode: bill.fail_reason ?? bill.state,
      };
    case 'WAIT_USER_CONFIRM':
      return { outcome: 'processing', isAwaitingPayee: true, packageInfo: bill.package_info };
    default:
      return { outcome: 'processing' };
  }
}

export function createWechatPayClient(merchant, { baseUrl, timeoutMs }) {
  // Key objects, because the library reads a string that starts with file:// from disk.
  const publicKey = createPublicKey(merchant.publicKey);
  const wechatPay = new Wechatpay({
    mchid: merchant.merchantId,
    serial: new X509Certificate(merchant.merchantCertificate).serialNumber,
    privateKey: createPrivateKey(merchant.privateKey),
    certs: { [merchant.publicKeyId]: publicKey },
    baseURL: `${baseUrl}/`,
    timeout: timeoutMs,
    proxy: false,
  });

  function buildBill({ transferNumber, account, payeeName, amount, title }) {
    const amountFen = new Big(amount).times(100).toNumber();
    return {
      appid: merchant.appId,
      out_bill_no: transferNumber,
      transfer_scene_id: merchant.transferSceneId,
      openid: account,
      user_name: amountFen >= NAME_CHECK_MIN_FEN ? Rsa.encrypt(payeeName, publicKey) : undefined,
      transfer_amount: amountFen,
      transfer_remark: title,
      transfer_scene_report_infos: [
        { info_type: '岗位类型', info_content: '工作人员' },
        { info_type: '报酬说明', info_content: title },
      ],
    };
  }

  async function sendTransfer(transfer) {
    try {
      const { data } = await wechatPay
        .chain(BILLS_PATH)
        .post(buildBill(transfer), { headers: { 'Wechatpay-Serial': merchant.publicKeyId } });
      return classifyBill(data, transfer);
    } catch (error) {
      return classifyError(error);
    }
  }

  async function queryTransfer(transfer) {
    try {
      const { data } = await wechatPay.chain(`${BILLS_PATH}/out-bill-no/${transfer.transferNumber}`).get();
      return classifyBill(data, transfer);
    } catch (error) {
      return error.response?.data?.code === 'NOT_FOUND' ? { outcome: 'not_found' } : classifyError(error);
    }
  }

  return { sendTransfer, queryTransfer };
}
