// A seal is `{ privateKey, certificate }`, both as PEM text.
import { createPrivateKey, sign, X509Certificate } from 'node:crypto';

const MIN_RSA_BITS = 2048;
const ALGORITHMS = {
  rsa: { keyType: 'RSA', signatureAlgorithm: 'RSASSA-PKCS1-v1_5' },
  ec: { keyType: 'EC', signatureAlgorithm: 'ECDSA' },
};

/** Throws unless `seal` can seal a document at `now`. */
export function assertUsableSeal(seal, now) {
  const privateKey = createPrivateKey(seal.privateKey);
  const certificate = new X509Certificate(seal.certificate);
  if (
    !ALGORITHMS[privateKey.asymmetricKeyType] ||
    privateKey.asymmetricKeyDetails.modulusLength < MIN_RSA_BITS
  ) {
    throw new Error(`DOCUMENT_SEAL_KEY must be an EC key, or an RSA key of at least ${MIN_RSA_BITS} bits`);
  }
  if (!certificate.checkPrivateKey(privateKey)) {
    throw new Error('DOCUMENT_SEAL_CERTIFICATE was not issued for DOCUMENT_SEAL_KEY');
  }
  if (new Date(certificate.validTo) < now) {
    throw new Error(`DOCUMENT_SEAL_CERTIFICATE expired on ${certificate.validTo}`);
  }
}

/** Returns a Signer for @libpdf/core. */
export function createSealSigner(seal) {
  const privateKey = createPrivateKey(seal.privateKey);
  return {
    ...ALGORITHMS[privateKey.asymmetricKeyType],
    certificate: new Uint8Array(new X509Certificate(seal.certificate).raw),
    sign: async (data, digestAlgorithm) => new Uint8Array(sign(digestAlgorithm, data, privateKey)),
  };
}
