// A cache's source tables are declared with add_cache_sources in the migrations. Every cache expires at midnight,
// because statuses follow from dates.
import { addDays, toInstant } from '@lingban/domain/dates';
import { deleteInvalidations, findCache, upsertCache } from './caches.queries.js';

// With more employees, filtering by their IDs takes longer than reading the whole company.
const MAX_PARTIAL_REFRESH_SIZE = 1000;

function isCacheCurrent(cache) {
  return Boolean(cache) && !cache.isInvalidated;
}

function storeCache({ db, today }, cacheName, { value, expiresAt }) {
  const midnight = toInstant(addDays(today, 1));
  return upsertCache(db, cacheName, {
    value,
    validFrom: toInstant(today),
    expiresAt: expiresAt && expiresAt < midnight ? expiresAt : midnight,
  });
}

/** Returns the JSON result of `calculateValue()`, which runs only if a source table has changed. */
export async function getCachedValue(context, cacheName, calculateValue) {
  const { db } = context;
  const cache = await findCache(db, cacheName);
  if (isCacheCurrent(cache)) {
    return cache.value;
  }
  // Waiting for another transaction's refresh could deadlock with the locks that the caller holds.
  if (!(await db.tryAcquireLock(cacheName))) {
    return calculateValue();
  }
  // Deleted first, so that a change that commits during the calculation keeps its invalidation.
  await deleteInvalidations(db, cacheName);
  const value = await calculateValue();
  await storeCache(context, cacheName, { value });
  return value;
}

/**
 * Updates a cache that has a table of its own. The caller holds no other lock.
 * `replaceRows(employeeIds)` replaces the rows of those employees, or all rows if `employeeIds` is undefined, and
 * returns `{ expiresAt }`.
 */
export async function refreshCachedRows(context, cacheName, replaceRows) {
  const { db } = context;
  if (isCacheCurrent(await findCache(db, cacheName))) {
    return;
  }
  await db.acquireLock(cacheName);
  const cache = await findCache(db, cacheName);
  if (isCacheCurrent(cache)) {
    return;
  }
  const employeeIds = await deleteInvalidations(db, cacheName);
  const isPartialRefresh =
    Boolean(cache) && !employeeIds.includes(null) && employeeIds.length <= MAX_PARTIAL_REFRESH_SIZE;
  await storeCache(context, cacheName, await replaceRows(isPartialRefresh ? employeeIds : undefined));
}
