import { ACTIVE_STAGES, NEXT_STAGES } from '@lingban/domain/recruiting/stages';
import { ConflictError, requireRecord } from '../../http/errors.js';
import { buildPage } from '../../http/pagination.js';
import { MANAGERS } from '../../http/roles.js';
import { describeChanges, recordAuditEntry } from '../audit/audit.service.js';
import { buildNameSearchKeys } from '../employees/nameSearchKeys.js';
import { attachUpload, deleteFiles, storeFiles, toFileUrl } from '../files/files.service.js';
import {
  findCandidate,
  findCandidateByPhone,
  insertCandidates,
  isResumeInUse,
  selectCandidatePage,
  updateCandidateRow,
  updateResume,
  updateStage,
} from './candidates.queries.js';

const RESUME_READERS = { roles: MANAGERS };

function addResumeUrl(candidate) {
  return { ...candidate, resumeUrl: toFileUrl(candidate.resumeFileId) };
}

function addSearchKeys(candidate) {
  const { namePinyin, nameInitials } = buildNameSearchKeys(candidate.name);
  const searchKeys = [candidate.name, namePinyin, nameInitials, candidate.phone];
  return { ...candidate, searchKeys: searchKeys.join('\n') };
}

/** `recordId` is always the candidate's, by which erasure finds the entry. */
export function recordCandidateChange(context, action, { id, name, positionTitle }, changes) {
  return recordAuditEntry(context, {
    action,
    recordType: 'candidate',
    recordId: id,
    recordName: `${name} · ${positionTitle}`,
    changes,
  });
}

export function buildCandidateNotification(kind, { id, name, positionTitle }) {
  return {
    kind,
    parameters: { name, positionTitle },
    target: { screen: 'Candidate', params: { candidateId: id } },
  };
}

export async function getCandidate({ db }, candidateId) {
  return addResumeUrl(requireRecord(await findCandidate(db, candidateId)));
}

/** Serializes the company's changes of candidates, offers and interviews. Take it before the "employees" lock. */
export function lockRecruiting({ db }) {
  return db.acquireLock('recruiting');
}

export async function lockCandidate(context, candidateId) {
  await lockRecruiting(context);
  return getCandidate(context, candidateId);
}

export function assertCandidateActive({ name, stage }) {
  if (!ACTIVE_STAGES.includes(stage)) {
    throw new ConflictError(`candidate_already_${stage}`, { name });
  }
}

export async function listCandidates({ db }, { stage, ...query }) {
  const rows = await selectCandidatePage(db, {
    ...query,
    stages: stage === 'active' ? ACTIVE_STAGES : stage && [stage],
  });
  return buildPage(rows.map(addResumeUrl), query.limit, candidate => [candidate.sequenceId]);
}

/** Returns the new IDs. A phone that has already applied for the position is skipped. */
export async function createCandidates({ db }, candidates) {
  const rows = await insertCandidates(db, candidates.map(addSearchKeys));
  return rows.map(row => row.id);
}

/** `resume` is `{ name, mediaType, content }`. */
export async function storeResume(context, candidateId, resume) {
  const [file] = await storeFiles(context, [{ ...resume, readers: RESUME_READERS }]);
  await updateResume(context.db, candidateId, file.id);
}

async function attachResume(context, resumeUrl) {
  return resumeUrl ? (await attachUpload(context, resumeUrl, { readers: RESUME_READERS })).id : null;
}

async function assertPhoneUnused(db, positionId, phone) {
  const applicant = await findCandidateByPhone(db, positionId, phone);
  if (applicant) {
    throw new ConflictError('candidate_phone_taken', { name: applicant.name }, { field: 'phone' });
  }
}

export async function createCandidate(context, { resumeUrl, ...fields }) {
  await lockRecruiting(context);
  await assertPhoneUnused(context.db, fields.positionId, fields.phone);
  const resumeFileId = await attachResume(context, resumeUrl);
  const [candidateId] = await createCandidates(context, [{ ...fields, resumeFileId }]);
  const candidate = await getCandidate(context, candidateId);
  await recordCandidateChange(context, 'candidate_added', candidate);
  return candidate;
}

export async function updateCandidate(context, candidateId, fields) {
  const before = await lockCandidate(context, candidateId);
  const candidate = { ...before, ...fields };
  // The phone's owner can enter a hired candidate's bank account, so that phone is final.
  if (before.stage === 'hired') {
    throw new ConflictError('candidate_already_hired', { name: before.name });
  }
  if (candidate.phone !== before.phone) {
    await assertPhoneUnused(context.db, before.positionId, candidate.phone);
  }
  if (candidate.resumeUrl !== before.resumeUrl) {
    candidate.resumeFileId = await attachResume(context, candidate.resumeUrl);
  }
  await updateCandidateRow(context.db, addSearchKeys(candidate));
  if (before.resumeFileId && !(await isResumeInUse(context.db, before.resumeFileId))) {
    await deleteFiles(context, [before.resumeFileId]);
  }
  const changes = describeChanges(before, { phone: candidate.phone });
  await recordCandidateChange(context, 'candidate_updated', candidate, changes);
  return getCandidate(context, candidateId);
}

export function assertStageReachable(candidate, stage) {
  if (!NEXT_STAGES[candidate.stage].includes(stage)) {
    assertCandidateActive(candidate);
    throw new ConflictError('candidate_has_no_offer', { name: candidate.name });
  }
}

/** The caller holds the recruiting lock. `employeeId` belongs to the stage "hired" only. */
export async function recordStage(context, candidate, stage, employeeId = null) {
  if (stage === candidate.stage) {
    return;
  }
  await updateStage(context.db, candidate.id, { stage, employeeId });
  const changes = describeChanges(candidate, { stage });
  await recordCandidateChange(context, 'candidate_stage_changed', candidate, changes);
}
