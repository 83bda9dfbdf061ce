import pg from 'pg';
import { translateMessage } from '../i18n/translate.js';
import { ConflictError, NotFoundError, RefusalError, UnavailableError, ValidationError } from './errors.js';

const FOREIGN_KEY_VIOLATION = '23503';
const UNIQUE_VIOLATION = '23505';
const EXCLUSION_VIOLATION = '23P01';
const NUMERIC_VALUE_OUT_OF_RANGE = '22003';
const DEADLOCK_DETECTED = '40P01';
const QUERY_CANCELED = '57014';

function convertDatabaseError(error, request) {
  switch (error.code) {
    case FOREIGN_KEY_VIOLATION:
      return request.method === 'DELETE' ? new ConflictError('record_in_use') : new NotFoundError();
    case UNIQUE_VIOLATION:
    case EXCLUSION_VIOLATION:
      return new ConflictError('duplicate_record');
    case NUMERIC_VALUE_OUT_OF_RANGE:
      return new ValidationError('value_out_of_range');
    case DEADLOCK_DETECTED:
      // 503, so that the app's clock event queue keeps the event and sends it again.
      return new UnavailableError('concurrent_change', error);
    case QUERY_CANCELED:
      return new UnavailableError('service_unavailable', error);
    default:
      return new RefusalError(500, 'internal_error');
  }
}

function convertError(error, request) {
  if (error instanceof RefusalError) {
    return error;
  }
  if (error instanceof pg.DatabaseError) {
    return convertDatabaseError(error, request);
  }
  if (error.type === 'entity.too.large') {
    return new RefusalError(413, 'request_too_large');
  }
  // Express marks the body parser's client errors with `expose`, and throws URIError for a malformed path.
  if (error.expose || error instanceof URIError) {
    return new RefusalError(400, 'invalid_request');
  }
  return new RefusalError(500, 'internal_error');
}

/** Converts any error to `{ status, code, message, fields }`, and logs a server error. */
export function buildRefusal(error, request) {
  const { status, code, parameters, field, fields } = convertError(error, request);
  if (status >= 500) {
    request.log.error({ err: error }, 'Request failed');
  }
  const message = translateMessage(request.language, code, parameters);
  return { status, code, message, fields: field ? { [field]: message } : fields };
}

export function handleError(error, request, response, next) {
  if (response.headersSent) {
    next(error);
    return;
  }
  const { status, ...body } = buildRefusal(error, request);
  response.status(status).json(body);
}
