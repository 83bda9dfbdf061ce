import { readFileSync } from 'node:fs';
import { buffer as readBuffer } from 'node:stream/consumers';
import { create as createFont } from 'fontkit';
import PDFDocument from 'pdfkit';

const FONT_URL = new URL(
  import.meta.resolve('@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf'),
);
const PAGE_MARGIN = 56;

export const PDF_COLORS = { primary: '#101828', secondary: '#475467', line: '#D0D5DD' };

let font;

// The font is 10 MB, so it is parsed on first use and shared by every document.
function getFont() {
  font ??= createFont(readFileSync(FONT_URL));
  return font;
}

/** Replaces each character that the font lacks by its code point, "[U+20BB7]", instead of an empty box. */
export function toPrintableText(text) {
  return text
    .replace(/\r\n?/g, '\n')
    .replaceAll('\t', ' ')
    .replace(/[^\n]/gu, character => {
      const codePoint = character.codePointAt(0);
      return getFont().hasGlyphForCodePoint(codePoint)
        ? character
        : `[U+${codePoint.toString(16).toUpperCase()}]`;
    });
}

/** Calls `drawContent(document)` on an A4 pdfkit document with the Chinese font embedded, and returns its bytes. */
export async function renderPdf({ title, createdAt }, drawContent) {
  const document = new PDFDocument({
    size: 'A4',
    margin: PAGE_MARGIN,
    font: getFont(),
    bufferPages: true,
    info: { Title: title, Creator: 'Lingban', CreationDate: createdAt },
  });
  await drawContent(document.fillColor(PDF_COLORS.primary));
  document.end();
  return readBuffer(document);
}
