import { describeChanges, recordAuditEntry } from '../audit/audit.service.js';
import { lockEmployee } from '../employees/employees.service.js';
import { eraseOptionalIdNumber, erasePayoutAccounts } from '../erasure/erasure.service.js';
import { notifyManagers } from '../notifications/notifications.service.js';
import {
  insertOnboardingConsents,
  markConsentWithdrawn,
  selectActiveConsents,
  upsertConsent,
} from './consents.queries.js';

export function listConsents({ db, actor }) {
  return selectActiveConsents(db, actor.userId);
}

export function grantConsent({ db, actor }, kind) {
  return upsertConsent(db, actor.userId, kind);
}

/** Copies the consents of a hired candidate's onboarding form to their user, who can then withdraw them. */
export async function copyOnboardingConsents({ db }, { userId, employeeId }) {
  await insertOnboardingConsents(db, { userId, employeeId });
}

async function withdrawPayoutAccounts(context) {
  const { actor } = context;
  const employee = actor.employeeId && (await lockEmployee(context, actor.employeeId));
  await erasePayoutAccounts(context, actor);
  if (employee) {
    await notifyManagers(context, {
      kind: 'payout_consent_withdrawn',
      parameters: { name: employee.name },
      target: { screen: 'EmployeeProfile', params: { employeeId: employee.id } },
    });
  }
}

/** The app reads no position without an active `location` consent, so that kind needs no erasure. */
export async function withdrawConsent(context, kind) {
  const { userId, employeeId } = context.actor;
  if ((await markConsentWithdrawn(context.db, userId, kind)) === 0) {
    return;
  }
  if (kind === 'payout_account') {
    await withdrawPayoutAccounts(context);
  }
  if (kind === 'id_number') {
    await eraseOptionalIdNumber(context, context.actor);
  }
  await recordAuditEntry(context, {
    action: 'consent_withdrawn',
    recordType: 'user',
    recordId: userId,
    employeeId,
    changes: describeChanges({}, { consentKind: kind }),
  });
}
