import { enterCompany } from '../../db/transaction.js';
import { recordAuditEntry } from '../audit/audit.service.js';
import { createSession } from '../auth/auth.service.js';
import { createUser } from '../users/users.service.js';
import { findCurrentCompany, insertCompany } from './companies.queries.js';

export function getCompany({ db }) {
  return findCurrentCompany(db);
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
