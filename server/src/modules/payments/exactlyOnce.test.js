import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TRANSFER_FAULTS } from '@lingban/dev/fakes/paymentProviders/transferHandlers';
import { createPaymentDriver, linkWechat } from '@lingban/dev/testing/paymentBuilders';
import { startTestBackend } from '@lingban/dev/testing/testBackend';
import { MINUTE_MS } from '@lingban/domain/dates';
import fc from 'fast-check';
import { getPayment } from './payments.service.js';
import { processTransfers, reconcilePayments } from './transfers.service.js';

const backend = await startTestBackend();
const { clock } = backend.dependencies;
const { ledger, setFaults, deliverDelayedTransfers, runDuringOutage } = backend.paymentProviders;
const { createPayingCompany, generateAccounts, createPaymentTo, requestDisbursement, requestRetry } =
  createPaymentDriver(backend);

const admin = await createPayingCompany();
const worker = await backend.createWorker(admin, generateAccounts());
const employeeId = worker.employee.id;
await linkWechat(worker);

const channelArbitrary = fc.constantFrom('alipay', 'bank', 'wechat');
// Weighted toward the faults that leave a payment unpaid, because a paid payment ends the sequence.
const faultArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.constant('refuse') },
  { weight: 3, arbitrary: fc.constant('delay_request') },
  { weight: 3, arbitrary: fc.constantFrom(...TRANSFER_FAULTS) },
);
const stepArbitrary = fc.record({
  channel: channelArbitrary,
  faults: fc.array(faultArbitrary, { minLength: 4, maxLength: 4 }),
  elapsedMinutes: fc.constantFrom(0, 0, 1, 4, 10),
  event: fc.constantFrom(
    'none',
    'outage',
    'account_corrected',
    'delayed_arrival',
    'provider_pays',
    'provider_fails',
    'bank_returns',
  ),
});

// The second job sends an attempt that the first has opened.
async function runJobs() {
  const payload = { companyId: admin.session.user.companyId };
  await processTransfers(backend.dependencies, payload);
  await processTransfers(backend.dependencies, payload);
}

// The design assumes that no request takes 10 minutes to arrive, so a delayed one arrives just before that.
async function advanceClock(minuteCount) {
  clock.setTime(clock.getTime().getTime() + minuteCount * MINUTE_MS);
  await deliverDelayedTransfers({ minAgeMs: 9.5 * MINUTE_MS });
}

async function listHeldTransfers({ amount }) {
  return (await ledger.listPaidTransfers()).filter(transfer => transfer.amount === amount);
}

async function applyEvent(event, payment) {
  switch (event) {
    case 'account_corrected':
      return admin.patch(`/employees/${employeeId}/payout-accounts`, generateAccounts());
    case 'delayed_arrival':
      return deliverDelayedTransfers();
    case 'provider_pays':
      return ledger.changeTransferStates({ from: 'processing', to: 'paid' });
    case 'provider_fails':
      return ledger.changeTransferStates({ from: 'processing', to: 'failed' });
    case 'bank_returns': {
      const transfer = (await listHeldTransfers(payment)).find(({ account }) => account.startsWith('6217'));
      return (
        transfer && ledger.changeTransferStates({ account: transfer.account, from: 'paid', to: 'returned' })
      );
    }
  }
}

function readPayment({ id }) {
  return backend.runAsUser(admin, context => getPayment(context, id));
}

/** Disburses or retries whenever the payment allows it, and otherwise reconciles. */
async function advancePayment(payment, channel) {
  const { status, isStarted } = await readPayment(payment);
  if (!isStarted) {
    await requestDisbursement(admin, payment, channel);
  } else if (status === 'failed') {
    await requestRetry(admin, payment, channel);
  } else {
    await backend.runAsUser(admin, reconcilePayments);
  }
  await runJobs();
}

async function runStep(payment, { channel, faults, elapsedMinutes, event }) {
  await advanceClock(elapsedMinutes);
  await applyEvent(event, payment);
  setFaults(faults);
  const runAction = () => advancePayment(payment, channel);
  await (event === 'outage' ? runDuringOutage(runAction) : runAction());
}

async function finishWithoutFaults(payment) {
  setFaults([]);
  await advanceClock(7 * 60);
  await applyEvent('provider_pays');
  await backend.runAsUser(admin, reconcilePayments);
  await runJobs();
  await applyEvent('provider_pays');
  await advancePayment(payment, 'alipay');
}

test('any sequence of faults, retries, channel changes and reconciliations pays exactly once', async () => {
  let paymentCount = 0;

  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 3, maxLength: 8 }), async steps => {
      // The amount identifies this payment's transfers in the ledger.
      paymentCount += 1;
      const payment = await createPaymentTo(admin, { employeeId }, { amount: `${paymentCount}.00` });

      for (const step of steps) {
        await runStep(payment, step);
        assert.ok((await listHeldTransfers(payment)).length <= 1, 'The payee holds more than one transfer');
      }
      await finishWithoutFaults(payment);

      assert.equal((await listHeldTransfers(payment)).length, 1);
      assert.equal((await readPayment(payment)).status, 'sent');
    }),
    { seed: 20260302, numRuns: 40 },
  );
});
