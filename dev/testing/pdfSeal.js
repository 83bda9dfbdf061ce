import { createHash, verify, X509Certificate } from 'node:crypto';
import forge from 'node-forge';

const { asn1, pki } = forge;

function toBuffer(binaryText) {
  return Buffer.from(binaryText, 'binary');
}

/** Checks a PDF's CMS signature (RFC 5652) against `certificate`, without the library that made it. */
export function hasValidSeal(content, certificate) {
  const [gapStart, gapEnd, tailLength] = content
    .toString('latin1')
    .match(/\/ByteRange\s*\[\s*0\s+(\d+)\s+(\d+)\s+(\d+)/)
    .slice(1)
    .map(Number);
  const cms = Buffer.from(content.toString('latin1', gapStart + 1, gapEnd - 1), 'hex');
  const [signedData] = asn1.fromDer(cms.toString('binary'), { parseAllBytes: false }).value[1].value;
  const [signerInfo] = signedData.value.at(-1).value;
  const [, , , attributes, , signature] = signerInfo.value;
  const digestAttribute = attributes.value.find(
    ({ value: [oid] }) => asn1.derToOid(oid.value) === pki.oids.messageDigest,
  );
  const signedAttributes = asn1.toDer(
    asn1.create(asn1.Class.UNIVERSAL, asn1.Type.SET, true, attributes.value),
  );
  const digest = createHash('sha256')
    .update(content.subarray(0, gapStart))
    .update(content.subarray(gapEnd))
    .digest();

  return (
    gapEnd + tailLength === content.length &&
    digest.equals(toBuffer(digestAttribute.value[1].value[0].value)) &&
    verify(
      'sha256',
      toBuffer(signedAttributes.getBytes()),
      new X509Certificate(certificate).publicKey,
      toBuffer(signature.value),
    )
  );
}
