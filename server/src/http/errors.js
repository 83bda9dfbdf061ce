/**
 * An error whose message is for the app's user. `code` is a message key, `parameters` fill its text,
 * and `field` names the input at which a form shows it.
 */
export class RefusalError extends Error {
  constructor(status, code, parameters = {}, { field, shouldCommit = false, cause } = {}) {
    super(`Request refused with status ${status} and code ${code}`, { cause });
    this.status = status;
    this.code = code;
    this.parameters = parameters;
    this.field = field;
    this.shouldCommit = shouldCommit;
  }
}

export class ForbiddenError extends RefusalError {
  constructor(code = 'forbidden', parameters, options) {
    super(403, code, parameters, options);
  }
}

export class NotFoundError extends RefusalError {
  constructor(code = 'not_found', parameters, options) {
    super(404, code, parameters, options);
  }
}

export class ConflictError extends RefusalError {
  constructor(code, parameters, options) {
    super(409, code, parameters, options);
  }
}

export class ValidationError extends RefusalError {
  constructor(code, parameters, options) {
    super(422, code, parameters, options);
  }
}

/** The database or another dependency failed with `cause`, so the same request may succeed later. */
export class UnavailableError extends RefusalError {
  constructor(code, cause) {
    super(503, code, {}, { cause });
    this.message = `${code}: ${cause.message}`;
  }
}

/** `fields` maps each dotted input path to its translated message. */
export class InvalidFieldsError extends ValidationError {
  constructor(fields) {
    super('invalid_fields', { firstMessage: Object.values(fields)[0] });
    this.fields = fields;
  }
}

export function requireRecord(record) {
  if (!record) {
    throw new NotFoundError();
  }
  return record;
}
