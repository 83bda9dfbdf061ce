import { maskAccount, maskIdentifier } from '@lingban/domain/identifiers/identifiers';
import { payeeProfileSchema } from '@lingban/domain/payments/schemas';
import { decryptField, encryptField, hashField } from '../../db/encryption.js';
import { ValidationError } from '../../http/errors.js';
import { parseInput } from '../../http/validation.js';
import { describeChanges, recordAuditEntry } from '../audit/audit.service.js';
import { enqueueSmsMessages } from '../sms/sms.service.js';
import { findPayeeProfile, upsertPayeeProfile } from './payeeProfiles.queries.js';

async function readOwnProfile({ db, config, actor }) {
  const row = (await findPayeeProfile(db, actor.userId)) ?? {};
  return {
    legalName: row.legalName ?? null,
    idType: row.idType ?? null,
    idNumber: decryptField(config, row.idNumberEncrypted),
    alipayAccount: decryptField(config, row.alipayAccountEncrypted),
    bankAccount: decryptField(config, row.bankAccountEncrypted),
    bankName: row.bankName ?? null,
  };
}

/** Returns the actor's profile with masked numbers. Every field is null until it is saved. */
export async function getPayeeProfile(context) {
  const profile = await readOwnProfile(context);
  return {
    ...profile,
    idNumber: profile.idNumber && maskIdentifier(profile.idNumber),
    alipayAccount: profile.alipayAccount && maskAccount(profile.alipayAccount),
    bankAccount: profile.bankAccount && maskAccount(profile.bankAccount),
  };
}

export async function savePayeeProfile(context, fields) {
  const { db, config, actor, language } = context;
  const storedProfile = await readOwnProfile(context);
  // The route could not check idNumber against an omitted idType.
  const idType = fields.idType ?? storedProfile.idType ?? 'resident_id';
  const input = parseInput(payeeProfileSchema, { ...fields, idType }, language);
  const changes = describeChanges(storedProfile, input);
  if (changes.idType && !input.idNumber) {
    throw new ValidationError('payee_id_number_required', {}, { field: 'idNumber' });
  }

  const profile = { ...storedProfile, ...input };
  await upsertPayeeProfile(db, actor.userId, {
    ...profile,
    idNumberEncrypted: encryptField(config, profile.idNumber),
    idNumberHash: hashField(config, profile.idNumber),
    alipayAccountEncrypted: encryptField(config, profile.alipayAccount),
    bankAccountEncrypted: encryptField(config, profile.bankAccount),
  });
  await recordAuditEntry(context, {
    action: 'payee_profile_saved',
    recordType: 'payee_profile',
    recordId: actor.userId,
    recordName: profile.legalName,
    changes,
  });
  if (storedProfile.legalName && (changes.alipayAccount || changes.bankAccount)) {
    await enqueueSmsMessages(context, [{ phone: actor.phone, messageKey: 'sms_payee_account_changed' }]);
  }
  return getPayeeProfile(context);
}
