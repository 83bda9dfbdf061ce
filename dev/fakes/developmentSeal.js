import { createECDH, createPrivateKey } from 'node:crypto';

// Self-signed with the key that startApi derives, so no key is generated at start or kept in the repository.
const CERTIFICATE = `-----BEGIN CERTIFICATE-----
MIIBnTCCAUOgAwIBAgIUXDmBJBSQ3fVd84jShWmhRmMot5YwCgYIKoZIzj0EAwIw
IzEhMB8GA1UEAwwYTGluZ2JhbiBkZXZlbG9wbWVudCBzZWFsMCAXDTI3MDEwNzIy
MjUzMFoYDzIxMjYxMjE0MjIyNTMwWjAjMSEwHwYDVQQDDBhMaW5nYmFuIGRldmVs
b3BtZW50IHNlYWwwWTATBgcqhkjOPQIBBggqhkjOPQMBBwNCAATZx0ntKFUXaTwT
6c4WIaYnC0+ZM+zEOuXgfG71IT06QRvk2vqMA6Eq6K53QsN9PaVobFEMzcT6xpHV
uAgrlrPZo1MwUTAdBgNVHQ4EFgQUeNEN+x4UiTI9ALPZGil2wKjDJ/MwHwYDVR0j
BBgwFoAUeNEN+x4UiTI9ALPZGil2wKjDJ/MwDwYDVR0TAQH/BAUwAwEB/zAKBggq
hkjOPQQDAgNIADBFAiA+D3rSqoMwiwJYZ8exbYskki5PTo6mtvuyZHAqBAP3/wIh
ANSC8qYLWA5CmQ/UcX9Wd6WsH2PaCiPujzSLkDAuYQlu
-----END CERTIFICATE-----`;

/** `secret` is the 32 bytes of a P-256 private key. */
export function createDevelopmentSeal(secret) {
  const curve = createECDH('prime256v1');
  curve.setPrivateKey(secret);
  const publicPoint = curve.getPublicKey();
  const key = {
    kty: 'EC',
    crv: 'P-256',
    d: secret.toString('base64url'),
    x: publicPoint.toString('base64url', 1, 33),
    y: publicPoint.toString('base64url', 33),
  };
  return {
    privateKey: createPrivateKey({ key, format: 'jwk' }).export({ type: 'pkcs8', format: 'pem' }),
    certificate: CERTIFICATE,
  };
}
