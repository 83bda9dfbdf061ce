import { PDF } from '@libpdf/core';
import { formatDateTime } from '@lingban/domain/formatting';
import { SIGNATURE_BOX } from './originalPdf.js';
import { PDF_COLORS, renderPdf, toPrintableText } from './pdfDocument.js';
import { createSealSigner } from './seal.js';
import { cropSignature } from './signatureImage.js';

const SEAL_NOTICE = [
  '本文件带有灵班服务器的数字封签，签署后的任何改动都会使封签失效。该封签不是持牌电子认证机构的认证签名，时间取自服务器时钟。',
  "This file carries the Lingban server's digital seal, which any later change breaks. The seal is not a signature certified by a licensed authority, and times come from the server's clock.",
].join('\n');

function formatInstant(instant) {
  return `${formatDateTime(instant, 'zh')} (UTC+8)`;
}

function renderEvidencePage(evidence, signature) {
  const rows = [
    ['文件名称 Document', evidence.title],
    ['文件编号 Number', evidence.verificationCode],
    ['签发单位 Issued by', evidence.companyName],
    ['发出时间 Sent', formatInstant(evidence.sentAt)],
    ['签署人 Signer', evidence.signerName],
    ['签署时间 Signed', formatInstant(evidence.signedAt)],
    ['接收验证码的手机号 Phone that received the code', evidence.signerPhone],
    ['网络地址 IP address', evidence.clientAddress],
    ['验证码绑定的原文 SHA-256 of the original, to which the code was bound', evidence.originalSha256],
    [
      '签署意愿 Consent',
      '本人已阅读全文，同意以电子形式签署。\nI have read this document and agree to sign it electronically.',
    ],
  ];
  return renderPdf({ title: evidence.title, createdAt: evidence.signedAt }, document => {
    document.fontSize(20).text('签署记录 Signing record', { align: 'center' }).moveDown(0.8);
    for (const [label, value] of rows) {
      document.fontSize(9).fillColor(PDF_COLORS.secondary).text(label);
      document.fontSize(10.5).fillColor(PDF_COLORS.primary).text(toPrintableText(value)).moveDown(0.7);
    }
    document.fontSize(9).fillColor(PDF_COLORS.secondary).text('手写签名 Signature').moveDown(0.5);
    document.image(signature, { fit: [SIGNATURE_BOX.width, SIGNATURE_BOX.height] });
    document.moveDown(2).text(SEAL_NOTICE, { paragraphGap: 4 });
  });
}

function drawSignature(pdf, signature, signatureTop) {
  const page = pdf.getPages().at(-1);
  const image = pdf.embedPng(new Uint8Array(signature));
  const scale = Math.min(SIGNATURE_BOX.width / image.width, SIGNATURE_BOX.height / image.height);
  page.drawImage(image, {
    x: SIGNATURE_BOX.left,
    y: page.height - signatureTop - SIGNATURE_BOX.height + 2,
    width: image.width * scale,
    height: image.height * scale,
  });
}

/**
 * Adds the signature, the evidence page and the seal to the pages of `original`.
 * Returns `{ content }`, or null if `signatureImage` holds no signature.
 */
export async function renderSignedPdf({ original, signatureImage, signatureTop, evidence, seal }) {
  const signature = cropSignature(signatureImage);
  if (!signature) {
    return null;
  }
  const pdf = await PDF.load(original);
  drawSignature(pdf, signature, signatureTop);
  const evidencePdf = await PDF.load(new Uint8Array(await renderEvidencePage(evidence, signature)));
  await pdf.copyPagesFrom(evidencePdf, [...evidencePdf.getPages().keys()]);
  const { bytes } = await pdf.sign({ signer: createSealSigner(seal), signingTime: evidence.signedAt });
  return { content: bytes };
}
