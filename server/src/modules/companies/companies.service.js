import { enterCompany } from '../../db/transaction.js';
import { describeChanges, recordAuditEntry } from '../audit/audit.service.js';
import { createSession } from '../auth/auth.service.js';
import { createUser } from '../users/users.service.js';
import { findCurrentCompany, insertCompany, updateCurrentCompany } from './companies.queries.js';

export function getCompany({ db }) {
  return findCurrentCompany(db);
}

/** The language of a text that is stored for others to read, such as a payment's title. */
export async function getCompanyLanguage(context) {
  return (await getCompany(context)).language;
}

/** Returns a session for the caller as the Admin of the new company. */
export async function createCompany(context, company) {
  const { phone } = context.actor;
  const companyId = await insertCompany(context.db, { ...company, language: context.language });
  const companyContext = await enterCompany(context, companyId);
  const userId = await createUser(companyContext, { phone, role: 'admin' });
  await recordAuditEntry(
    { ...companyContext, actor: { userId } },
    { action: 'company_created', recordType: 'company', recordId: companyId, recordName: company.name },
  );
  return createSession(companyContext, { phone, userId });
}

export async function updateCompany(context, settings) {
  await context.db.acquireLock('company');
  const company = await getCompany(context);
  const updatedCompany = { ...company, ...settings };
  await updateCurrentCompany(context.db, updatedCompany);
  await recordAuditEntry(context, {
    action: 'company_updated',
    recordType: 'company',
    recordId: company.id,
    recordName: updatedCompany.name,
    changes: describeChanges(company, settings),
  });
  return updatedCompany;
}
