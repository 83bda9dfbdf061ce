import { toBusinessDate } from '@lingban/domain/dates';
import { formatDate } from '@lingban/domain/formatting';
import QRCode from 'qrcode';
import { PDF_COLORS, renderPdf, toPrintableText } from './pdfDocument.js';

export const SIGNATURE_BOX = { left: 262, width: 160, height: 52 };

const CLOSING_HEIGHT = 130;
const LINES_WITH_CLOSING = 2;
const HEADING_CLEARANCE = 80;
const COMPANY_COLUMN_WIDTH = 186;
const QR_CODE_SIZE = 80;

function ensureSpace(document, height) {
  if (document.y + height > document.page.maxY()) {
    document.addPage();
  }
}

function drawLine(document, { text, isHeading }) {
  if (isHeading) {
    ensureSpace(document, HEADING_CLEARANCE);
    document.moveDown(0.5).fontSize(13).text(toPrintableText(text), { paragraphGap: 3 });
  } else if (text.trim() === '') {
    document.moveDown(0.6);
  } else {
    document.fontSize(10.5).text(toPrintableText(text), { lineGap: 3, paragraphGap: 2 });
  }
}

function drawQrCode(document, url, left, top) {
  const { modules } = QRCode.create(url);
  document
    .save()
    .translate(left, top)
    .scale(QR_CODE_SIZE / modules.size);
  modules.data.forEach((isDark, index) => {
    if (isDark) {
      document.rect(index % modules.size, Math.floor(index / modules.size), 1, 1);
    }
  });
  document.fill('black').restore();
}

/** Draws the issuer, the space for the signature and the QR code. Returns the top of that space. */
function drawClosing(document, { companyName, createdAt, verification }) {
  ensureSpace(document, CLOSING_HEIGHT);
  const { margins, width } = document.page;
  const top = document.y + 28;
  const signatureTop = top + 18;
  const issuer = `${toPrintableText(companyName)}\n${formatDate(toBusinessDate(createdAt), 'zh')}`;

  document
    .fontSize(10.5)
    .text(issuer, margins.left, signatureTop, { width: COMPANY_COLUMN_WIDTH, height: CLOSING_HEIGHT });
  document.fontSize(9).fillColor(PDF_COLORS.secondary);
  document.text('签发单位 Issued by', margins.left, top).text('本人签名 Signature', SIGNATURE_BOX.left, top);
  document
    .rect(SIGNATURE_BOX.left, signatureTop + SIGNATURE_BOX.height, SIGNATURE_BOX.width, 0.5)
    .fill(PDF_COLORS.secondary);
  if (verification) {
    const left = width - margins.right - QR_CODE_SIZE;
    document
      .fontSize(8)
      .text('扫码验证 Verify', left, top + QR_CODE_SIZE + 8, { width: QR_CODE_SIZE, align: 'center' });
    drawQrCode(document, verification.url, left, top);
  }
  return signatureTop;
}

function drawFooters(document, label) {
  const { count: pageCount } = document.bufferedPageRange();
  document.fontSize(8);
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    const page = document.switchToPage(pageIndex);
    // `height` keeps pdfkit from starting a new page for text in the bottom margin.
    document
      .fillColor(PDF_COLORS.secondary)
      .text(`${label}  ·  ${pageIndex + 1} / ${pageCount}`, page.margins.left, page.maxY() + 20, {
        align: 'center',
        height: 20,
      });
  }
}

/** Returns `{ content, signatureTop }`. Without `verification`, which is `{ code, url }`, the PDF is a preview. */
export async function renderOriginalPdf({ title, lines, companyName, createdAt, verification }) {
  let signatureTop;
  const content = await renderPdf({ title, createdAt }, document => {
    document.fontSize(20).text(toPrintableText(title), { align: 'center' }).moveDown(0.8);
    lines.slice(0, -LINES_WITH_CLOSING).forEach(line => drawLine(document, line));
    // Keeps the last lines on the page of the signature.
    ensureSpace(document, HEADING_CLEARANCE + CLOSING_HEIGHT);
    lines.slice(-LINES_WITH_CLOSING).forEach(line => drawLine(document, line));
    signatureTop = drawClosing(document, { companyName, createdAt, verification });
    drawFooters(
      document,
      verification ? `文件编号 No. ${verification.code}` : '预览稿，不具有效力 Preview only',
    );
  });
  return { content, signatureTop };
}
