import sql from 'sql-template-tag';

/** Returns the IDs of the résumé files to delete. Offers, interviews and onboarding details cascade. */
function deleteCandidates(db, condition) {
  return db.queryValue(sql`
    WITH deleted AS (
      DELETE FROM candidates WHERE ${condition} RETURNING id, resume_file_id
    ), deleted_notifications AS (
      DELETE FROM notifications
      WHERE EXISTS (SELECT FROM deleted) AND (
        target #>> '{params,candidateId}' IN (SELECT id::text FROM deleted)
        OR target #>> '{params,interviewId}' IN (
          SELECT id::text FROM interviews WHERE candidate_id IN (SELECT id FROM deleted)
        )
      )
    ), cleared_entries AS (
      UPDATE audit_entries SET record_name = NULL, changes = '{}'
      WHERE EXISTS (SELECT FROM deleted) AND record_id IN (SELECT id FROM deleted)
    )
    SELECT ARRAY(
      SELECT resume_file_id FROM deleted WHERE resume_file_id IS NOT NULL
      EXCEPT
      SELECT resume_file_id FROM candidates WHERE id NOT IN (SELECT id FROM deleted)
    )
  `);
}

export function deleteCandidate(db, candidateId) {
  return deleteCandidates(db, sql`id = ${candidateId}`);
}

export function deleteCandidatesRejectedBefore(db, instant) {
  return deleteCandidates(db, sql`stage = 'rejected' AND stage_changed_at < ${instant}`);
}

/** Keeps an application whose referral reward is earned but not approved, because the reward derives from it. */
export function deleteHiredCandidates(db, { employeeIds }) {
  return deleteCandidates(
    db,
    sql`employee_id = ANY (${employeeIds}) AND NOT EXISTS (
      SELECT FROM referral_statuses
      WHERE candidate_id = candidates.id AND reward_status = 'earned' AND fee_status IS NULL
    )`,
  );
}

/** Deletes the phone hash of each referred person who has no application, user or reward any more. */
export function deleteOrphanedReferrals(db) {
  return db.executeStatement(sql`
    DELETE FROM referrals
    WHERE user_id IS NULL
      AND NOT EXISTS (SELECT FROM referral_applications WHERE referral_id = referrals.id)
      AND NOT EXISTS (SELECT FROM service_fees WHERE id = referrals.id)
  `);
}
