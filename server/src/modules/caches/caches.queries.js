import sql from 'sql-template-tag';

/** Returns `{ value, isInvalidated }`, or undefined if the cache is empty or has expired. */
export function findCache(db, cacheName) {
  return db.prepared.queryRow(sql`
    SELECT value, EXISTS (SELECT FROM cache_invalidations WHERE cache_name = ${cacheName}) AS is_invalidated
    FROM caches
    WHERE name = ${cacheName} AND validity @> business_now()
  `);
}

/** Returns the distinct employee IDs of the deleted rows, where null stands for the whole cache. */
export function deleteInvalidations(db, cacheName) {
  return db.prepared.queryValue(sql`
    WITH deleted AS (DELETE FROM cache_invalidations WHERE cache_name = ${cacheName} RETURNING employee_id)
    SELECT coalesce(json_agg(DISTINCT employee_id), '[]') FROM deleted
  `);
}

export function upsertCache(db, cacheName, { value, validFrom, expiresAt }) {
  return db.prepared.executeStatement(sql`
    INSERT INTO caches (name, validity, value)
    VALUES (${cacheName}, tstzrange(${validFrom}, ${expiresAt}), ${JSON.stringify(value)})
    ON CONFLICT (company_id, name) DO UPDATE SET validity = excluded.validity, value = excluded.value
  `);
}
