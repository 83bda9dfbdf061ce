import { createPrivateKey, createPublicKey, X509Certificate } from 'node:crypto';
import { MAX_CREDENTIAL_LENGTH } from '@lingban/domain/payments/schemas';
import { decryptField, encryptField } from '../../db/encryption.js';
import { ValidationError } from '../../http/errors.js';

const PEM_BLOCK = /-----BEGIN [A-Z ]+-----([^-]+)-----END/g;

// Pasting on a phone loses line breaks, and Alipay's key tool saves a key without BEGIN and END lines.
function decodePemBlocks(text) {
  const blocks = [...text.matchAll(PEM_BLOCK)].map(([, base64]) => base64);
  return (blocks.length > 0 ? blocks : [text]).map(base64 => Buffer.from(base64, 'base64'));
}

// OpenSSL's PKCS#1 reader also reads PKCS#8.
function normalizePrivateKey(text) {
  const [key] = decodePemBlocks(text);
  return createPrivateKey({ key, format: 'der', type: 'pkcs1' }).export({ type: 'pkcs8', format: 'pem' });
}

function normalizePublicKey(text) {
  const [key] = decodePemBlocks(text);
  return createPublicKey({ key, format: 'der', type: 'spki' }).export({ type: 'spki', format: 'pem' });
}

function normalizeCertificates(text) {
  return decodePemBlocks(text)
    .map(certificate => new X509Certificate(certificate).toString())
    .join('');
}

const PRIVATE_KEY = { normalizeText: normalizePrivateKey, errorCode: 'credential_not_private_key' };
const PUBLIC_KEY = { normalizeText: normalizePublicKey, errorCode: 'credential_not_public_key' };
const CERTIFICATE = { normalizeText: normalizeCertificates, errorCode: 'credential_not_certificate' };
const PLAIN_TEXT = { normalizeText: text => text };

const SECRET_FORMATS = {
  alipay: {
    privateKey: PRIVATE_KEY,
    appCertificate: CERTIFICATE,
    alipayCertificate: CERTIFICATE,
    rootCertificate: CERTIFICATE,
  },
  wechat: {
    appSecret: PLAIN_TEXT,
    privateKey: PRIVATE_KEY,
    merchantCertificate: CERTIFICATE,
    publicKey: PUBLIC_KEY,
  },
};

/** Returns the file's text as an encrypted token, so that a key is neither stored as a file nor readable in the app. */
export function createCredentialToken({ config, companyId }, file) {
  if (!file?.content.length || file.content.length > MAX_CREDENTIAL_LENGTH) {
    throw new ValidationError('credential_file_invalid', {}, { field: 'file' });
  }
  return {
    token: encryptField(config, JSON.stringify({ companyId, credentialText: file.content.toString() })),
  };
}

function readCredentialToken({ config, companyId }, token) {
  const content = JSON.parse(decryptField(config, token));
  if (content.companyId !== companyId) {
    throw new Error(`Credential token does not belong to company ${companyId}`);
  }
  return content.credentialText;
}

function parseSecret(context, field, input, { normalizeText, errorCode }) {
  try {
    return normalizeText(typeof input === 'string' ? input : readCredentialToken(context, input.token));
  } catch (cause) {
    throw new ValidationError(errorCode, {}, { field, cause });
  }
}

function assertCertificatesMatch({ privateKey, appCertificate, merchantCertificate, alipayCertificate }) {
  const matchesKey = certificate =>
    new X509Certificate(certificate).checkPrivateKey(createPrivateKey(privateKey));
  if (!matchesKey(appCertificate ?? merchantCertificate)) {
    throw new ValidationError('credential_key_mismatch', {}, { field: 'privateKey' });
  }
  // The connection test cannot find this mistake, because Alipay's SDK verifies only successful responses.
  if (alipayCertificate && (matchesKey(alipayCertificate) || new X509Certificate(alipayCertificate).ca)) {
    throw new ValidationError('credential_not_alipay_certificate', {}, { field: 'alipayCertificate' });
  }
}

/** Splits a merchant form into `{ settings, secrets }`. A blank secret keeps its value in `storedSecrets`. */
export function parseMerchantInput(context, provider, input, storedSecrets = {}) {
  const settings = { ...input };
  const secrets = {};
  for (const [field, format] of Object.entries(SECRET_FORMATS[provider])) {
    delete settings[field];
    secrets[field] = input[field] ? parseSecret(context, field, input[field], format) : storedSecrets[field];
    if (!secrets[field]) {
      throw new ValidationError('credential_missing', {}, { field });
    }
  }
  assertCertificatesMatch(secrets);
  return { settings, secrets };
}
