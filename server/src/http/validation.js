import { createErrorMap } from '@lingban/domain/validation/errorMap';
import { idSchema } from '@lingban/domain/validation/fields';
import { z } from 'zod';
import { InvalidFieldsError } from './errors.js';

const MAX_REPORTED_ISSUES = 50;

export const idParamsSchema = z.object({ id: idSchema });

export function parseInput(schema, input, language) {
  const result = schema.safeParse(input, { error: createErrorMap(language) });
  if (result.success) {
    return result.data;
  }
  const fields = {};
  for (const issue of result.error.issues.slice(0, MAX_REPORTED_ISSUES)) {
    fields[issue.path.join('.')] ??= issue.message;
  }
  throw new InvalidFieldsError(fields);
}
