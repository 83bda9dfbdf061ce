import sql from 'sql-template-tag';

export function findWechatLink(db, userId, appId) {
  return db.queryRow(sql`SELECT linked_at FROM wechat_links WHERE user_id = ${userId} AND app_id = ${appId}`);
}

export function upsertWechatLink(db, { userId, appId, openIdEncrypted }) {
  return db.executeStatement(sql`
    INSERT INTO wechat_links (user_id, app_id, open_id_encrypted) VALUES (${userId}, ${appId}, ${openIdEncrypted})
    ON CONFLICT (company_id, user_id) DO UPDATE
    SET app_id = excluded.app_id, open_id_encrypted = excluded.open_id_encrypted, linked_at = excluded.linked_at
  `);
}

export function deleteWechatLink(db, userId) {
  return db.executeStatement(sql`DELETE FROM wechat_links WHERE user_id = ${userId}`);
}

/** Returns the request's ID. It replaces the user's earlier request, whose link then stops working. */
export function upsertLinkRequest(db, userId, expiresAt) {
  return db.queryValue(sql`
    INSERT INTO wechat_link_requests (user_id, expires_at) VALUES (${userId}, ${expiresAt})
    ON CONFLICT (company_id, user_id) DO UPDATE SET id = excluded.id, status = 'open', expires_at = excluded.expires_at
    RETURNING id
  `);
}

export function findUnexpiredLinkRequest(db, requestId) {
  return db.queryRow(sql`
    SELECT request.id, request.status, request.user_id, users.employee_id, users.phone,
      user_names.name AS user_name, company.name AS company_name
    FROM wechat_link_requests request
    JOIN users ON users.id = request.user_id AND users.removed_at IS NULL
    JOIN user_names ON user_names.user_id = request.user_id
    JOIN companies company ON company.id = request.company_id
    WHERE request.id = ${requestId} AND request.expires_at > business_now()
  `);
}

/** Returns 0 if the request has already linked an account. */
export function updateLinkRequestStatus(db, requestId, status) {
  return db.executeStatement(sql`
    UPDATE wechat_link_requests SET status = ${status} WHERE id = ${requestId} AND status <> 'linked'
  `);
}
