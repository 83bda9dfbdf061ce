// Erasure spans every module's tables, so this module writes to them directly.
import { DAY_MS } from '@lingban/domain/dates';
import { maskIdentifier } from '@lingban/domain/identifiers/identifiers';
import { REJECTED_CANDIDATE_RETENTION_DAYS } from '@lingban/domain/privacy/retention';
import { ConflictError } from '../../http/errors.js';
import { translateMessage } from '../../i18n/translate.js';
import { recordAuditEntry } from '../audit/audit.service.js';
import { lockCandidate, lockRecruiting } from '../candidates/candidates.service.js';
import { getCompany } from '../companies/companies.service.js';
import { buildNameSearchKeys } from '../employees/nameSearchKeys.js';
import { deleteFiles, deleteUnattachedUploads } from '../files/files.service.js';
import {
  deleteCandidate,
  deleteCandidatesRejectedBefore,
  deleteHiredCandidates,
  deleteOrphanedReferrals,
} from './candidateErasure.queries.js';
import {
  clearAccount,
  clearAuditEntries,
  clearContactDetails,
  clearGigRecords,
  clearPayoutAccounts,
  clearPayRecords,
  deleteAttendanceRecords,
  deleteDocuments,
  deleteUnpaidPayeeProfile,
  enableErasure,
  replaceNames,
} from './erasure.queries.js';

function collectIds(accounts) {
  return {
    userIds: accounts.map(account => account.userId),
    employeeIds: accounts.map(account => account.employeeId).filter(Boolean),
  };
}

async function eraseContactDetails(context, people) {
  await clearContactDetails(context.db, people);
  await clearPayoutAccounts(context.db, people);
  await deleteFiles(context, await deleteHiredCandidates(context.db, people));
}

async function eraseDocuments(context, people) {
  await deleteFiles(context, await deleteDocuments(context.db, people));
}

async function eraseAttendance(context, people) {
  await deleteAttendanceRecords(context.db, people);
  await deleteFiles(context, await clearGigRecords(context.db, people));
}

async function erasePayRecords({ db }, people) {
  await clearPayRecords(db, people);
}

async function eraseNames(context, people) {
  const company = await getCompany(context);
  const name = translateMessage(company.language, 'closed_account_name');
  await clearAuditEntries(context.db, people);
  await replaceNames(context.db, people, { name, ...buildNameSearchKeys(name) });
}

const CATEGORY_ERASERS = {
  contact: eraseContactDetails,
  documents: eraseDocuments,
  attendance: eraseAttendance,
  pay: erasePayRecords,
  name: eraseNames,
};

/** Erases one of RETENTION_CATEGORIES for each `{ userId, employeeId }` of `accounts`. */
export async function eraseCategory(context, category, accounts) {
  if (accounts.length > 0) {
    await enableErasure(context.db);
    await CATEGORY_ERASERS[category](context, collectIds(accounts));
  }
}

/** Erases the data of a removed user that no retention period covers. */
export async function eraseAccount(context, { userId, employeeId, phone }) {
  await clearAccount(context.db, { userId, employeeId, phone, fallbackName: maskIdentifier(phone) });
  await deleteUnattachedUploads(context, { uploadedBy: userId });
}

export async function erasePayoutAccounts({ db }, account) {
  await clearPayoutAccounts(db, collectIds([account]));
}

/** The ID number of an employee, or of anyone who has a payment, is required by law and stays. */
export async function eraseOptionalIdNumber({ db }, { userId }) {
  await deleteUnpaidPayeeProfile(db, userId);
}

/** `deleteRows(db)` deletes the candidates, and returns the IDs of their files. */
async function eraseCandidates(context, deleteRows) {
  await enableErasure(context.db);
  await deleteFiles(context, await deleteRows(context.db));
  await deleteOrphanedReferrals(context.db);
}

export async function eraseRejectedCandidates(context) {
  const rejectedBefore = new Date(context.now - REJECTED_CANDIDATE_RETENTION_DAYS * DAY_MS);
  await lockRecruiting(context);
  await eraseCandidates(context, db => deleteCandidatesRejectedBefore(db, rejectedBefore));
}

export async function eraseCandidate(context, candidateId) {
  const { stage, positionTitle } = await lockCandidate(context, candidateId);
  if (stage !== 'rejected') {
    throw new ConflictError('candidate_not_erasable');
  }
  await eraseCandidates(context, db => deleteCandidate(db, candidateId));
  await recordAuditEntry(context, {
    action: 'candidate_erased',
    recordType: 'candidate',
    recordName: positionTitle,
  });
}
