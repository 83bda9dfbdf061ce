import { promisify } from 'node:util';
import multer from 'multer';
import { RefusalError } from './errors.js';

const MAX_FILE_BYTES = 20 * 1024 * 1024;

const multipartParser = multer({
  defParamCharset: 'utf8',
  limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 50, fieldSize: 64 * 1024 },
});

/** Reads a multipart body into `request.body`, and its `fieldName` part into `request.file`. */
export async function readUpload(request, response, fieldName) {
  try {
    await promisify(multipartParser.single(fieldName))(request, response);
  } catch (error) {
    throw error.code === 'LIMIT_FILE_SIZE'
      ? new RefusalError(413, 'file_too_large', {}, { field: fieldName })
      : new RefusalError(400, 'invalid_request');
  }
}
