import { randomBytes } from 'node:crypto';
import { DAY_MS } from '@lingban/domain/dates';
import { decryptField, hashField } from '../../db/encryption.js';
import { enterCompany } from '../../db/transaction.js';
import { requireRecord, ValidationError } from '../../http/errors.js';
import {
  assertSecretCorrect,
  consumeOneTimeCode,
  sendOneTimeCode,
  verifyOneTimeCode,
} from '../one-time-codes/oneTimeCodes.service.js';
import {
  deleteDeviceSessions,
  deletePhoneSessions,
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
  await insertSession(context.db, {
    tokenHash: hashField(context.config, token),
    previousTokenHash: context.actor?.tokenHash,
    phone,
    companyId,
    userId,
  });
  return { token, ...(await describeSession(context, { phone, userId })) };
}

/**
 * Enters the company of `membership`. Carriers recycle numbers, so after a long inactivity the result's
 * `requiredIdNumber` is the user's ID number, if one is on file.
 */
async function enterMembership(context, { companyId, userId, lastActiveAt }) {
  const companyContext = await enterCompany(context, companyId);
  const isInactive = context.now - lastActiveAt >= MAX_INACTIVITY_MS;
  const encryptedIdNumber = isInactive ? await findEncryptedIdNumber(context.db, userId) : null;
  return { companyContext, requiredIdNumber: decryptField(context.config, encryptedIdNumber) };
}

/** Whether `phone` has a user in the current company for whom an SMS code alone is not proof of identity. */
export async function needsIdNumberCheck(context, phone) {
  const memberships = await selectMemberships(context.db, phone);
  const membership = memberships.find(candidate => candidate.companyId === context.companyId);
  return Boolean(membership && (await enterMembership(context, membership)).requiredIdNumber);
}

async function verifyIdNumberSuffix(context, idNumber, { phone, idNumberSuffix }) {
  const field = 'idNumberSuffix';
  if (!idNumberSuffix) {
    throw new ValidationError('id_number_suffix_required', {}, { field });
  }
  const isCorrect = idNumber.endsWith(idNumberSuffix);
  await assertSecretCorrect(context, { phone, isCorrect, errorCode: 'id_number_suffix_incorrect', field });
}

async function createMembershipSession(context, membership, { phone, idNumberSuffix }) {
  const { companyContext, requiredIdNumber } = await enterMembership(context, membership);
  if (requiredIdNumber) {
    await verifyIdNumberSuffix(context, requiredIdNumber, { phone, idNumberSuffix });
  }
  return createSession(companyContext, { phone, userId: membership.userId });
}

export async function signIn(context, { phone, code, idNumberSuffix, isNewPhoneOwner }) {
  const credentials = { phone, purpose: SIGN_IN_PURPOSE, code };
  // The code is consumed last, so that it stays usable while the user corrects idNumberSuffix.
  await verifyOneTimeCode(context, credentials);
  const [membership] = isNewPhoneOwner ? [] : await selectMemberships(context.db, phone);
  const session = membership
    ? await createMembershipSession(context, membership, { phone, idNumberSuffix })
    : await createSession(context, { phone });
  await consumeOneTimeCode(context, credentials);
  return session;
}

/** Returns the memberships of the actor's phone. The transaction is left in the last one's company. */
export async function listMemberships(context) {
  const memberships = [];
  for (const membership of await selectMemberships(context.db, context.actor.phone)) {
    const { requiredIdNumber } = await enterMembership(context, membership);
    memberships.push({ ...membership, needsIdNumberSuffix: Boolean(requiredIdNumber) });
  }
  return memberships;
}

/** A company that needs the ID check may be that of the number's previous owner, so its name is masked. */
export async function listOwnCompanies(context) {
  const memberships = await listMemberships(context);
  return memberships.map(({ companyId, companyName, needsIdNumberSuffix }) => ({
    id: companyId,
    name: needsIdNumberSuffix ? `${[...companyName][0]}****` : companyName,
    needsIdNumberSuffix,
  }));
}

/** The actor's token stays valid, because the app sends that user's queued clock events with it. */
export async function switchCompany(context, { companyId, idNumberSuffix }) {
  const { phone } = context.actor;
  const memberships = await selectMemberships(context.db, phone);
  const membership = requireRecord(memberships.find(candidate => candidate.companyId === companyId));
  return createMembershipSession(context, membership, { phone, idNumberSuffix });
}

export async function signOut({ db, actor }) {
  await deleteDeviceSessions(db, actor);
}

export async function signOutEverywhere({ db, actor }) {
  await deletePhoneSessions(db, actor.phone);
}
