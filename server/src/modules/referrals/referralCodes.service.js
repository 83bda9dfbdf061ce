import { randomUUID } from 'node:crypto';
import { NotFoundError } from '../../http/errors.js';
import { createLinkCodes, resolveLinkCode } from '../link-codes/linkCodes.service.js';
import { getPoolAccess, requireParticipant } from '../talent-pool/talentPool.service.js';
import { findCodeByUser, findCodeOwner, insertCode } from './referralCodes.queries.js';

const LINK_KIND = 'referral';

function buildReferralPath(code) {
  return `/refer/${code}`;
}

async function createCode(context, userId) {
  const id = randomUUID();
  const [code] = await createLinkCodes(context, LINK_KIND, [id]);
  await insertCode(context.db, { id, userId, code });
  return code;
}

async function getReferralLink(context, userId) {
  await context.db.acquireLock(`referral_code:${userId}`);
  const code = (await findCodeByUser(context.db, userId)) ?? (await createCode(context, userId));
  return { code, url: context.config.publicBaseUrl + buildReferralPath(code) };
}

export async function getPersonalLink(context) {
  await requireParticipant(context);
  return getReferralLink(context, context.actor.userId);
}

/** Returns the link that HR sends, which credits nobody. */
export function getCompanyLink(context) {
  return getReferralLink(context, null);
}

/** Enters the code's company. Returns `{ companyContext, link: { path, referrerUserId, referrerName } }`. */
export async function resolveReferralCode(context, code) {
  const linkCode = await resolveLinkCode(context, LINK_KIND, code);
  const owner = linkCode && (await findCodeOwner(context.db, linkCode.recordId));
  if (!owner || (owner.userId && !(await getPoolAccess(context, owner.userId)).isParticipant)) {
    throw new NotFoundError('referral_link_invalid');
  }
  return {
    companyContext: linkCode.companyContext,
    link: { path: buildReferralPath(code), referrerUserId: owner.userId, referrerName: owner.name },
  };
}
