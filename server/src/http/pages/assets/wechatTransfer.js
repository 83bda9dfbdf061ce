const QUERY_DELAY_MS = 2000;
const acceptButton = document.getElementById('accept-transfer');
const wechatNotice = document.getElementById('wechat-required');

function handleBridgeResult(result) {
  if (result.err_msg !== 'requestMerchantTransfer:ok') {
    wechatNotice.hidden = result.err_msg === 'requestMerchantTransfer:cancel';
    return;
  }
  acceptButton.disabled = true;
  navigator.sendBeacon(location.pathname);
  setTimeout(() => location.reload(), QUERY_DELAY_MS);
}

function acceptTransfer() {
  const { merchantId, appId, packageInfo } = acceptButton.dataset;
  window.WeixinJSBridge.invoke(
    'requestMerchantTransfer',
    { mchId: merchantId, appId, package: packageInfo },
    handleBridgeResult,
  );
}

function enableButton() {
  wechatNotice.hidden = true;
  acceptButton.disabled = false;
}

acceptButton.addEventListener('click', acceptTransfer);
// Only WeChat's browser has the bridge, and it may add it after this script has run.
if (window.WeixinJSBridge) {
  enableButton();
} else {
  document.addEventListener('WeixinJSBridgeReady', enableButton);
}
