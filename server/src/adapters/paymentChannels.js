// A provider client has `sendTransfer(transfer)` and `queryTransfer(transfer)`. Neither rejects. Each resolves to
// `{ outcome, reasonCode?, providerCode?, reference? }`, where `outcome` is:
//   succeeded    the payee has the money
//   processing   the provider has the transfer and has not finished it
//   failed       the provider has the transfer and it did not pay, or the money came back
//   not_found    the provider does not know the transfer number
//   refused      the provider rejected this request
//   unreachable  no connection could be made; an earlier copy of the request may still have arrived
//   unknown      anything else, including a timeout and a response that cannot be verified
import { createWechatOAuth } from './wechatOAuth.js';

// The providers' SDKs are large, so each is loaded on first use.
async function loadAlipayClient(merchant, options) {
  const { createAlipayClient } = await import('./alipayClient.js');
  return createAlipayClient(merchant, options);
}

async function loadWechatPayClient(merchant, options) {
  const { createWechatPayClient } = await import('./wechatPayClient.js');
  return createWechatPayClient(merchant, options);
}

/** `urls` is `{ alipay, wechatPay, wechatAuthorization, wechatApi }`. It has no default, so none is called by accident. */
export function createPaymentChannels({ urls, timeoutMs }) {
  return {
    alipay: {
      createClient: merchant => loadAlipayClient(merchant, { baseUrl: urls.alipay, timeoutMs }),
    },
    wechat: {
      createClient: merchant => loadWechatPayClient(merchant, { baseUrl: urls.wechatPay, timeoutMs }),
      ...createWechatOAuth({ authorizationUrl: urls.wechatAuthorization, apiUrl: urls.wechatApi, timeoutMs }),
    },
  };
}
