import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { ZipFile } from 'yazl';
import { generateSheetXml, getSheetPath, listPackageParts } from './workbookXml.js';

const MEDIA_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/**
 * Returns the file `<baseName>.xlsx` as `{ name, mediaType, content }`.
 *
 * Each sheet is `{ name, columns, rows }`, where `rows` is an iterable of objects. Each column is
 * `{ header, key, type?, width? }`; `type` is text (the default, never evaluated as a formula), amount,
 * number or date.
 */
export async function writeSpreadsheet(baseName, sheets) {
  const archive = new ZipFile();
  for (const [path, xml] of listPackageParts(sheets)) {
    archive.addBuffer(Buffer.from(xml), path);
  }
  sheets.forEach((sheet, index) => {
    const sheetStream = Readable.from(generateSheetXml(sheet), { objectMode: false });
    // yazl does not forward the error of an input stream.
    sheetStream.on('error', error => archive.outputStream.destroy(error));
    archive.addReadStream(sheetStream, `xl/${getSheetPath(index)}`);
  });
  archive.end();
  return { name: `${baseName}.xlsx`, mediaType: MEDIA_TYPE, content: await buffer(archive.outputStream) };
}
