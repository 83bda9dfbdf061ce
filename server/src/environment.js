import { createPrivateKey, X509Certificate } from 'node:crypto';
import { z } from 'zod';

const KEY_BYTES = 32;

const keySchema = z
  .string()
  .transform(text => Buffer.from(text, 'base64'))
  .refine(key => key.length === KEY_BYTES, {
    error: issue => `must be ${KEY_BYTES} bytes in base64, received ${issue.input.length}`,
  });

// "2:<base64>,1:<base64>": the first key encrypts, and every key decrypts.
const versionedKeysSchema = z
  .string()
  .regex(/^\w+:[^,]+(,\w+:[^,]+)*$/, 'must be a comma-separated list of <version>:<base64 key>')
  .transform(text =>
    text
      .split(',')
      .map(entry => entry.split(':'))
      .map(([version, key]) => ({ version, key })),
  )
  .pipe(z.array(z.object({ version: z.string(), key: keySchema })));

// PEM text in base64 fits on one line.
function buildPemSchema(description, parsePem) {
  return z.string().transform((base64, context) => {
    const pem = Buffer.from(base64, 'base64').toString();
    try {
      parsePem(pem);
    } catch {
      context.addIssue(`must be ${description} in base64-encoded PEM`);
    }
    return pem;
  });
}

export const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.string().min(1),
  LOG_LEVEL: z.enum(['error', 'warn', 'info', 'debug']).default('info'),
});

export const serverEnvironmentSchema = databaseEnvironmentSchema.extend({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  PUBLIC_BASE_URL: z.url().transform(url => url.replace(/\/$/, '')),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  DATA_ENCRYPTION_KEYS: versionedKeysSchema,
  DATA_HMAC_KEY: keySchema,
  DOCUMENT_SEAL_KEY: buildPemSchema('an unencrypted private key', createPrivateKey),
  DOCUMENT_SEAL_CERTIFICATE: buildPemSchema('an X.509 certificate', pem => new X509Certificate(pem)),
  FILE_STORAGE_DIRECTORY: z.string().min(1),
  SMS_GATEWAY_URL: z.url(),
  SMS_GATEWAY_TOKEN: z.string().min(1),
});

/** Throws one error that names every missing or invalid variable. */
export function parseEnvironment(schema, variables) {
  const result = schema.safeParse(variables, {
    error: issue => (issue.input === undefined ? 'is required' : undefined),
  });
  if (!result.success) {
    const lines = result.error.issues.map(issue => `  ${issue.path[0]}: ${issue.message}`);
    throw new Error(`Invalid environment:\n${lines.join('\n')}`);
  }
  return result.data;
}
