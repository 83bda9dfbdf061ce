import { NotFoundError } from '../../http/errors.js';
import { getCompany } from '../companies/companies.service.js';
import { resolveLinkCode } from '../link-codes/linkCodes.service.js';
import { findVerification } from './documents.queries.js';

/** Anyone with the code may read the result, so it omits the title and the void reason, which HR typed. */
export async function getVerification(context, code) {
  const link = await resolveLinkCode(context, 'document', code);
  if (!link) {
    throw new NotFoundError('verification_code_unknown');
  }
  const company = await getCompany(link.companyContext);
  // Withdrawing a document clears its code, and sending it again creates another.
  const verification = (await findVerification(context.db, link.recordId, code)) ?? { status: 'withdrawn' };
  return { ...verification, code, companyName: company.name };
}
