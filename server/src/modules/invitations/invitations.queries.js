import sql from 'sql-template-tag';

export function deleteInvitationsByInvitee(db, phones, employeeIds) {
  return db.executeStatement(sql`
    DELETE FROM invitations
    WHERE phone = ANY (${phones}) OR employee_id = ANY (${employeeIds})
  `);
}

export function insertInvitations(db, createdBy, invitations) {
  return db.executeStatement(sql`
    INSERT INTO invitations (id, phone, name, role, employee_id, code_encrypted, expires_at, created_by)
    SELECT invitation.*, ${createdBy}
    FROM json_to_recordset(${JSON.stringify(invitations)}) AS invitation (
      id uuid, phone text, name text, role text, "employeeId" uuid, "codeEncrypted" text, "expiresAt" timestamptz
    )
  `);
}

/** Deletes and returns the invitation, if it is for `phone` and has not expired. */
export function consumeInvitation(db, invitationId, phone) {
  return db.queryRow(sql`
    DELETE FROM invitations
    USING users inviter
    WHERE invitations.id = ${invitationId}
      AND invitations.phone = ${phone}
      AND invitations.expires_at > business_now()
      AND inviter.id = invitations.created_by
    RETURNING invitations.phone, invitations.name, invitations.role, invitations.employee_id,
      inviter.role AS inviter_role
  `);
}
