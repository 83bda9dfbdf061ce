import { formatYuan } from '@lingban/domain/money';
import { PAYSLIP_SECTIONS } from '@lingban/domain/payroll/payslipItems';
import { PDF_COLORS, renderPdf, toPrintableText } from '../../adapters/pdf/pdfDocument.js';
import { translateMessage } from '../../i18n/translate.js';

const AMOUNT_WIDTH = 120;
const MIN_ROW_HEIGHT = 60;

function drawNote(document, text) {
  document.fontSize(8).fillColor(PDF_COLORS.secondary).text(toPrintableText(text));
}

function drawAmountRow(document, label, amount, fontSize = 10) {
  if (document.y + MIN_ROW_HEIGHT > document.page.maxY()) {
    document.addPage();
  }
  const { left, right } = document.page.margins;
  const width = document.page.width - left - right;
  const lineY = document.y + 4;
  document
    .moveTo(left, lineY)
    .lineTo(left + width, lineY)
    .lineWidth(0.5)
    .stroke(PDF_COLORS.line);
  document.fontSize(fontSize).fillColor(PDF_COLORS.primary);
  document.text(formatYuan(amount), left, lineY + 4, { width, align: 'right' });
  document.text(toPrintableText(label), left, lineY + 4, { width: width - AMOUNT_WIDTH });
}

export async function renderPayslipPdf({ language, now }, payslip, companyName) {
  const title = translateMessage(language, 'payslip_title', payslip);
  const content = await renderPdf({ title, createdAt: now }, document => {
    document.fontSize(18).text(title);
    document
      .fontSize(11)
      .text(
        toPrintableText(
          [payslip.employeeName, payslip.departmentName, companyName].filter(Boolean).join(' · '),
        ),
      );
    drawNote(document, translateMessage(language, 'payslip_pay_date', payslip));
    document.moveDown();
    for (const field of ['gross', 'net', 'transferAmount']) {
      drawAmountRow(document, translateMessage(language, `payroll_field_${field}`), payslip[field], 12);
    }
    for (const section of PAYSLIP_SECTIONS) {
      const items = payslip.items.filter(item => item.section === section);
      if (items.length > 0) {
        document.fontSize(11).fillColor(PDF_COLORS.secondary).moveDown();
        document.text(translateMessage(language, `payslip_section_${section}`));
      }
      for (const { label, amount, explanation, notice } of items) {
        drawAmountRow(document, label, amount);
        drawNote(document, [...explanation, notice].filter(Boolean).join('\n'));
      }
    }
  });
  return { name: `${title}.pdf`, mediaType: 'application/pdf', content };
}
