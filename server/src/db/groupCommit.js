import cargoQueue from 'async/cargoQueue.js';
import sql from 'sql-template-tag';
import { RefusalError } from '../http/errors.js';
import { runInCompany } from './transaction.js';
import { waitForAll } from './waitForAll.js';

// With two transactions, Node calculates for one while PostgreSQL works for the other.
const MAX_TRANSACTION_COUNT = 2;
const MAX_GROUP_SIZE = 100;
// Below PostgreSQL's deadlock_timeout of 1 s, so that in a deadlock the group fails and the other transaction does not.
const SET_LOCK_TIMEOUT = sql`SET LOCAL lock_timeout = '200ms'`;

/**
 * Returns `commitItem(context, groupKey, item)`, which resolves with the item's result once it is committed. A
 * company's concurrent items with the same `groupKey` share one transaction. If it fails, each item is repeated in its
 * own, so no item fails because of another.
 * `storeItems(context, items)` is async, returns one result per item, and must be idempotent. The items are those of
 * several users, so its context has no `actor`.
 */
export function createGroupCommit(storeItems) {
  const queues = new Map();

  function commitSeparately({ context, item, resolve, reject }) {
    runInCompany(context, context.companyId, companyContext => storeItems(companyContext, [item]))
      .then(([result]) => resolve(result))
      .catch(reject);
  }

  async function commitTogether(tasks) {
    const [{ context }] = tasks;
    const items = tasks.map(task => task.item);
    try {
      const [, results] = await runInCompany(context, context.companyId, companyContext =>
        waitForAll([companyContext.db.executeStatement(SET_LOCK_TIMEOUT), storeItems(companyContext, items)]),
      );
      tasks.forEach((task, index) => task.resolve(results[index]));
    } catch (error) {
      if (!(error instanceof RefusalError)) {
        context.logger.warn(
          { err: error, itemCount: items.length },
          'Group commit failed; retrying each item',
        );
      }
      // Not awaited, so that an item that waits for a lock does not block the queue.
      tasks.forEach(commitSeparately);
    }
  }

  function getQueue(key) {
    if (!queues.has(key)) {
      const queue = cargoQueue(commitTogether, MAX_TRANSACTION_COUNT, MAX_GROUP_SIZE);
      queue.drain(() => queues.delete(key));
      queues.set(key, queue);
    }
    return queues.get(key);
  }

  return function commitItem({ pool, config, clock, logger, companyId }, groupKey, item) {
    const context = { pool, config, clock, logger, companyId };
    return new Promise((resolve, reject) => {
      getQueue(`${companyId} ${groupKey}`).push({ context, item, resolve, reject });
    });
  };
}
