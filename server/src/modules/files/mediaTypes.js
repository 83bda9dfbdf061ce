import { extname } from 'node:path';
import { fileTypeFromBuffer } from 'file-type';

export const PDF_TYPE = 'application/pdf';
const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
export const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/heic'];

const DOCX_TYPE = 'application/vnd.openxmlformats-officedocument.wordprocessingml.document';
const SIGNATURE_TYPES = [PDF_TYPE, XLSX_TYPE, DOCX_TYPE, ...IMAGE_TYPES];

// Word and Excel 97-2003 share one container signature, and text has none, so the extension decides.
const COMPOUND_FILE_TYPES = {
  '.doc': 'application/msword',
  '.xls': 'application/vnd.ms-excel',
  '.xlsx': 'application/vnd.ms-excel',
};
const TEXT_TYPES = { '.csv': 'text/csv', '.tsv': 'text/csv', '.txt': 'text/plain', '.xls': 'text/csv' };

/** Returns undefined for an unsupported type. */
export async function detectMediaType({ name, content }) {
  const extension = extname(name).toLowerCase();
  // A truncated archive makes file-type throw.
  const detectedType = await fileTypeFromBuffer(content).catch(() => ({ mime: 'application/octet-stream' }));
  if (!detectedType) {
    return TEXT_TYPES[extension];
  }
  if (detectedType.mime === 'application/x-cfb') {
    return COMPOUND_FILE_TYPES[extension];
  }
  return SIGNATURE_TYPES.find(mediaType => mediaType === detectedType.mime);
}
