// Paths are ASCII and hold no user text, so every unzip tool extracts the names that SHA256SUMS.txt lists.
import { createHash } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { toBusinessDate } from '@lingban/domain/dates';
import { ZipFile } from 'yazl';
import { PDF_COLORS, renderPdf, toPrintableText } from '../../adapters/pdf/pdfDocument.js';
import { translateMessage } from '../../i18n/translate.js';
import { formatPeriod } from './dataExports.service.js';
import { formatTimestamp, maskPhoneName } from './tables.js';

function addChecksum(entry) {
  return { ...entry, sha256: createHash('sha256').update(entry.content).digest('hex') };
}

function renderIndex(subject, entries, now) {
  const { kind, language } = subject;
  const getText = (key, parameters) => translateMessage(language, `data_export_${key}`, parameters);
  const title = getText(`${kind}_title`);
  const summary = getText('index_summary', {
    ...subject,
    period: kind === 'evidence' ? formatPeriod(subject, language) : getText('unlimited_period'),
    requesterName: maskPhoneName(subject.requesterName),
    timestamp: formatTimestamp(now),
  });

  return renderPdf({ title, createdAt: now }, document => {
    function drawText(text, fontSize, color = PDF_COLORS.primary) {
      return document.fontSize(fontSize).fillColor(color).text(toPrintableText(text));
    }
    drawText(title, 18).moveDown(0.5);
    drawText(summary, 10).moveDown();
    drawText(getText('index_instructions'), 9, PDF_COLORS.secondary).moveDown();
    entries.forEach((entry, index) => {
      const recordCount = entry.recordCount === undefined ? '' : getText('record_count', entry);
      drawText(`${index + 1}. ${entry.title}${recordCount}`, 10);
      drawText(`${entry.path}\nSHA-256: ${entry.sha256}`, 8, PDF_COLORS.secondary).moveDown(0.6);
    });
  });
}

/** Returns the zip of `sectionEntries`, their index and their checksums, as `{ name, mediaType, content }`. */
export async function buildArchive(subject, sectionEntries, now) {
  const recordEntries = sectionEntries.map(addChecksum);
  const index = addChecksum({ path: 'index.pdf', content: await renderIndex(subject, recordEntries, now) });
  const entries = [index, ...recordEntries];
  const checksumList = entries.map(({ sha256, path }) => `${sha256}  ${path}\n`).join('');

  const zipFile = new ZipFile();
  // PDFs, images and workbooks are already compressed.
  const options = { mtime: now, compress: false };
  entries.forEach(({ path, content }) => zipFile.addBuffer(content, path, options));
  zipFile.addBuffer(Buffer.from(checksumList), 'SHA256SUMS.txt', options);
  zipFile.end();

  const baseName = translateMessage(subject.language, `data_export_${subject.kind}_file_name`, {
    ...subject,
    date: toBusinessDate(now),
  });
  return {
    name: `${baseName}.zip`,
    mediaType: 'application/zip',
    content: await buffer(zipFile.outputStream),
  };
}
