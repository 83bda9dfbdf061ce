// A candidate has no account. An SMS code opens a short session for one application.
import { randomBytes } from 'node:crypto';
import { HOUR_MS } from '@lingban/domain/dates';
import { hashField } from '../../db/encryption.js';
import { NotFoundError } from '../../http/errors.js';
import { consumeOneTimeCode, sendOneTimeCode } from '../one-time-codes/oneTimeCodes.service.js';
import { findCandidateByPhone, findCandidateBySession, updateSession } from './candidates.queries.js';

const SESSION_LIFETIME_MS = 2 * HOUR_MS;

function buildCodePurpose(positionId) {
  return `application:${positionId}`;
}

/** Sends a code whether or not `phone` has applied, so that no response or limit reveals an application. */
export function sendCandidateCode(context, positionId, phone) {
  return sendOneTimeCode(context, {
    phone,
    purpose: buildCodePurpose(positionId),
    messageKey: 'sms_candidate_code',
  });
}

/** Returns the session's token. */
export async function createCandidateSession(context, positionId, { phone, code }) {
  await consumeOneTimeCode(context, { phone, purpose: buildCodePurpose(positionId), code });
  const candidate = await findCandidateByPhone(context.db, positionId, phone);
  if (!candidate) {
    throw new NotFoundError('application_not_found');
  }
  const token = randomBytes(32).toString('base64url');
  await updateSession(context.db, candidate.id, {
    tokenHash: hashField(context.config, token),
    expiresAt: new Date(context.now.getTime() + SESSION_LIFETIME_MS),
  });
  return token;
}

/** Returns undefined for a missing, unknown or expired `token`. */
export function findSessionCandidate({ db, config }, positionId, token) {
  return findCandidateBySession(db, positionId, hashField(config, token));
}

export async function endCandidateSession({ db }, candidateId) {
  await updateSession(db, candidateId, { tokenHash: null, expiresAt: null });
}
