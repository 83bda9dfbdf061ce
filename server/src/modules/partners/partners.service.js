import { randomUUID } from 'node:crypto';
import { maskAccount } from '@lingban/domain/identifiers/identifiers';
import { decryptField, encryptField } from '../../db/encryption.js';
import { ConflictError, requireRecord } from '../../http/errors.js';
import { describeChanges, recordAuditEntry } from '../audit/audit.service.js';
import {
  deletePartnerRow,
  findPartner,
  findPartnerIdByName,
  selectPartners,
  upsertPartner,
} from './partners.queries.js';

function decryptPartner(config, { bankAccountEncrypted, alipayAccountEncrypted, ...partner }) {
  return {
    ...partner,
    bankAccount: decryptField(config, bankAccountEncrypted),
    alipayAccount: decryptField(config, alipayAccountEncrypted),
  };
}

function maskPartner({ bankAccount, alipayAccount, ...partner }) {
  return {
    ...partner,
    bankAccount: bankAccount && maskAccount(bankAccount),
    alipayAccount: alipayAccount && maskAccount(alipayAccount),
  };
}

function auditPartner(context, action, { id, name }, changes) {
  return recordAuditEntry(context, {
    action,
    recordType: 'partner',
    recordId: id,
    recordName: name,
    changes,
  });
}

async function getUnmaskedPartner({ db, config }, partnerId) {
  return decryptPartner(config, requireRecord(await findPartner(db, partnerId)));
}

export async function getPartner(context, partnerId) {
  return maskPartner(await getUnmaskedPartner(context, partnerId));
}

export async function listPartners({ db, config }) {
  return (await selectPartners(db)).map(row => maskPartner(decryptPartner(config, row)));
}

async function storePartner({ db, config }, partner) {
  const namesakeId = await findPartnerIdByName(db, partner.name);
  if (namesakeId && namesakeId !== partner.id) {
    throw new ConflictError('partner_name_taken', { name: partner.name }, { field: 'name' });
  }
  await upsertPartner(db, {
    ...partner,
    bankAccountEncrypted: encryptField(config, partner.bankAccount),
    alipayAccountEncrypted: encryptField(config, partner.alipayAccount),
  });
}

export async function createPartner(context, fields) {
  const partner = { ...fields, id: randomUUID() };
  await storePartner(context, partner);
  await auditPartner(context, 'partner_created', partner);
  return getPartner(context, partner.id);
}

export async function updatePartner(context, partnerId, fields) {
  await context.db.acquireLock('partners');
  const before = await getUnmaskedPartner(context, partnerId);
  const partner = { ...before, ...fields };
  await storePartner(context, partner);
  await auditPartner(context, 'partner_updated', partner, describeChanges(before, fields));
  return getPartner(context, partnerId);
}

/** Foreign keys refuse the deletion while an employee, a gig task or a payment refers to the partner. */
export async function deletePartner(context, partnerId) {
  await context.db.acquireLock('partners');
  const partner = await getPartner(context, partnerId);
  await deletePartnerRow(context.db, partnerId);
  await auditPartner(context, 'partner_deleted', partner);
}
