import { once } from 'node:events';
import express from 'express';
import { listenOnPort } from '../../listenOnPort.js';
import { createAlipayRouter } from './fakeAlipay.js';
import { createWechatPayRouter } from './fakeWechatPay.js';
import { createLedger } from './ledger.js';

/** Serves the fake Alipay and WeChat on a loopback port. `urls` is the option of createPaymentChannels. */
export async function startPaymentProviders({ pool, clock }) {
  const ledger = await createLedger(pool);
  const providerState = { ledger, clock, faults: [], delayedTransfers: new Set() };
  // Signatures cover the exact text of the body.
  const app = express().use(
    express.text({ type: 'application/json' }),
    createAlipayRouter(providerState),
    createWechatPayRouter(providerState),
  );
  const { server, url } = await listenOnPort({ app });
  const { address, port } = server.address();
  // Without keep-alive, a client has no open socket that hides an outage.
  server.maxRequestsPerSocket = 1;

  /** Applies one of TRANSFER_FAULTS to each of the next requests that this process receives. */
  function setFaults(faults) {
    providerState.faults.splice(0, Infinity, ...faults);
  }

  /** Executes the transfers that the fault delay_request has held back for at least `minAgeMs`. */
  async function deliverDelayedTransfers({ minAgeMs = 0 } = {}) {
    for (const transfer of providerState.delayedTransfers) {
      if (clock.getTime() - transfer.sentAt >= minAgeMs) {
        providerState.delayedTransfers.delete(transfer);
        await ledger.createTransfer(transfer);
      }
    }
  }

  function stopProviders() {
    server.close();
    server.closeAllConnections();
  }

  async function runDuringOutage(callback) {
    stopProviders();
    try {
      return await callback();
    } finally {
      await once(server.listen(port, address), 'listening');
    }
  }

  return {
    urls: { alipay: url, wechatPay: url, wechatAuthorization: url, wechatApi: url },
    ledger,
    setFaults,
    deliverDelayedTransfers,
    runDuringOutage,
    stop: stopProviders,
  };
}
