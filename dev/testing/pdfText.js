import { PDF } from '@libpdf/core';

export async function extractPdfText(content) {
  const pdf = await PDF.load(new Uint8Array(content));
  return pdf
    .getPages()
    .map(page => page.extractText().text)
    .join('\n');
}
