// The keys in keys/ were generated for the fake providers, and no real provider accepts them. They are fixed,
// so that the credentials in the demo database stay valid and no test waits for key generation.
import { createPrivateKey, createPublicKey, sign, verify } from 'node:crypto';
import { readFileSync } from 'node:fs';

function readKeyFile(name) {
  return readFileSync(new URL(`./keys/${name}`, import.meta.url), 'utf8');
}

export const providerPrivateKey = createPrivateKey(readKeyFile('provider.key'));
const merchantPublicKey = createPublicKey(readKeyFile('merchant.crt'));

export const ALIPAY_MERCHANT = {
  appId: '2021000000000001',
  transferScene: '佣金报酬',
  isBankCardEnabled: true,
  privateKey: readKeyFile('merchant.key'),
  appCertificate: readKeyFile('merchant.crt'),
  alipayCertificate: readKeyFile('provider.crt'),
  rootCertificate: readKeyFile('root.crt'),
};

export const WECHAT_MERCHANT = {
  merchantId: '1900000001',
  appId: 'wx0000000000000001',
  publicKeyId: 'PUB_KEY_ID_0000000001',
  transferSceneId: '1005',
  transferLimit: '20000.00',
  payeeDailyLimit: '20000.00',
  appSecret: 'fake-service-account-secret',
  privateKey: readKeyFile('merchant.key'),
  merchantCertificate: readKeyFile('merchant.crt'),
  publicKey: createPublicKey(providerPrivateKey).export({ type: 'spki', format: 'pem' }),
};

// Both providers sign lines that each end with a line feed, with RSA and SHA-256.
function joinLines(lines) {
  return Buffer.from(`${lines.join('\n')}\n`);
}

export function signAsProvider(lines) {
  return sign('sha256', joinLines(lines), providerPrivateKey).toString('base64');
}

export function isSignedByMerchant(lines, signature = '') {
  return verify('sha256', joinLines(lines), merchantPublicKey, Buffer.from(signature, 'base64'));
}
