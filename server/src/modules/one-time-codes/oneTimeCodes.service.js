import { randomInt } from 'node:crypto';
import { MINUTE_MS } from '@lingban/domain/dates';
import { hashField } from '../../db/encryption.js';
import { RefusalError, UnavailableError, ValidationError } from '../../http/errors.js';
import { translateMessage } from '../../i18n/translate.js';
import {
  countCodesInLastHour,
  findLatestCode,
  insertCode,
  lockCodeAttempts,
  markCodeUsed,
  updateCodeAttempts,
} from './oneTimeCodes.queries.js';

const CODE_LIFETIME_MS = 5 * MINUTE_MS;
const LOCK_DURATION_MS = 10 * MINUTE_MS;
const MAX_FAILURE_COUNT = 5;
const MAX_CODES_PER_HOUR = 10;

async function assertPhoneUnlocked({ db, now }, phone) {
  const { lockedUntil } = await lockCodeAttempts(db, phone);
  if (lockedUntil > now) {
    throw new RefusalError(429, 'phone_locked', { minuteCount: Math.ceil((lockedUntil - now) / MINUTE_MS) });
  }
}

/**
 * Counts a wrong secret toward the phone's lock, and refuses with `errorCode`. The refusal commits the
 * transaction to keep the count, so call this before any other write.
 */
export async function assertSecretCorrect(context, { phone, isCorrect, errorCode, field }) {
  await assertPhoneUnlocked(context, phone);
  if (isCorrect) {
    return;
  }
  const failureCount = (await lockCodeAttempts(context.db, phone)).failureCount + 1;
  const attempts =
    failureCount < MAX_FAILURE_COUNT
      ? { failureCount, lockedUntil: null }
      : { failureCount: 0, lockedUntil: new Date(context.now.getTime() + LOCK_DURATION_MS) };
  await updateCodeAttempts(context.db, phone, attempts);
  throw new ValidationError(errorCode, {}, { field, shouldCommit: true });
}

/** `purpose` binds the code to one use, such as "sign_in". The message `messageKey` receives `code`. */
export async function sendOneTimeCode(context, { phone, purpose, messageKey, parameters }) {
  await assertPhoneUnlocked(context, phone);
  if ((await countCodesInLastHour(context.db, phone)) >= MAX_CODES_PER_HOUR) {
    throw new RefusalError(429, 'too_many_codes');
  }
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await insertCode(context.db, { phone, purpose, codeHash: hashField(context.config, `${phone}:${code}`) });

  const text = translateMessage(context.language, messageKey, { ...parameters, code });
  context.runAfterCommit(async () => {
    try {
      await context.smsSender.sendSms({ phone, text, code });
    } catch (cause) {
      throw new UnavailableError('sms_unavailable', cause);
    }
  });
}

/** Verifies without consuming, and returns the code's ID. Call it before any write: see assertSecretCorrect. */
export async function verifyOneTimeCode(context, { phone, purpose, code }) {
  // Locking before the read keeps a code single-use under concurrent requests.
  await lockCodeAttempts(context.db, phone);
  const latestCode = await findLatestCode(context.db, phone, purpose);
  const isCorrect =
    latestCode?.codeHash === hashField(context.config, `${phone}:${code}`) &&
    !latestCode.isUsed &&
    context.now - latestCode.createdAt <= CODE_LIFETIME_MS;
  await assertSecretCorrect(context, { phone, isCorrect, errorCode: 'code_incorrect', field: 'code' });
  return latestCode.id;
}

/** Verifies the code and marks it as used. Call it before any write: see assertSecretCorrect. */
export async function consumeOneTimeCode(context, { phone, purpose, code }) {
  const codeId = await verifyOneTimeCode(context, { phone, purpose, code });
  await markCodeUsed(context.db, codeId);
  await updateCodeAttempts(context.db, phone, { failureCount: 0, lockedUntil: null });
}
