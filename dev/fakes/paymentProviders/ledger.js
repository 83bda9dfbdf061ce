// The fake providers' records are in the development database, so they survive a restart and every server
// process on that database sees the same providers.
const SCHEMA = `
  SELECT pg_advisory_xact_lock(hashtext('fake_providers'));
  CREATE SCHEMA IF NOT EXISTS fake_providers;
  CREATE TABLE IF NOT EXISTS fake_providers.behaviors (account text PRIMARY KEY, behavior text NOT NULL);
  CREATE TABLE IF NOT EXISTS fake_providers.transfers (
    number text PRIMARY KEY,
    sequence bigint GENERATED ALWAYS AS IDENTITY (START WITH 20260000000001),
    account text NOT NULL,
    amount numeric(14, 2) NOT NULL,
    state text NOT NULL CHECK (state IN ('processing', 'paid', 'failed', 'returned'))
  );
`;

export const ACCOUNT_BEHAVIORS = ['succeed', 'refuse', 'timeout', 'drop_response'];

export async function createLedger(pool) {
  await pool.query(SCHEMA);

  async function getBehavior(account) {
    const { rows } = await pool.query('SELECT behavior FROM fake_providers.behaviors WHERE account = $1', [
      account,
    ]);
    return rows[0]?.behavior ?? 'succeed';
  }

  async function setBehavior(account, behavior) {
    await pool.query(
      'INSERT INTO fake_providers.behaviors VALUES ($1, $2) ON CONFLICT (account) DO UPDATE SET behavior = $2',
      [account, behavior],
    );
  }

  async function findTransfer(number) {
    const { rows } = await pool.query('SELECT * FROM fake_providers.transfers WHERE number = $1', [number]);
    return rows[0];
  }

  /** Like the real providers, returns the first transfer when its number is sent again. */
  async function createTransfer({ number, account, amount, state }) {
    const { rows } = await pool.query(
      `INSERT INTO fake_providers.transfers (number, account, amount, state) VALUES ($1, $2, $3, $4)
       ON CONFLICT (number) DO UPDATE SET number = excluded.number
       RETURNING *`,
      [number, account, amount, state],
    );
    return rows[0];
  }

  /** Moves the transfers to `account`, or to any account without one, between two states. */
  async function changeTransferStates({ account, from, to }) {
    const { rowCount } = await pool.query(
      'UPDATE fake_providers.transfers SET state = $3 WHERE account = coalesce($1, account) AND state = $2',
      [account, from, to],
    );
    return rowCount;
  }

  /** Returns the money that payees hold, oldest first. */
  async function listPaidTransfers() {
    const { rows } = await pool.query(
      `SELECT account, amount FROM fake_providers.transfers WHERE state = 'paid' ORDER BY sequence`,
    );
    return rows;
  }

  return { getBehavior, setBehavior, findTransfer, createTransfer, changeTransferStates, listPaidTransfers };
}
