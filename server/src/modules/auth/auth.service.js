import { randomBytes } from 'node:crypto';
import { DAY_MS } from '@lingban/domain/dates';
import { decryptField, hashField } from '../../db/encryption.js';
import { enterCompany } from '../../db/transaction.js';
import { ValidationError } from '../../http/errors.js';
import {
  assertSecretCorrect,
  consumeOneTimeCode,
  sendOneTimeCode,
  verifyOneTimeCode,
} from '../one-time-codes/oneTimeCodes.service.js';
import {
  deleteSession,
  findEncryptedIdNumber,
  findSessionUser,
  insertSession,
  selectMemberships,
} from './auth.queries.js';

const SIGN_IN_PURPOSE = 'sign_in';
const MAX_INACTIVITY_MS = 90 * DAY_MS;

export function sendSignInCode(context, phone) {
  return sendOneTimeCode(context, { phone, purpose: SIGN_IN_PURPOSE, messageKey: 'sms_sign_in_code' });
}

/** Returns `{ phone, user, company }`. `user` and `company` are null until the phone has a company. */
export async function describeSession({ db }, { phone, userId }) {
  if (!userId) {
    return { phone, user: null, company: null };
  }
  const { companyName, ...user } = await findSessionUser(db, userId);
  return { phone, user, company: { id: user.companyId, name: companyName } };
}

/** `context` must have entered the company of `userId`, if there is one. */
export async function createSession(context, { phone, userId = null }) {
  const token = randomBytes(32).toString('base64url');
  const companyId = userId && context.companyId;
  await insertSession(context.db, { tokenHash: hashField(context.config, token), phone, companyId, userId });
  return { token, ...(await describeSession(context, { phone, userId })) };
}

/** Carriers recycle numbers, so a long-inactive user of `context`'s company also proves their ID number. */
export async function verifyPhoneOwner(context, { phone, idNumberSuffix }) {
  const memberships = await selectMemberships(context.db, phone);
  const membership = memberships.find(candidate => candidate.companyId === context.companyId);
  if (!membership || context.now - membership.lastActiveAt < MAX_INACTIVITY_MS) {
    return;
  }
  const idNumber = decryptField(context.config, await findEncryptedIdNumber(context.db, membership.userId));
  if (!idNumber) {
    return;
  }
  const field = 'idNumberSuffix';
  if (!idNumberSuffix) {
    throw new ValidationError('id_number_suffix_required', {}, { field });
  }
  const isCorrect = idNumber.endsWith(idNumberSuffix);
  await assertSecretCorrect(context, { phone, isCorrect, errorCode: 'id_number_suffix_incorrect', field });
}

export async function signIn(context, { phone, code, idNumberSuffix }) {
  const credentials = { phone, purpose: SIGN_IN_PURPOSE, code };
  // The code is consumed last, so that it stays usable while the user corrects idNumberSuffix.
  await verifyOneTimeCode(context, credentials);
  const [membership] = await selectMemberships(context.db, phone);
  const sessionContext = membership ? await enterCompany(context, membership.companyId) : context;
  await verifyPhoneOwner(sessionContext, { phone, idNumberSuffix });
  await consumeOneTimeCode(context, credentials);
  return createSession(sessionContext, { phone, userId: membership?.userId });
}

export async function signOut({ db, actor }) {
  await deleteSession(db, actor.tokenHash);
}
