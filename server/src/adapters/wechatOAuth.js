/** Web authorization of a WeChat service account, which gives the openid that WeChat Pay transfers to. */
export function createWechatOAuth({ authorizationUrl, apiUrl, timeoutMs }) {
  function buildAuthorizationUrl(merchant, redirectUrl) {
    // WeChat requires the parameters in this order.
    const query = new URLSearchParams({
      appid: merchant.appId,
      redirect_uri: redirectUrl,
      response_type: 'code',
      scope: 'snsapi_base',
    });
    return `${authorizationUrl}/connect/oauth2/authorize?${query}#wechat_redirect`;
  }

  async function fetchOpenId(merchant, authorizationCode) {
    const query = new URLSearchParams({
      appid: merchant.appId,
      secret: merchant.appSecret,
      code: authorizationCode,
      grant_type: 'authorization_code',
    });
    const response = await fetch(`${apiUrl}/sns/oauth2/access_token?${query}`, {
      signal: AbortSignal.timeout(timeoutMs),
    });
    const { openid, errcode } = await response.json();
    if (!openid) {
      throw new Error(`WeChat refused the authorization code with errcode ${errcode}`);
    }
    return openid;
  }

  return { buildAuthorizationUrl, fetchOpenId };
}
