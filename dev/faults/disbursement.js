import { generatePhone } from '../testing/fictionalData.js';
import { approveRun, createSimpleRates, listRunLines } from '../testing/payrollBuilders.js';
import { waitUntil } from '../testing/waitUntil.js';

const LINE_COUNT = 200;
const TRANSFER_COUNT_AT_FAULT = 20;
// The provider pays every tenth account and then drops the response.
const DROPPED_RESPONSE_INTERVAL = 10;
// reconcile-payments runs once a minute.
const RECOVERY_TIMEOUT_MS = 150_000;

async function createApprovedRun(backend, month) {
  const admin = await backend.createCompany();
  await admin.post('/dev/payment-credentials');
  await createSimpleRates(admin);
  const accountsByEmployeeId = new Map();
  for (let index = 0; index < LINE_COUNT; index += 1) {
    const alipayAccount = generatePhone();
    const employee = await backend.createEmployee(admin, { alipayAccount, baseSalary: 8000 + index });
    accountsByEmployeeId.set(employee.id, alipayAccount);
    if (index % DROPPED_RESPONSE_INTERVAL === 0) {
      await backend.paymentProviders.ledger.setBehavior(alipayAccount, 'drop_response');
    }
  }
  const run = await approveRun(admin, await admin.post('/payroll-runs', { month }));
  return { admin, run, accountsByEmployeeId };
}

/** Each server has its own fake provider, so the one that last wrote to the ledger is running the job. */
export function findPayingServerName({ backend }) {
  return waitUntil(
    async () => {
      const { rows } = await backend.dependencies.pool.query(`
        SELECT application_name
        FROM pg_stat_activity
        WHERE datname = current_database() AND query LIKE 'INSERT INTO fake_providers.transfers%'
        ORDER BY query_start DESC
      `);
      return rows[0]?.application_name;
    },
    { intervalMs: 1 },
  );
}

/** Pays a run through Alipay, calls `injectFault` part of the way through, and waits for the servers to recover. */
export async function runDisbursement({ backend, servers }, month, injectFault) {
  const { ledger } = backend.paymentProviders;
  const { admin, run, accountsByEmployeeId } = await createApprovedRun(backend, month);
  const earlierTransferCount = (await ledger.listPaidTransfers()).length;
  const listTransfers = async () => (await ledger.listPaidTransfers()).slice(earlierTransferCount);
  const isRunSettled = async () => (await admin.get(`/payment-batches/${run.id}`)).pendingCount === 0;

  await servers[0]
    .createClient(admin.session)
    .post(`/payroll-runs/${run.id}/disburse`, { channel: 'alipay' });
  await waitUntil(async () => (await listTransfers()).length >= TRANSFER_COUNT_AT_FAULT);
  const transferCountAtFault = (await listTransfers()).length;
  await injectFault();
  // A timeout is reported through unresolvedCount.
  await Promise.allSettled([waitUntil(isRunSettled, { timeoutMs: RECOVERY_TIMEOUT_MS, intervalMs: 1000 })]);

  const transfers = await listTransfers();
  const lines = await listRunLines(admin, run);
  const paidAmountsByAccount = new Map(transfers.map(({ account, amount }) => [account, amount]));
  const getPaidAmount = line => paidAmountsByAccount.get(accountsByEmployeeId.get(line.employeeId));
  return {
    lineCount: lines.length,
    transferCountAtFault,
    duplicateCount: transfers.length - paidAmountsByAccount.size,
    unresolvedCount: lines.filter(line => line.payStatus !== 'sent').length,
    wrongAmountCount: lines.filter(line => getPaidAmount(line) !== line.net).length,
  };
}
