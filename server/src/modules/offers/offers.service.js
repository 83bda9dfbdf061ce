import { findIdNumberIssue } from '@lingban/domain/employees/schemas';
import { maskAccount, maskIdentifier } from '@lingban/domain/identifiers/identifiers';
import { decryptField, encryptField, hashField } from '../../db/encryption.js';
import { ConflictError, InvalidFieldsError } from '../../http/errors.js';
import { getAttendanceRule } from '../attendance-rules/attendanceRules.service.js';
import { describeChanges } from '../audit/audit.service.js';
import {
  assertCandidateActive,
  buildCandidateNotification,
  lockCandidate,
  recordCandidateChange,
  recordStage,
} from '../candidates/candidates.service.js';
import { sendCandidateSms } from '../candidates/candidateSms.service.js';
import { notifyManagers } from '../notifications/notifications.service.js';
import {
  clearOnboardingFields,
  deleteOffer,
  deleteOnboardingDetails,
  findOffer,
  findOnboardingDetails,
  insertOffer,
  updateOfferStatus,
  upsertOnboardingDetails,
} from './offers.queries.js';

/** Returns null unless the candidate's stage is "offer" or "hired". */
export async function getOffer({ db }, candidateId) {
  return (await findOffer(db, candidateId)) ?? null;
}

/** Replaces an earlier offer, so the candidate has to accept again. */
export async function sendOffer(context, candidateId, offer) {
  const { workerType, payBasis, baseSalary, hireDate, attendanceRuleId } = offer;
  const candidate = await lockCandidate(context, candidateId);
  assertCandidateActive(candidate);
  if (attendanceRuleId) {
    await getAttendanceRule(context, attendanceRuleId);
  }
  const previousOffer = await getOffer(context, candidateId);
  await deleteOffer(context.db, candidateId);
  await insertOffer(context.db, candidateId, offer);
  await recordStage(context, candidate, 'offer');
  await sendCandidateSms(context, candidate, previousOffer ? 'sms_offer_changed' : 'sms_offer_sent');
  const changes = describeChanges(previousOffer ?? {}, { workerType, payBasis, baseSalary, hireDate });
  await recordCandidateChange(context, 'offer_sent', candidate, changes);
  return getOffer(context, candidateId);
}

/** Also deletes the ID number and bank account, which were given for this offer only. */
export async function discardOffer({ db }, candidateId) {
  await deleteOffer(db, candidateId);
  await deleteOnboardingDetails(db, candidateId);
}

/** The caller holds the recruiting lock. Repeating a response changes nothing. */
export async function respondToOffer(context, candidate, { offerId, status }) {
  const offer = await getOffer(context, candidate.id);
  if (offer?.id === offerId && offer.status === status) {
    return;
  }
  if (offer?.id !== offerId || offer.status === 'declined' || candidate.stage !== 'offer') {
    throw new ConflictError('offer_changed');
  }
  await updateOfferStatus(context.db, offerId, status);
  if (status === 'declined') {
    await deleteOnboardingDetails(context.db, candidate.id);
  }
  await recordCandidateChange(context, `offer_${status}`, candidate);
  await notifyManagers(context, buildCandidateNotification(`offer_${status}`, candidate));
}

/** Returns the consent times with `fields`, which is null after hiring. Returns null if nothing was entered. */
export async function getUnmaskedOnboardingDetails({ db, config }, candidateId) {
  const row = await findOnboardingDetails(db, candidateId);
  if (!row) {
    return null;
  }
  const { fieldsEncrypted, ...consentTimes } = row;
  return { ...consentTimes, fields: JSON.parse(decryptField(config, fieldsEncrypted)) };
}

export async function getOnboardingDetails(context, candidateId) {
  const details = await getUnmaskedOnboardingDetails(context, candidateId);
  if (!details?.fields) {
    return details;
  }
  const { idNumber, bankAccount } = details.fields;
  const maskedNumbers = {
    idNumber: maskIdentifier(idNumber),
    bankAccount: bankAccount && maskAccount(bankAccount),
  };
  return { ...details, fields: { ...details.fields, ...maskedNumbers } };
}

/** Records `fields` with the time of each consent. The caller has checked the consents and the offer's acceptance. */
export async function storeOnboardingDetails(context, candidate, fields) {
  const { db, config, language } = context;
  const { hireDate } = await getOffer(context, candidate.id);
  const idNumberIssue = findIdNumberIssue({ ...fields, hireDate });
  if (idNumberIssue) {
    throw new InvalidFieldsError({ idNumber: idNumberIssue[language] });
  }
  await upsertOnboardingDetails(db, candidate.id, {
    fieldsEncrypted: encryptField(config, JSON.stringify(fields)),
    idNumberHash: hashField(config, fields.idNumber),
    hasBankAccount: Boolean(fields.bankAccount),
  });
  await recordCandidateChange(context, 'onboarding_details_entered', candidate);
  await notifyManagers(context, buildCandidateNotification('onboarding_details_entered', candidate));
}

/** Call it once the employee record holds the details. An unanswered offer counts as accepted in person. */
export async function completeOffer(context, candidateId) {
  const offer = await getOffer(context, candidateId);
  if (offer.status === 'sent') {
    await updateOfferStatus(context.db, offer.id, 'accepted');
  }
  await clearOnboardingFields(context.db, candidateId);
}
