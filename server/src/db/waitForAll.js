/**
 * Promise.all for the work of one transaction, whose statements are pipelined in the order of their calls.
 * It rejects only once every promise has settled, so that no statement is sent after the transaction has ended.
 */
export async function waitForAll(promises) {
  const results = Promise.all(promises);
  await Promise.allSettled([results, ...promises]);
  return results;
}
