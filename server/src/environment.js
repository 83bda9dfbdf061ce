import { createPrivateKey, X509Certificate } from 'node:crypto';
import { existsSync } from 'node:fs';
import { z } from 'zod';

const ENVIRONMENT_FILE = '.env';
const KEY_BYTES = 32;

const httpUrlSchema = z.string().pipe(z.url({ protocol: /^https?$/, error: 'must be an http or https URL' }));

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
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  LOG_LEVEL: z.enum(['error', 'warn', 'info', 'debug']).default('info'),
});

export const serverEnvironmentSchema = databaseEnvironmentSchema.extend({
  PROCESS_TYPE: z.enum(['all', 'api', 'jobs']).default('all'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  PUBLIC_BASE_URL: httpUrlSchema.transform(url => url.replace(/\/$/, '')),
  OPERATOR_NAME: z.string().trim().min(1),
  OPERATOR_CONTACT: z.string().trim().min(1),
  APP_DOWNLOAD_URL: httpUrlSchema.optional(),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  DATA_ENCRYPTION_KEYS: versionedKeysSchema,
  DATA_HMAC_KEY: keySchema,
  DOCUMENT_SEAL_KEY: buildPemSchema('an unencrypted private key', createPrivateKey),
  DOCUMENT_SEAL_CERTIFICATE: buildPemSchema('an X.509 certificate', pem => new X509Certificate(pem)),
  FILE_STORAGE_DIRECTORY: z.string().min(1),
  SMS_GATEWAY_URL: httpUrlSchema,
  SMS_GATEWAY_TOKEN: z.string().min(1),
});

/**
 * Reads the process's variables, then those of `.env` in the working directory. An empty variable counts as
 * missing. Throws one error that names every missing or invalid variable.
 */
export function readEnvironment(schema) {
  if (existsSync(ENVIRONMENT_FILE)) {
    process.loadEnvFile(ENVIRONMENT_FILE);
  }
  const variables = Object.fromEntries(Object.entries(process.env).filter(([, value]) => value !== ''));
  const result = schema.safeParse(variables, {
    error: issue => (issue.input === undefined ? 'is required' : undefined),
  });
  if (!result.success) {
    const lines = result.error.issues.map(issue => `  ${issue.path[0]}: ${issue.message}`);
    throw new Error(`Invalid environment:\n${lines.join('\n')}`);
  }
  return result.data;
}
