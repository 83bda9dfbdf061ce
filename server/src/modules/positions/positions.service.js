import { randomUUID } from 'node:crypto';
import { indexBy } from '@lingban/domain/collections';
import { CANDIDATE_STAGES } from '@lingban/domain/recruiting/stages';
import { NotFoundError, requireRecord } from '../../http/errors.js';
import { buildPage } from '../../http/pagination.js';
import { describeChanges, recordAuditEntry } from '../audit/audit.service.js';
import { getCachedValue } from '../caches/caches.service.js';
import { createLinkCodes, resolveLinkCode } from '../link-codes/linkCodes.service.js';
import { findPosition, selectPositionPage, selectStageCounts, upsertPosition } from './positions.queries.js';

const LINK_KIND = 'position';
const ZERO_STAGE_COUNTS = Object.fromEntries(CANDIDATE_STAGES.map(stage => [stage, 0]));

function addApplicationUrl(config, position) {
  const applicationPath = `/apply/${position.applicationCode}`;
  return { ...position, applicationPath, applicationUrl: config.publicBaseUrl + applicationPath };
}

async function addStageCounts(context, positions) {
  const rows = await getCachedValue(context, 'stage_counts', () => selectStageCounts(context.db));
  const rowsByPositionId = indexBy(rows, row => row.positionId);
  return positions.map(position => ({
    ...position,
    stageCounts: { ...ZERO_STAGE_COUNTS, ...rowsByPositionId.get(position.id)?.stageCounts },
  }));
}

function pickAuditedFields({ title, departmentName, openings, description, referralReward, status }) {
  return { title, departmentName, openings, description, referralReward, positionStatus: status };
}

function recordPositionChange(context, action, before, after) {
  return recordAuditEntry(context, {
    action,
    recordType: 'position',
    recordId: after.id,
    recordName: after.title,
    changes: describeChanges(pickAuditedFields(before), pickAuditedFields(after)),
  });
}

export async function getPosition({ db, config }, positionId) {
  return addApplicationUrl(config, requireRecord(await findPosition(db, positionId)));
}

export async function getPositionWithCounts(context, positionId) {
  const [position] = await addStageCounts(context, [await getPosition(context, positionId)]);
  return position;
}

export async function listPositions(context, query) {
  const rows = await addStageCounts(context, await selectPositionPage(context.db, query));
  const positions = rows.map(row => addApplicationUrl(context.config, row));
  return buildPage(positions, query.limit, position => [position.sequenceId]);
}

/** Enters the company of a QR code's position, and returns `{ companyContext, position }`. */
export async function resolveApplicationCode(context, code) {
  const link = await resolveLinkCode(context, LINK_KIND, code);
  if (!link) {
    throw new NotFoundError('application_link_invalid');
  }
  const { companyContext, recordId } = link;
  return { companyContext, position: await getPosition(companyContext, recordId) };
}

export async function createPosition(context, fields) {
  const id = randomUUID();
  const [applicationCode] = await createLinkCodes(context, LINK_KIND, [id]);
  await upsertPosition(context.db, { ...fields, id, status: 'open', applicationCode });
  const position = await getPositionWithCounts(context, id);
  await recordPositionChange(context, 'position_created', {}, position);
  return position;
}

export async function updatePosition(context, positionId, fields) {
  await context.db.acquireLock('positions');
  const before = await getPosition(context, positionId);
  await upsertPosition(context.db, { ...before, ...fields });
  const position = await getPositionWithCounts(context, positionId);
  await recordPositionChange(context, 'position_updated', before, position);
  return position;
}
