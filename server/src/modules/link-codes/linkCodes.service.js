import { randomInt } from 'node:crypto';
import { hashField } from '../../db/encryption.js';
import { enterCompany } from '../../db/transaction.js';
import { findLinkCode, insertLinkCodes } from './linkCodes.queries.js';

// 32 characters, without 0, 1, I and O, which are mistyped as each other.
const CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

function generateCode(length) {
  return Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}

/** Returns one new code per record ID. Only hashes are stored here, so the caller stores a code that it shows again. */
export async function createLinkCodes({ db, config }, kind, recordIds, codeLength = 16) {
  const codes = recordIds.map(() => generateCode(codeLength));
  await insertLinkCodes(
    db,
    codes.map(code => hashField(config, `${kind}:${code}`)),
    recordIds,
  );
  return codes;
}

/** Enters the code's company and returns `{ companyContext, recordId }`, or undefined for an unknown code. */
export async function resolveLinkCode(context, kind, code) {
  const linkCode = await findLinkCode(context.db, hashField(context.config, `${kind}:${code}`));
  return (
    linkCode && {
      companyContext: await enterCompany(context, linkCode.companyId),
      recordId: linkCode.recordId,
    }
  );
}
